import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, TYPOGRAPHY, useColors } from '../../theme';
import type { ColorName, TextVariant, ToneName, Weight } from '../../theme';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  /** For words on that tone's tint; replaces `color`. */
  tone?: ToneName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  centered,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const type = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={type.maxScale}
      style={[
        type.style,
        { color: tone ? colors.tones[tone].text : colors[color] },
        weight && { fontFamily: FONTS[weight] },
        styles.wrapInRows,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wrapInRows: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
