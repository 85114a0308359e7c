import type { SymptomId } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SYMPTOM_GLYPHS } from '../../../components/entries/symptomGlyphs';
import { Chip, Row } from '../../../components/ui';
import { useDraft } from '../draft';
import { toggled } from '../toggled';

export function SymptomChips({ ids }: { ids: SymptomId[] }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {ids.map(id => (
        <SymptomChip key={id} id={id} label={t(`catalog.symptoms.${id}`)} />
      ))}
    </Row>
  );
}

function SymptomChip({ id, label }: { id: SymptomId; label: string }) {
  const draft = useDraft();
  const isChosen = useStore(draft, entries => entries.symptomIds.includes(id));
  const toggle = () =>
    draft.setState(({ symptomIds }) => ({ symptomIds: toggled(symptomIds, id) }));
  return <Chip label={label} glyph={SYMPTOM_GLYPHS[id]} checked={isChosen} onPress={toggle} />;
}
