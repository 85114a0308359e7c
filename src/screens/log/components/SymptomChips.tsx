import type { SymptomId } from '@tidewren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SYMPTOM_GLYPHS } from '../../../components/entries/symptomGlyphs';
import { Chip, Row } from '../../../components/ui';

export interface SymptomChoice {
  chosen: SymptomId[];
  onToggle(id: SymptomId): void;
}

interface ChipProps extends Pick<SymptomChoice, 'onToggle'> {
  id: SymptomId;
  checked: boolean;
}

const SymptomChip = memo(({ id, checked, onToggle }: ChipProps) => {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`catalog.symptoms.${id}`)}
      glyph={SYMPTOM_GLYPHS[id]}
      checked={checked}
      onPress={() => onToggle(id)}
    />
  );
});

export function SymptomChips({ ids, chosen, onToggle }: SymptomChoice & { ids: SymptomId[] }) {
  return (
    <Row wrap>
      {ids.map(id => (
        <SymptomChip key={id} id={id} checked={chosen.includes(id)} onToggle={onToggle} />
      ))}
    </Row>
  );
}
