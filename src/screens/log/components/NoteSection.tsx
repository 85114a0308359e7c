import { useTranslation } from 'react-i18next';
import { Section, TextField } from '../../../components/ui';
import { useEntry } from '../draft';

export function NoteSection() {
  const { t } = useTranslation();
  const [note, setNote] = useEntry('note');
  return (
    <Section title={t('catalog.note')}>
      <TextField
        multiline
        label={t('catalog.note')}
        placeholder={t('log.notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
    </Section>
  );
}
