import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

interface Ends {
  onShown?(): void;
  onHidden?(): void;
}

/** A value that eases to 1 while `isShown`, and back to 0 before `onHidden` is called. */
export function useShowAnimation(
  isShown: boolean,
  duration: number,
  { onShown, onHidden }: Ends = {},
) {
  const [progress] = useState(() => new Animated.Value(0));
  const isReduced = useReducedMotion();
  const finish = useEffectEvent(() => (isShown ? onShown?.() : onHidden?.()));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isShown ? 1 : 0,
      duration: isReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished) {
        finish();
      }
    });
    return () => animation.stop();
  }, [progress, isShown, isReduced, duration]);

  return progress;
}
