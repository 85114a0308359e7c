import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ui';
import { useServices } from './useServices';

/** Opens a web page, and says so when the phone cannot. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();
  return (url: string) => {
    links.open(url).catch(() => toast({ message: t('chat.linkFailed', { url }), isError: true }));
  };
}
