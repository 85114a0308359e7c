import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, TextField } from '../../../components/ui';
import type { SectionProps } from './sectionProps';

export const NoteSection = memo(({ note, onChange }: SectionProps<'note'>) => {
  const { t } = useTranslation();
  return (
    <Section title={t('catalog.note')}>
      <TextField
        multiline
        label={t('catalog.note')}
        placeholder={t('log.notePlaceholder')}
        value={note}
        onChangeText={text => onChange({ note: text })}
      />
    </Section>
  );
});
