import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../hooks/useServices';

/** Calls back when the user goes to another screen or another app, or is signed out. */
export function useOnLeave(callback: () => void) {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const leave = useEffectEvent(callback);

  useEffect(() => {
    const stopWatchingScreen = navigation.addListener('blur', () => leave());
    const stopWatchingApp = lifecycle.watch(activity => {
      if (activity === 'background') {
        leave();
      }
    });
    return () => {
      stopWatchingScreen();
      stopWatchingApp();
      leave();
    };
  }, [navigation, lifecycle]);
}
