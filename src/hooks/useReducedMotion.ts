import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** One subscription serves the app, so a sheet knows the answer before its first frame. */
export const useReducedMotion = create<boolean>(set => {
  void AccessibilityInfo.isReduceMotionEnabled().then(isReduced => set(isReduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced => set(isReduced));
  return false;
});
