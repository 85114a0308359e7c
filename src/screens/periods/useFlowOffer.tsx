import { offerForFlow, type Day, type Flow } from '@tidewren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';
import { newPeriod } from './ownPeriod';
import { useSavePeriod } from './useSavePeriod';

/** Flow never makes a period by itself: outside one, the user is offered to start or extend it. */
export function useFlowOffer() {
  const { t } = useTranslation();
  const account = useAccount();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const savePeriod = useSavePeriod();
  const { history, pauseReason } = useOverview();

  return (day: Day, flow: Flow | null) => {
    // Read now, not at the last render: the same tap may just have started a period.
    const { periods } = account.records.getState();
    const offer =
      pauseReason === 'pregnancy' ? null : offerForFlow(day, flow, { ...history, periods });
    if (offer) {
      openSheet(
        <ConfirmSheet
          glyph={Droplet}
          title={t(`periods.flowOffer.${offer.kind}Title`)}
          message={t(`periods.flowOffer.${offer.kind}Message`, { day: dates.short(day) })}
          confirmLabel={t(`periods.flowOffer.${offer.kind}`)}
          cancelLabel={t('common.notNow')}
          onConfirm={() =>
            savePeriod(offer.kind === 'extend' ? offer.period : newPeriod(offer.dates))
          }
        />,
      );
    }
  };
}
