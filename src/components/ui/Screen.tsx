import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '../../theme';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface FrameProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A header and the room below it, clear of the status bar and the keyboard. For a list screen. */
export function ScreenFrame({ children, ...header }: FrameProps) {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <KeyboardAvoidingView behavior="padding" style={[useStyles().frame, { paddingTop }]}>
      <ScreenHeader {...header} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls. */
export function Screen({ children, footer, ...header }: FrameProps & { footer?: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <ScreenFrame {...header}>
      <FormScrollView contentStyle={[styles.content, { paddingBottom }]}>{children}</FormScrollView>
      {footer && <Footer>{footer}</Footer>}
    </ScreenFrame>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
}));
