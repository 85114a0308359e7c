import { phaseName } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useLargeText } from '../../hooks/useLargeText';
import { useOverview } from '../../hooks/useOverview';
import { useOnline } from '../../hooks/useStores';

/** "Day 22 · luteal (estimate)". Shown only while the banner below it holds the reminder. */
export function useCycleEyebrow(): string | undefined {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.eyebrow' });
  const isLargeText = useLargeText();
  const isOnline = useOnline();
  const overview = useOverview();
  const { estimate } = overview;
  if (!estimate || estimate.status === 'outOfDate' || isLargeText || !isOnline) {
    return undefined;
  }

  const { phase, cycleDay: day } = estimate;
  return phase === 'unknown' || phase === 'menstrual'
    ? t(phase, { day })
    : t('inPhase', { day, phase: phaseName(phase, overview) });
}
