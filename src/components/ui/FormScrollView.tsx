import { clamp } from 'es-toolkit/math';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

const ROOM_FOR_AN_ERROR = 64;

interface Props {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard, also when it grows or gains an error. */
export function FormScrollView({ contentStyle, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const revealField = useCallback(() => {
    if (!content.current || !Keyboard.isVisible()) {
      return;
    }
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const roomBelow = clamp(viewport.current.height - height, 0, ROOM_FOR_AN_ERROR);
      const y = top + height + roomBelow - viewport.current.height;
      if (y > viewport.current.top) {
        scroller.current?.scrollTo({ y });
      }
    });
  }, []);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', revealField);
    return () => listener.remove();
  }, [revealField]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={event => (viewport.current.top = event.nativeEvent.contentOffset.y)}
      // Android reports the keyboard first, and only then is room made for it.
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealField();
      }}
      onContentSizeChange={revealField}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
