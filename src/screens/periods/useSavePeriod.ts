import type { Period } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { ownedByUser } from './ownPeriod';

/** Saves a period from a prompt, and says how it went. */
export function useSavePeriod() {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useToast();
  return (period: Period) => {
    const problem = account.savePeriod(ownedByUser(period));
    toast(
      problem
        ? { message: t(`periods.problems.${problem.kind}`), isError: true }
        : { message: t('periods.saved') },
    );
  };
}
