import type { DayOrder } from '@tidewren/core';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Statement } from '../../../components/ui';
import { useBackButton } from '../../../hooks/useBackButton';

interface Props {
  question: string;
  onAnswer(order: DayOrder): void;
  onBack(): void;
}

export function DayOrderStep({ question, onAnswer, onBack }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'importing' });
  useBackButton(onBack);
  return (
    <Screen title={t('title')} onBack={onBack}>
      <Statement glyph={CalendarSearch} title={t('dayOrder.title')} message={question} />
      <Button kind="outline" label={t('dayOrder.dayFirst')} onPress={() => onAnswer('dayFirst')} />
      <Button
        kind="outline"
        label={t('dayOrder.monthFirst')}
        onPress={() => onAnswer('monthFirst')}
      />
    </Screen>
  );
}
