import type { Period } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ui';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import type { SyncNotice } from '../../store';
import { useRetry } from './useRetry';

export type NoticeOf<Kind extends SyncNotice['kind']> = Extract<SyncNotice, { kind: Kind }>;

export function useDismissNotice(noticeId: string): Action {
  const { t } = useTranslation();
  const dismiss = useSync(sync => sync.dismiss);
  return { label: t('sync.ok'), onPress: () => dismiss(noticeId) };
}

export function useRetryNotice(noticeId: string): Action {
  const { sync } = useAccount();
  return useRetry(() => sync.getState().notices.some(({ id }) => id === noticeId));
}

/** "3–7 Mar", or "from 3 Mar" for an open period. */
export function useSpellPeriod() {
  const { t } = useTranslation();
  const dates = useDates();
  return ({ startDate, endDate }: Period) =>
    endDate ? dates.range(startDate, endDate) : t('sync.from', { day: dates.short(startDate) });
}
