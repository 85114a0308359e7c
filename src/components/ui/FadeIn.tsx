import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useShowAnimation } from '../../hooks/useShowAnimation';
import { DURATION, SPACE } from '../../theme';

/** Fades its children in and lifts them into place. */
export function FadeIn({ children }: { children: ReactNode }) {
  const opacity = useShowAnimation(true, DURATION.fadeIn);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [SPACE.md, 0] });
  return <Animated.View style={{ opacity, transform: [{ translateY }] }}>{children}</Animated.View>;
}
