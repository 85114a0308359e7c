import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice, useOpenSheet } from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';
import { useDates } from '../../../hooks/useDates';
import type { Write } from '../../../store';
import { useRetryNotice, useSpellPeriod, type NoticeOf } from '../noticeParts';

/** Such as "Your log for 22 Mar". */
function useNameOf(write: Write): string {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.writeFailing.change' });
  const dates = useDates();
  const spellPeriod = useSpellPeriod();
  switch (write.kind) {
    case 'saveLog':
      return t(write.kind, { dates: dates.short(write.log.date) });
    case 'savePeriod':
    case 'deletePeriod':
      return t(write.kind, { dates: spellPeriod(write.period) });
    default:
      return t(write.kind);
  }
}

export function WriteFailingNotice({ id, write }: NoticeOf<'writeFailing'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.writeFailing' });
  const openSheet = useOpenSheet();
  const discard = useSync(sync => sync.discard);
  const retry = useRetryNotice(id);
  const change = useNameOf(write);

  const askToDiscard = () =>
    openSheet(
      <ConfirmSheet
        destructive
        glyph={Trash}
        title={t('discardTitle')}
        message={t('discardMessage', { change })}
        confirmLabel={t('discardConfirm')}
        onConfirm={() => discard(id)}
      />,
    );

  return (
    <Notice
      glyph={CloudAlert}
      tone="warning"
      title={t('title')}
      message={t('message', { change })}
      actions={[retry, { label: t('discard'), onPress: askToDiscard }]}
    />
  );
}
