import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say what has just arrived, unless the user has gone to another screen. */
export function useAnnounce() {
  const navigation = useNavigation();
  return (text: string) => {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  };
}
