import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { summaryHtml } from './summaryHtml';
import type { SummaryText } from './summaryText';

/** The file is made on the phone, so it needs no connection. */
export function useShareSummary() {
  const { t } = useTranslation();
  const { clock, files } = useServices();
  const toast = useToast();
  return useMutation({
    mutationFn: (text: SummaryText) =>
      files.share({
        name: `tidewren-summary-${clock.today()}.html`,
        mimeType: 'text/html',
        text: summaryHtml(text),
      }),
    onError: () => toast({ message: t('summary.shareFailed'), isError: true }),
  });
}
