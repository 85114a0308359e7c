import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useLargeText } from '../../../hooks/useLargeText';
import { SPACE, themedStyles, TOUCH_SIZE, TYPOGRAPHY, useColors, useScheme } from '../../../theme';

interface Props {
  value: string;
  onChange(text: string): void;
  disabled: boolean;
}

/** Grows to a few lines, then scrolls. It has no length limit, which would cut pasted text. */
export function MessageField({ value, onChange, disabled }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.composer' });
  const styles = useStyles();
  const { fontFamily, fontSize } = TYPOGRAPHY.body.style;
  return (
    <TextInput
      multiline
      aria-label={t('label')}
      aria-disabled={disabled}
      readOnly={disabled}
      value={value}
      onChangeText={onChange}
      placeholder={t(useLargeText() ? 'label' : 'placeholder')}
      placeholderTextColor={useColors().faint}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={TYPOGRAPHY.body.maxScale}
      style={[styles.field, { fontFamily, fontSize }, disabled && styles.disabled]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    outlineColor: colors.brand,
    backgroundColor: colors.card,
    color: colors.text,
  },
  disabled: { backgroundColor: colors.inset, color: colors.muted },
}));
