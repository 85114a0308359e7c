import { unconfirmedHealthPeriods } from '@tidewren/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { Notice, useToast } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useOverview } from '../../../hooks/useOverview';
import { ownedByUser } from '../../periods/ownPeriod';

/** Until these periods are confirmed, the assistant is told nothing of the cycle. */
export function HealthPeriodsOffer() {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useToast();
  const periods = unconfirmedHealthPeriods(useOverview());
  const count = periods.length;
  if (count === 0) {
    return null;
  }

  function confirm() {
    const problem = periods.map(period => account.savePeriod(ownedByUser(period))).find(Boolean);
    toast(
      problem
        ? { message: t(`periods.problems.${problem.kind}`), isError: true }
        : { message: t('chat.health.confirmed') },
    );
  }

  return (
    <Notice
      glyph={HeartPulse}
      title={t('chat.health.title')}
      message={t('chat.health.message', { count })}
      actions={[{ label: t('chat.health.confirm', { count }), onPress: confirm }]}
    />
  );
}
