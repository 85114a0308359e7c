import { addMonths, weeksOfMonth, type Day, type Month } from '@tidewren/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDates } from '../../hooks/useDates';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useStores';
import { SPACE } from '../../theme';
import { IconButton, Row, Stack, Text } from '../ui';
import { DayCell, type DayLook } from './DayCell';

const SWIPE_DISTANCE = 48;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

interface Props {
  month: Month;
  /** The last month that can be paged to. */
  lastMonth?: Month;
  onMonthChange(month: Month): void;
  lookOf(day: Day): DayLook;
  onPressDay(day: Day): void;
}

/** A month grid that pages by swipe and by arrows. It sits in a card, and uses its padding. */
export function MonthView({ month, lastMonth, onMonthChange, lookOf, onPressDay }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const { firstWeekday } = useServices().locale;

  const page = (step: number) => {
    const next = addMonths(month, step);
    if (!lastMonth || next <= lastMonth) {
      onMonthChange(next);
      AccessibilityInfo.announceForAccessibility(dates.month(next));
    }
  };
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        page(translationX < 0 ? 1 : -1);
      }
    },
  });
  const isPeriodDay = (day?: Day | null) => Boolean(day && lookOf(day).mark === 'period');

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.month}>
        <Row spread>
          <IconButton
            kind="plain"
            glyph={ChevronLeft}
            label={t('calendar.previousMonth')}
            onPress={() => page(-1)}
          />
          <Text variant="subheading" role="heading" centered>
            {dates.month(month)}
          </Text>
          <IconButton
            kind="plain"
            glyph={ChevronRight}
            label={t('calendar.nextMonth')}
            disabled={month === lastMonth}
            onPress={() => page(1)}
          />
        </Row>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {WEEK.map(column => (
            <Stack key={column} fill>
              <Text variant="gridLabel" weight="semibold" color="muted" centered>
                {dates.weekdayInitial(firstWeekday + column)}
              </Text>
            </Stack>
          ))}
        </View>
        {weeksOfMonth(month, firstWeekday).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={day}
                  day={day}
                  isToday={day === today}
                  joinsNext={isPeriodDay(day) && isPeriodDay(week[column + 1])}
                  onPress={onPressDay}
                  {...lookOf(day)}
                />
              ) : (
                <Stack key={column} fill />
              ),
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  month: { marginHorizontal: -SPACE.sm, marginTop: -SPACE.sm },
  week: { flexDirection: 'row' },
  weekdays: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
