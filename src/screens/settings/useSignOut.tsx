import { isFromHealth } from '@tidewren/core';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useStores';

/** Signs out, after asking if that would lose something that the server has not heard of. */
export function useSignOut() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.signOut' });
  const { records, sync } = useAccount();
  const openSheet = useOpenSheet();
  const signOut = useSession(session => session.signOut);

  const ask = (title: string, message: string) =>
    openSheet(
      <ConfirmSheet
        destructive
        glyph={LogOut}
        title={title}
        message={message}
        confirmLabel={t('confirm')}
        onConfirm={signOut}
      />,
    );

  return () => {
    const { deletion, unsentCount: count } = sync.getState();
    if (deletion === 'pending') {
      ask(t('deletingTitle'), t('deleting'));
    } else if (count > 0) {
      ask(t('unsentTitle', { count }), t('unsent', { count }));
    } else if (records.getState().periods.some(isFromHealth)) {
      ask(t('healthTitle'), t('health'));
    } else {
      void signOut();
    }
  };
}
