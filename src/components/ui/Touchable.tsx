import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../../theme';
import { InFrontContext } from './inFront';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a label and a role, fits a thumb, and shows a press. */
export function Touchable({ label, role = 'button', disabled, style, onPress, ...props }: Props) {
  const isInFront = useContext(InFrontContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={event => isInFront() && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
