import { useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { exportText } from './exportText';

/** Shares what this phone holds, so it needs no connection and includes unsent writes. */
export function useExport() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.export' });
  const { clock, files } = useServices();
  const account = useAccount();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const isWhole = () => account.sync.getState().hasPulled;

  const share = useMutation({
    mutationFn: () =>
      files.share({
        name: `tidewren-${clock.today()}${isWhole() ? '' : '-incomplete'}.json`,
        mimeType: 'application/json',
        text: exportText(account),
      }),
    onError: () => toast({ message: t('failed'), isError: true }),
  });

  const askAboutPart = () =>
    openSheet(
      <ConfirmSheet
        glyph={CloudDownload}
        title={t('partial.title')}
        message={t('partial.message')}
        cancelLabel={t('partial.cancel')}
        confirmLabel={t('partial.confirm')}
        onConfirm={share.mutate}
      />,
    );

  return { start: () => (isWhole() ? share.mutate() : askAboutPart()), isSharing: share.isPending };
}
