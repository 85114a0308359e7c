import {
  addDays,
  cycleBetween,
  isFromHealth,
  periodExtent,
  type Day,
  type Period,
} from '@tidewren/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable, useOpenSheet } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { SPACE, themedStyles } from '../../../theme';
import { PeriodSheet } from '../../periods/PeriodSheet';

/** The cycle length that fills the bar's whole width. */
const FULL_BAR_DAYS = 40;

interface Props {
  period: Period;
  /** Missing for the latest period, whose cycle is still running. */
  nextStart?: Day;
}

export function PeriodRow({ period, nextStart }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'calendar' });
  const styles = useStyles();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const { history } = useOverview();

  const { lastDay, state } = periodExtent(period, history);
  const cycle = cycleBetween(period, nextStart ?? addDays(history.today, 1), history);
  const days =
    state === 'open'
      ? t('since', { day: dates.short(period.startDate) })
      : dates.range(period.startDate, lastDay);
  const length = nextStart ? t('cycleLength', { count: cycle.length }) : t('currentCycle');
  const notes = [
    state === 'autoClosed' && t('notes.autoClosed'),
    isFromHealth(period) && t('notes.health'),
    nextStart && cycle.exclusion && t(`notes.${cycle.exclusion}`),
  ].filter(Boolean);
  const widthOf = (count: number) => `${Math.min(count / FULL_BAR_DAYS, 1) * 100}%` as const;

  return (
    <Touchable
      label={[days, length, ...notes].join(', ')}
      onPress={() => openSheet(<PeriodSheet period={period} />)}
      style={styles.row}
    >
      <Row spread wrap>
        <Text weight="semibold">{days}</Text>
        <Row gap="xs">
          <Text variant="label" color="muted">
            {length}
          </Text>
          <Icon glyph={ChevronRight} size={16} color="faint" />
        </Row>
      </Row>
      <View>
        <View style={[styles.bar, { width: widthOf(cycle.length) }]} />
        <View style={[styles.bar, styles.bleeding, { width: widthOf(cycle.periodLength) }]} />
      </View>
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { gap: SPACE.sm, paddingVertical: SPACE.md },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.border },
  bleeding: { position: 'absolute', backgroundColor: colors.period },
}));
