import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, themedStyles, TYPOGRAPHY, useColors, useScheme } from '../../theme';
import { ErrorText } from './ErrorText';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Stack';

interface Props extends TextInputProps {
  /** Spoken, and shown in the empty field unless there is a placeholder. */
  label: string;
  glyph?: Glyph;
  error?: string;
}

export function TextField({ label, glyph, error, style, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const { fontFamily, fontSize } = TYPOGRAPHY.body.style;
  return (
    <Stack gap="sm">
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {glyph && <Icon glyph={glyph} size={18} color="faint" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.faint}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={TYPOGRAPHY.body.maxScale}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            { fontFamily, fontSize },
            props.multiline && styles.multiline,
            style,
          ]}
          {...props}
        />
      </Row>
      {error ? <ErrorText>{error}</ErrorText> : null}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
}));
