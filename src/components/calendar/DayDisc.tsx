import type { DayMark } from '@tidewren/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors, type ColorName } from '../../theme';

interface Props {
  mark: DayMark | 'today' | undefined;
  size: number;
  children?: ReactNode;
}

/** Each mark has its own shape, so that colour is never the only sign: filled, outlined, dotted. */
export function DayDisc({ mark, size, children }: Props) {
  const styles = useStyles();
  return (
    <View
      // On Android, a flattened view has lost its radius when it gains a colour.
      collapsable={false}
      style={[
        styles.disc,
        mark && styles[mark],
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      {children}
    </View>
  );
}

/** Marks a day that has a log. */
export function LogDot({ color }: { color: ColorName }) {
  const backgroundColor = useColors()[color];
  return <View style={[useStyles().logDot, { backgroundColor }]} />;
}

const useStyles = themedStyles(colors => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.tones.brand.tint },
  period: { backgroundColor: colors.period },
  predicted: { borderWidth: 1.5, borderColor: colors.period },
  fertile: {
    borderWidth: 2,
    borderStyle: 'dotted',
    borderColor: colors.tones.ovulatory.shape,
    backgroundColor: colors.tones.ovulatory.tint,
  },
  logDot: { width: 4, height: 4, borderRadius: 2 },
}));
