import { typicalPeriodFrom, type Day } from '@tidewren/core';
import { useOpenSheet } from '../../components/ui';
import { useOverview } from '../../hooks/useOverview';
import { newPeriod } from './ownPeriod';
import { PeriodSheet } from './PeriodSheet';

/** Opens the editor on a new period of the typical length, from today unless told otherwise. */
export function useAddPeriod() {
  const openSheet = useOpenSheet();
  const { history } = useOverview();
  return (start: Day = history.today) =>
    openSheet(<PeriodSheet period={newPeriod(typicalPeriodFrom(start, history))} />);
}
