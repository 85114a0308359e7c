import { View, type ViewProps } from 'react-native';
import { useLargeText } from '../../../hooks/useLargeText';
import { RADIUS, SPACE, themedStyles } from '../../../theme';

export function Bubble({ from, style, ...props }: ViewProps & { from: 'user' | 'assistant' }) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <View style={[styles.bubble, styles[from], isLargeText && styles.wide, style]} {...props} />
  );
}

const useStyles = themedStyles(colors => ({
  bubble: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderRadius: RADIUS.card },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingVertical: 10,
    borderBottomRightRadius: RADIUS.badge,
    backgroundColor: colors.brand,
  },
  assistant: {
    alignSelf: 'flex-start',
    maxWidth: '93%',
    borderBottomLeftRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: { maxWidth: '100%' },
}));
