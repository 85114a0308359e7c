import { CYCLE_PHASES, type PhaseShare, type SymptomShares } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TableRow, Text, Touchable, useOpenSheet } from '../../../components/ui';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { heatColors, RADIUS, TOUCH_SIZE, useScheme } from '../../../theme';
import { SymptomSheet } from './SymptomSheet';

const CELL_MARGIN = 2;

/** The whole row is one target, and one stop for a screen reader. */
export function HeatmapRow({
  symptom,
  cycleCount,
}: {
  symptom: SymptomShares;
  cycleCount: number;
}) {
  const { t } = useTranslation();
  const phaseName = usePhaseName();
  const openSheet = useOpenSheet();
  const { id, shares } = symptom;
  const label = t(`catalog.symptoms.${id}`);
  const spokenShares = CYCLE_PHASES.filter(phase => shares[phase].phaseDays > 0).map(phase =>
    t(`insights.heatmap.${shares[phase].isTypical ? 'spokenTypicalShare' : 'spokenShare'}`, {
      phase: phaseName(phase),
      percent: shares[phase].percent,
    }),
  );

  return (
    <Touchable
      label={`${label}: ${spokenShares.join('; ')}`}
      accessibilityHint={t('insights.heatmap.hint')}
      onPress={() => openSheet(<SymptomSheet symptom={symptom} cycleCount={cycleCount} />)}
    >
      <TableRow label={<Text variant="label">{label}</Text>}>
        {CYCLE_PHASES.map(phase => (
          <Cell key={phase} {...shares[phase]} />
        ))}
      </TableRow>
    </Touchable>
  );
}

function Cell({ percent, phaseDays, isTypical }: PhaseShare) {
  const { fill, text } = heatColors(percent, useScheme());
  return (
    <View style={[styles.cell, { backgroundColor: fill }]}>
      <Text variant="gridCell" weight={isTypical ? 'bold' : 'regular'} style={{ color: text }}>
        {phaseDays > 0 ? percent : '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_SIZE - 2 * CELL_MARGIN,
    margin: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});
