import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsBehindLock } from './useIsBehindLock';

/** Takes over Android's back button while mounted. The newest listener is asked first. */
export function useBackButton(onBack: () => void) {
  const isBehindLock = useIsBehindLock();
  const handlePress = useEffectEvent(() => {
    if (isBehindLock) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => listener.remove();
  }, []);
}
