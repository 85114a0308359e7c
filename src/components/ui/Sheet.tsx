import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface Props extends SheetFrameProps {
  /** Stays in reach while the content scrolls, keyboard up or not. */
  footer?: ReactNode;
}

/** A bottom sheet whose content scrolls. */
export function Sheet({ footer, children, ...frame }: Props) {
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <SheetFrame {...frame}>
      <FormScrollView contentStyle={[styles.content, !footer && { marginBottom }]}>
        {children}
      </FormScrollView>
      {footer && <Footer>{footer}</Footer>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
});
