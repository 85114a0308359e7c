import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useDismissNotice, useRetryNotice, type NoticeOf } from '../noticeParts';

export function UnreadableNotice({ id, isOnServer }: NoticeOf<'unreadable'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.unreadable' });
  const dismiss = useDismissNotice(id);
  const place = isOnServer ? 'onServer' : 'local';
  return (
    <Notice
      glyph={isOnServer ? CloudDownload : HardDrive}
      tone="warning"
      title={t(`${place}.title`)}
      message={t(`${place}.message`)}
      actions={[dismiss]}
    />
  );
}

export function DiskFailingNotice({ id }: NoticeOf<'diskFailing'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.diskFailing' });
  const retry = useRetryNotice(id);
  return (
    <Notice
      glyph={HardDrive}
      tone="danger"
      title={t('title')}
      message={t('message')}
      actions={[retry]}
    />
  );
}
