import { View } from 'react-native';
import { Row } from '../../../components/ui';
import { themedStyles } from '../../../theme';

const DOT_SIZE = 20;
const DOT_GAP = 12;
const DOTS_PER_ROW = 7;

/** A dot for each day of the cycle, a week to a row, with the period's days filled. */
export function CyclePreview({
  cycleLength,
  periodLength,
}: {
  cycleLength: number;
  periodLength: number;
}) {
  const styles = useStyles();
  return (
    <Row aria-hidden wrap style={styles.weeks}>
      {Array.from({ length: cycleLength }, (_, index) => (
        <View key={index} style={[styles.day, index < periodLength && styles.periodDay]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  weeks: {
    alignSelf: 'center',
    gap: DOT_GAP,
    marginVertical: DOT_GAP,
    width: DOTS_PER_ROW * (DOT_SIZE + DOT_GAP) - DOT_GAP + 1,
  },
  day: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.border,
  },
  periodDay: { backgroundColor: colors.period },
}));
