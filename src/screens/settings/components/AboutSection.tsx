import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { ListCard, ListRow, Section } from '../../../components/ui';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.about')}>
      <ListCard>
        <ListRow label={t('settings.about.wellness')} hint={t('common.disclaimer')} />
        <ListRow label={t('settings.about.assistant')} hint={t('settings.about.assistantCaveat')} />
      </ListCard>
      <EstimateReminder />
    </Section>
  );
}
