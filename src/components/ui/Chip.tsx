import Check from 'lucide-react-native/icons/check';
import { SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import type { Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  glyph?: Glyph;
  /** Given, it makes the chip a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, glyph, checked, disabled }: Props) {
  const styles = useStyles();
  const color = checked ? 'brand' : 'text';
  const shownGlyph = checked ? Check : glyph;
  return (
    <Touchable
      label={label}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, checked && styles.checked]}
    >
      {shownGlyph && <Icon glyph={shownGlyph} size={16} color={color} />}
      {/* The weight stays the same, so a tap never moves the next chip from under the thumb. */}
      <Text variant="label" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.tones.brand.tint },
}));
