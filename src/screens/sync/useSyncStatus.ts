import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useAccount';
import { systemTimer } from '../../store/timer';

const GLYPHS = { synced: CloudCheck, waiting: CloudUpload, offline: CloudOff };

/** Every save waits for a moment. Only a longer wait is worth showing. */
const USUAL_WAIT_MS = 3000;

function useSteadyStatus() {
  const status = useSync(sync => sync.status);
  const [shown, setShown] = useState(status);

  useEffect(() => {
    if (status === 'waiting') {
      return systemTimer.after(USUAL_WAIT_MS, () => setShown(status));
    }
    setShown(status);
  }, [status]);

  return shown;
}

/** How sync is going, in words. Null while the account is being deleted, when nothing syncs. */
export function useSyncStatus() {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync' });
  const status = useSteadyStatus();
  const count = useSync(sync => (status === 'synced' ? 0 : sync.unsentCount));
  const isDeleting = useSync(sync => sync.deletion === 'pending');
  if (isDeleting) {
    return null;
  }
  return {
    isSynced: status === 'synced',
    glyph: GLYPHS[status],
    word: t(`status.${status}`),
    title: t(`title.${status}`),
    detail: count > 0 ? t('unsent', { count }) : t(`detail.${status}`),
  };
}
