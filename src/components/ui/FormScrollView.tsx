import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { SPACE } from '../../theme';

interface Props {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls the focused field into view once the keyboard has taken its room, which iOS does not. */
export function FormScrollView({ contentStyle, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const revealField = (_left: number, top: number, _width: number, height: number) => {
      const y = top + height + SPACE.xxl - viewport.current.height;
      if (y > viewport.current.top) {
        scroller.current?.scrollTo({ y });
      }
    };
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (content.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, revealField);
      }
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={event => (viewport.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={event => (viewport.current.height = event.nativeEvent.layout.height)}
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
