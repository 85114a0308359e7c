import { useTranslation } from 'react-i18next';
import { HelpLines } from '../../../components/HelpLines';
import { Sheet, Text } from '../../../components/ui';

export function HelpSheet() {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.help' });
  return (
    <Sheet title={t('title')}>
      <Text>{t('message')}</Text>
      <HelpLines withCrisisLine />
    </Sheet>
  );
}
