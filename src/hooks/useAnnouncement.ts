import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsBehindLock } from './useIsBehindLock';

/** Has a screen reader say the text when it appears or changes; iOS has no live regions. */
export function useAnnouncement(text: string) {
  const isBehindLock = useIsBehindLock();
  useEffect(() => {
    if (!isBehindLock) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isBehindLock]);
}
