import type { CyclePhase } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useOverview } from './useOverview';

/** Someone who hides the fertile window is not told when they ovulate either. */
export function usePhaseName() {
  const { t } = useTranslation();
  const { hideFertileWindow } = useOverview();
  return (phase: CyclePhase): string =>
    phase === 'ovulatory' && hideFertileWindow
      ? t('insights.midCycle')
      : t(`catalog.phases.${phase}`);
}
