import { CYCLE_PHASES, type ByPhase } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Section, Stack, Text } from '../../components/ui';
import { usePhaseName } from '../../hooks/usePhaseName';
import { useColors } from '../../theme';

interface Props {
  title: string;
  averages: ByPhase<number | null>;
  spell(value: number): string;
}

export function PhaseBars({ title, averages, spell }: Props) {
  const { t } = useTranslation();
  const { tones } = useColors();
  const phaseName = usePhaseName();
  const rows = CYCLE_PHASES.map(phase => {
    const value = averages[phase];
    return {
      phase,
      name: phaseName(phase),
      value: value ?? 0,
      text: value === null ? t('health.averages.tooFew') : spell(value),
    };
  });
  const highest = Math.max(...rows.map(row => row.value));

  return (
    <Section title={title}>
      <Stack
        gap="sm"
        accessible
        role="img"
        aria-label={rows.map(({ name, text }) => `${name}: ${text}.`).join(' ')}
      >
        {rows.map(({ phase, name, value, text }) => (
          <Stack key={phase} gap="xs">
            <Row spread wrap>
              <Text variant="label" color="muted">
                {name}
              </Text>
              <Text variant="label" weight="semibold">
                {text}
              </Text>
            </Row>
            <View
              style={[
                styles.bar,
                { width: `${(value / highest) * 100}%`, backgroundColor: tones[phase].shape },
              ]}
            />
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
