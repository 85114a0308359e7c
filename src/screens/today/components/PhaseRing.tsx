import { currentPhaseSpans, daysBetween, type Estimate } from '@tidewren/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../theme';

const STROKE = 14;
const MARKER_RADIUS = 10;
const MARKER_STROKE = 5;

/** Room at each end of an arc for its round cap and a small gap. */
const ARC_INSET = 9;

interface Props {
  estimate: Estimate;
  size: number;
  children: ReactNode;
}

/** The cycle as a circle from the top: days gone are solid, days to come are pale. */
export function PhaseRing({ estimate, size, children }: Props) {
  const { tones, card } = useColors();
  const radius = size / 2 - MARKER_RADIUS - MARKER_STROKE / 2;
  const insetTurn = ARC_INSET / (2 * Math.PI * radius);
  const ringDays = Math.max(estimate.cycleLength, estimate.periodLength);
  const todayTurn = Math.min((estimate.cycleDay - 0.5) / ringDays, 1);

  const pointAt = (turn: number) => ({
    x: size / 2 + radius * Math.sin(turn * 2 * Math.PI),
    y: size / 2 - radius * Math.cos(turn * 2 * Math.PI),
  });
  const arc = (from: number, to: number) => {
    const start = pointAt(from);
    // SVG draws nothing for an arc whose ends meet.
    const end = pointAt(Math.max(to, from + 0.001));
    const largeArcFlag = to - from > 0.5 ? 1 : 0;
    return `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
  };
  const marker = pointAt(todayTurn);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {currentPhaseSpans(estimate).map(({ phase, first, length }) => {
            const daysBefore = daysBetween(estimate.lastStart, first);
            const from = daysBefore / ringDays + insetTurn;
            const to = (daysBefore + length) / ringDays - insetTurn;
            const hasBegun = estimate.phase !== 'unknown' && estimate.cycleDay > daysBefore;
            return (
              <G
                key={phase}
                fill="none"
                stroke={tones[phase].shape}
                strokeWidth={STROKE}
                strokeLinecap="round"
              >
                <Path d={arc(from, to)} opacity={0.28} />
                {hasBegun && <Path d={arc(from, Math.min(to, todayTurn))} />}
              </G>
            );
          })}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={card}
            stroke={tones[estimate.phase].shape}
            strokeWidth={MARKER_STROKE}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
