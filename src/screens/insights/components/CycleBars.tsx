import type { Cycle } from '@tidewren/core';
import { View } from 'react-native';
import { Row, Stack, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { RADIUS, SPACE, themedStyles } from '../../../theme';
import { AverageLine, Mark } from './chartMarks';

const PLOT_HEIGHT = 104;

interface Props {
  cycles: Cycle[];
  tallest: number;
  average?: number;
}

export function CycleBars({ cycles, tallest, average }: Props) {
  const styles = useStyles();
  const dayHeight = PLOT_HEIGHT / Math.max(tallest, average ?? 0);
  return (
    <Stack gap="xs">
      <View style={styles.plot}>
        {average !== undefined && (
          <View style={[styles.average, { bottom: average * dayHeight - 1 }]}>
            <AverageLine />
          </View>
        )}
        {cycles.map(cycle => (
          <Bar key={cycle.start} cycle={cycle} tallest={tallest} dayHeight={dayHeight} />
        ))}
      </View>
      <View style={styles.captions}>
        {cycles.map(cycle => (
          <BarCaption key={cycle.start} cycle={cycle} />
        ))}
      </View>
    </Stack>
  );
}

function Bar({ cycle, tallest, dayHeight }: { cycle: Cycle; tallest: number; dayHeight: number }) {
  const styles = useStyles();
  const { length, periodLength, exclusion } = cycle;
  const height = Math.min(length, tallest) * dayHeight;
  return (
    <Stack fill centered>
      {exclusion && <Mark name={exclusion} />}
      <Text
        variant="gridCell"
        weight="bold"
        color={exclusion ? 'muted' : 'text'}
        style={styles.length}
      >
        {length}
      </Text>
      <View style={[styles.bar, exclusion ? styles.excluded : styles.counted, { height }]}>
        <View style={[styles.period, { height: periodLength * dayHeight }]} />
      </View>
      {length > tallest && <View style={styles.cut} />}
    </Stack>
  );
}

function BarCaption({ cycle }: { cycle: Cycle }) {
  const styles = useStyles();
  const dates = useDates();
  return (
    <Stack fill centered>
      <Row style={styles.periodLength}>
        <Mark name={cycle.endIsGuess ? 'guessed' : 'periodDays'} />
        <Text variant="gridLabel" weight="bold" tone="menstrual">
          {cycle.periodLength}
        </Text>
      </Row>
      <Text variant="gridLabel" color="muted" centered>
        {dates.dayAndMonth(cycle.start)}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  captions: { flexDirection: 'row', gap: SPACE.xs },
  average: { position: 'absolute', left: 0, right: 0 },
  // The card's colour keeps the average line from running through the number.
  length: { marginBottom: 2, paddingHorizontal: 2, backgroundColor: colors.card },
  bar: { width: 30, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADIUS.badge },
  counted: { backgroundColor: colors.heroTop },
  excluded: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  period: { backgroundColor: colors.tones.menstrual.shape },
  cut: {
    position: 'absolute',
    bottom: PLOT_HEIGHT * 0.76,
    width: 38,
    height: 7,
    borderTopWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    transform: [{ rotate: '-12deg' }],
  },
  periodLength: { gap: 2, paddingVertical: 2 },
}));
