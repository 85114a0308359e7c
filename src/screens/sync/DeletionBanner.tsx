import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useSync } from '../../hooks/useAccount';
import { useOnline, useStores } from '../../hooks/useStores';
import { useRetry } from './useRetry';

/** Stays from the user's "delete" until the server has confirmed it. */
export function DeletionBanner() {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.deletion' });
  const { session } = useStores();
  const isOnline = useOnline();
  const isPending = useSync(sync => sync.deletion === 'pending');
  const retry = useRetry(() => session.getState().status === 'signedIn');
  if (!isPending) {
    return null;
  }
  return (
    <Notice
      glyph={Trash}
      tone="danger"
      title={t('title')}
      message={t(isOnline ? 'online' : 'offline')}
      actions={[retry]}
    />
  );
}
