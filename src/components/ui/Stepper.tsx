import { clamp } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  /** What is being counted, for the buttons' spoken labels. */
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  spell(value: number): string;
  onChange(value: number): void;
  large?: boolean;
}

export function Stepper({ label, value, range, step = 1, spell, onChange, large }: Props) {
  const { t } = useTranslation();
  const move = (change: number) => {
    const next = clamp(value + change, range.min, range.max);
    onChange(next);
    AccessibilityInfo.announceForAccessibility(spell(next));
  };
  return (
    <Row spread>
      <IconButton
        glyph={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => move(-step)}
      />
      <Text variant={large ? 'display' : 'body'} weight="bold" centered style={styles.value}>
        {spell(value)}
      </Text>
      <IconButton
        glyph={Plus}
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 60 },
});
