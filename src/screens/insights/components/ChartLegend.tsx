import type { Cycle } from '@tidewren/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { SPACE } from '../../../theme';
import { AverageLine, Mark, type MarkName } from './chartMarks';

/** Explains only the marks that these cycles have. The chart's spoken summary says the same. */
export function ChartLegend({ cycles, average }: { cycles: Cycle[]; average?: number }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.chart' });
  const marks = new Set<MarkName>([
    ...cycles.map(cycle => (cycle.endIsGuess ? 'guessed' : 'periodDays')),
    ...cycles.flatMap(cycle => cycle.exclusion ?? []),
  ]);
  return (
    <View aria-hidden style={styles.legend}>
      {average !== undefined && (
        <LegendItem label={t('average', { count: average })}>
          <View style={styles.line}>
            <AverageLine />
          </View>
        </LegendItem>
      )}
      {[...marks].map(name => (
        <LegendItem key={name} label={t(name)}>
          <Mark name={name} />
        </LegendItem>
      ))}
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs" style={styles.item}>
      {children}
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
  item: { maxWidth: '100%' },
  line: { width: 18 },
});
