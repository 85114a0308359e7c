import { CYCLE_PHASES, type CyclePhase, type PhaseShare, type SymptomShares } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TableRow, Text, Touchable, useOpenSheet } from '../../../components/ui';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { heatColors, RADIUS, TOUCH_SIZE, useScheme } from '../../../theme';
import { SymptomSheet } from './SymptomSheet';

const CELL_MARGIN = 2;

interface Props {
  symptom: SymptomShares;
  cycleCount: number;
}

export function HeatmapRow({ symptom, cycleCount }: Props) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const name = t(`catalog.symptoms.${symptom.id}`);
  const showCounts = () => openSheet(<SymptomSheet symptom={symptom} cycleCount={cycleCount} />);
  return (
    <TableRow label={<Text variant="label">{name}</Text>}>
      {CYCLE_PHASES.map(phase => (
        <Cell
          key={phase}
          name={name}
          phase={phase}
          share={symptom.shares[phase]}
          onPress={showCounts}
        />
      ))}
    </TableRow>
  );
}

interface CellProps {
  name: string;
  phase: CyclePhase;
  share: PhaseShare;
  onPress(): void;
}

function Cell({ name, phase, share: { percent, phaseDays, isTypical }, onPress }: CellProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.heatmap.cell' });
  const phaseName = usePhaseName();
  const { fill, text } = heatColors(percent, useScheme());
  const hasDays = phaseDays > 0;
  const spoken = isTypical ? 'typical' : 'share';
  return (
    <Touchable
      label={t(hasDays ? spoken : 'noDays', { name, phase: phaseName(phase), percent })}
      accessibilityHint={t('hint')}
      onPress={onPress}
    >
      <View style={[styles.cell, { backgroundColor: fill }]}>
        <Text variant="gridCell" weight={isTypical ? 'bold' : 'regular'} style={{ color: text }}>
          {hasDays ? percent : '–'}
        </Text>
      </View>
    </Touchable>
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
