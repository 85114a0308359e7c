import { useContext, useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsBehindLock } from '../../hooks/useIsBehindLock';
import { useServices } from '../../hooks/useServices';
import { useShowAnimation } from '../../hooks/useShowAnimation';
import { DURATION, RADIUS, SPACE, themedStyles } from '../../theme';
import { InFrontContext } from './inFront';
import { useSheet } from './SheetHost';
import { SheetTitle } from './SheetTitle';

const DRAG_TO_DISMISS = 90;

export interface SheetFrameProps {
  title: string;
  /** Replaces the title and its close button. */
  header?: ReactNode;
  /** Fills the screen, so the sheet keeps its height while its content changes. */
  tall?: boolean;
  /** Replaces closing on a drag, the scrim, the close button and Android's back button. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A bottom sheet's scrim, panel and ways to close. Use it directly for content that is a list. */
export function SheetFrame({ title, header, tall, onDismiss, children }: SheetFrameProps) {
  const styles = useStyles();
  const { systemUi } = useServices();
  const isBehindLock = useIsBehindLock();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isClosing, isOnTop, titleRef, close, remove } = useSheet();
  const isInFront = useContext(InFrontContext);
  const dismiss = onDismiss && !isClosing ? onDismiss : close;
  useBackButton(dismiss);

  const [hasSlidIn, setSlidIn] = useState(false);
  const shown = useShowAnimation(!isClosing, DURATION.sheet, {
    onShown: () => setSlidIn(true),
    onHidden: remove,
  });

  useEffect(() => {
    if (hasSlidIn && isOnTop && !isBehindLock && titleRef.current) {
      systemUi.focusScreenReader(titleRef.current);
    }
  }, [hasSlidIn, isOnTop, isBehindLock, titleRef, systemUi]);

  const [dragged] = useState(() => new Animated.Value(0));
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: event => dragged.setValue(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      Animated.spring(dragged, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();
      if (event.translationY > DRAG_TO_DISMISS) {
        dismiss();
      }
    },
  });
  const slide = shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOnTop}
      // A native View does not read aria-modal, and VoiceOver's escape gesture needs a real view.
      accessibilityViewIsModal={isOnTop}
      collapsable={false}
      aria-hidden={!isOnTop}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, isClosing && styles.swallowsTouches]}
    >
      <Animated.View aria-hidden style={[styles.scrim, { opacity: shown }]}>
        {/* The second press of a double tap on what opened the sheet lands here. */}
        <Pressable
          tabIndex={-1}
          disabled={!hasSlidIn}
          style={styles.fill}
          onPress={() => isInFront() && dismiss()}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, { paddingTop: insets.top + SPACE.md }]}
      >
        <Animated.View
          style={[
            styles.panel,
            tall && styles.fill,
            { transform: [{ translateY: slide }, { translateY: dragged }] },
          ]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {header === undefined ? <SheetTitle title={title} onClose={dismiss} /> : header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  swallowsTouches: { pointerEvents: 'box-only' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
    backgroundColor: colors.page,
  },
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
}));
