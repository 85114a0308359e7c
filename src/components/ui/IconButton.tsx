import { RADIUS, themedStyles, TOUCH_SIZE } from '../../theme';
import type { Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  glyph: Glyph;
  kind?: 'outline' | 'primary' | 'plain';
  disabled?: boolean;
}

export function IconButton({ glyph, label, onPress, kind = 'outline', disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.circle, styles[kind]]}
    >
      <Icon glyph={glyph} color={kind === 'primary' ? 'onBrand' : 'text'} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  circle: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.brand },
  plain: {},
}));
