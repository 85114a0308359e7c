import { CYCLE_PHASES, phaseTips, sentences, symptomNoun } from '@tidewren/core';
import type { CyclePhase, PhaseTip, SymptomCounts } from '@tidewren/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleSheet } from '../../../components/ArticleSheet';
import { SYMPTOM_GLYPHS } from '../../../components/entries/symptomGlyphs';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { ListCard, OptionTiles, Section, Text, useOpenSheet } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { InsightRow } from './InsightRow';

export function PhaseTips({ counts }: { counts: SymptomCounts }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.tips' });
  const phaseName = usePhaseName();
  const { estimate, hideFertileWindow } = useOverview();

  // Until the user chooses, the tips follow today's phase, or the period that is overdue.
  const [chosen, setChosen] = useState<CyclePhase | null>(null);
  const phaseNow = estimate && estimate.phase !== 'unknown' ? estimate.phase : 'menstrual';
  const phase = chosen ?? phaseNow;

  return (
    <Section title={t('title')}>
      <EstimateReminder />
      <OptionTiles
        label={t('phase')}
        options={CYCLE_PHASES.map(value => ({ value, label: phaseName(value) }))}
        chosen={phase}
        onChoose={setChosen}
        tone={phase}
      />
      <ListCard>
        {phaseTips(phase, { counts, hideFertileWindow }).map(tip => (
          <Tip key={tip.article.id} tip={tip} phase={phase} />
        ))}
      </ListCard>
    </Section>
  );
}

function Tip({ tip: { article, text, symptomId }, phase }: { tip: PhaseTip; phase: CyclePhase }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.tips' });
  const openSheet = useOpenSheet();
  const reason = symptomId && t('reason', { symptom: symptomNoun(symptomId) });
  return (
    <InsightRow
      glyph={symptomId ? SYMPTOM_GLYPHS[symptomId] : BookOpen}
      tone={phase}
      label={sentences(`${article.title}.`, text, reason)}
      hint={t('hint')}
      onPress={() => openSheet(<ArticleSheet article={article} />)}
    >
      <Text weight="semibold">{article.title}</Text>
      <Text variant="label" color="muted">
        {text}
      </Text>
      {reason ? (
        <Text variant="caption" weight="semibold" tone={phase}>
          {reason}
        </Text>
      ) : null}
    </InsightRow>
  );
}
