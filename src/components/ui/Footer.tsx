import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { SPACE, themedStyles } from '../../theme';
import { Stack } from './Stack';

/** The main action of a screen or sheet, pinned clear of the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const homeBar = useSafeAreaInsets().bottom;
  const paddingBottom = useKeyboardShown() ? SPACE.md : SPACE.md + homeBar;
  return (
    <Stack gap="sm" style={[useStyles().footer, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
