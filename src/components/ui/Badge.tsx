import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors, type ToneName } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: ToneName;
  glyph?: Glyph;
}

export function Badge({ label, tone = 'unknown', glyph }: Props) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {glyph && <Icon glyph={glyph} size={14} tone={tone} />}
      <Text variant="small" weight="bold" tone={tone} centered>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
