import {
  CYCLE_PHASES,
  sentences,
  spellList,
  symptomNoun,
  topSymptomsByPhase,
} from '@tidewren/core';
import type { CyclePhase, SymptomCounts } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { Card, CardHeading, Stack, TableHead, Text } from '../../../components/ui';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { HeatmapRow } from './HeatmapRow';

export function Heatmap({ counts }: { counts: SymptomCounts }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.heatmap' });
  const phaseName = usePhaseName();
  const symptoms = topSymptomsByPhase(counts);

  function describe(phase: CyclePhase) {
    const typical = symptoms.filter(({ shares }) => shares[phase].isTypical);
    return t(typical.length > 0 ? 'spokenTypical' : 'spokenNothing', {
      phase: phaseName(phase),
      symptoms: spellList(typical.map(({ id }) => symptomNoun(id))),
    });
  }

  return (
    <Card>
      <Stack gap="xs">
        <CardHeading title={t('title')} aside={t('unit')} />
        {/* Above the table, so that it is in view whenever the phases' names are. */}
        <EstimateReminder />
        <View
          accessible
          role="img"
          aria-label={sentences(t('spoken'), ...CYCLE_PHASES.map(describe))}
        >
          <TableHead columns={CYCLE_PHASES.map(phaseName)} />
        </View>
        <View>
          {symptoms.map(symptom => (
            <HeatmapRow key={symptom.id} symptom={symptom} cycleCount={counts.cycleCount} />
          ))}
        </View>
      </Stack>
      <Text variant="caption" color="muted">
        {t('key')}
      </Text>
    </Card>
  );
}
