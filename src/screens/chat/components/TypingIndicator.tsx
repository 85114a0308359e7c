import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing } from 'react-native';
import { Row } from '../../../components/ui';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { RADIUS, SPACE, themedStyles } from '../../../theme';
import { Bubble } from './Bubble';

const WAVE_MS = 1200;

/** The point in the wave at which each dot is brightest. */
const PEAKS = [0.25, 0.45, 0.65];

export function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReduced = useReducedMotion();
  const [wave] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReduced) {
      return;
    }
    const loop = Animated.loop(
      Animated.timing(wave, {
        toValue: 1,
        duration: WAVE_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [wave, isReduced]);

  const opacityAround = (peak: number) =>
    wave.interpolate({
      inputRange: [peak - 0.25, peak, peak + 0.25],
      outputRange: [0.35, 1, 0.35],
      extrapolate: 'clamp',
    });

  return (
    <Bubble from="assistant" accessible role="progressbar" aria-label={t('chat.answering')}>
      <Row gap="xs">
        {PEAKS.map(peak => (
          <Animated.View key={peak} style={[styles.dot, { opacity: opacityAround(peak) }]} />
        ))}
      </Row>
    </Bubble>
  );
}

const useStyles = themedStyles(colors => ({
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
