import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE, useColors, type ColorName } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  period: 'onPeriod',
  danger: 'onDanger',
  outline: 'brand',
  plain: 'brand',
} satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  kind?: keyof typeof LABEL_COLORS;
  glyph?: Glyph;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  glyph,
  compact,
  busy,
  disabled,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], compact && styles.compact]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {glyph && !busy && <Icon glyph={glyph} color={color} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'label' : 'body'} weight="bold" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: TOUCH_SIZE, borderRadius: RADIUS.control },
  primary: { backgroundColor: colors.brand },
  period: { backgroundColor: colors.period },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.brand },
  plain: {},
}));
