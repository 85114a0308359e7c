import { isWithin, monthOf, type Day } from '@tidewren/core';
import { useState } from 'react';
import { useToday } from '../../hooks/useStores';
import { Card } from '../ui';
import { MonthView } from './MonthView';

interface Props {
  /** The days drawn as a period. The picker opens on the first one's month. */
  chosen: { first: Day; last: Day } | null;
  onPick(day: Day): void;
}

/** Picks today or a past day. */
export function DayPicker({ chosen, onPick }: Props) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(chosen?.first ?? today));
  return (
    <Card>
      <MonthView
        month={month}
        lastMonth={monthOf(today)}
        onMonthChange={setMonth}
        onPressDay={onPick}
        lookOf={day => ({
          mark: chosen && isWithin(day, chosen.first, chosen.last) ? 'period' : undefined,
          disabled: day > today,
        })}
      />
    </Card>
  );
}
