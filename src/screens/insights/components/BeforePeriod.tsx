import { beforePeriodQuestion, typicalBeforePeriod } from '@tidewren/core';
import type { SymptomCount, SymptomCounts } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { SYMPTOM_GLYPHS } from '../../../components/entries/symptomGlyphs';
import { ListCard, Section, Tally, Text } from '../../../components/ui';
import { useAskInChat } from '../../../hooks/useAskInChat';
import { InsightRow } from './InsightRow';

const PATTERNS_SHOWN = 5;

/** What tends to come in the days before a period. Each pattern leads to Chat. */
export function BeforePeriod({ counts }: { counts: SymptomCounts }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.beforePeriod' });
  const symptoms = typicalBeforePeriod(counts).slice(0, PATTERNS_SHOWN);
  const hasPatterns = symptoms.length > 0;
  return (
    <Section title={t('title')}>
      <Text variant="label" color="muted">
        {t(hasPatterns ? 'intro' : 'nothing')}
      </Text>
      {hasPatterns && (
        <ListCard>
          {symptoms.map(symptom => (
            <Pattern key={symptom.id} symptom={symptom} cycleCount={counts.cycleCount} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

function Pattern({ symptom, cycleCount }: { symptom: SymptomCount; cycleCount: number }) {
  const { t } = useTranslation();
  const askInChat = useAskInChat();
  const { id, periodsPreceded } = symptom;
  const name = t(`catalog.symptoms.${id}`);
  const evidence = t(`insights.beforePeriod.${periodsPreceded === cycleCount ? 'each' : 'some'}`, {
    periodsPreceded,
    cycleCount,
  });
  return (
    <InsightRow
      glyph={SYMPTOM_GLYPHS[id]}
      label={`${name}. ${evidence}`}
      hint={t('insights.beforePeriod.hint')}
      onPress={() => askInChat(beforePeriodQuestion(id))}
    >
      <Text weight="semibold">{name}</Text>
      <Tally count={periodsPreceded} total={cycleCount} />
      <Text variant="caption" color="muted">
        {evidence}
      </Text>
    </InsightRow>
  );
}
