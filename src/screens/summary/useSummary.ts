import { clinicianSummary } from '@tidewren/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';
import { usePhaseName } from '../../hooks/usePhaseName';
import { logsBetween } from '../../store';
import { summaryText } from './summaryText';

/** The choice to include notes is not kept: the next summary may be for someone else. */
export function useSummary() {
  const { t } = useTranslation();
  const dates = useDates();
  const phaseName = usePhaseName();
  const overview = useOverview();
  const logs = useRecords(records => records.logs);
  const [withNotes, setWithNotes] = useState(false);

  const summary = useMemo(
    () =>
      clinicianSummary({
        overview,
        withNotes,
        logsBetween: (first, last) => logsBetween({ logs }, first, last),
      }),
    [overview, withNotes, logs],
  );
  if (!summary) {
    return null;
  }
  const text = summaryText(summary, { t, dates, phaseName });
  return { text, noteCount: summary.noteCount, withNotes, setWithNotes };
}
