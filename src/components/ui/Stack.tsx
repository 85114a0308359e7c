import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  centered?: boolean;
}

/** Children one below the other. */
export function Stack({ gap, fill, centered, style, ...props }: StackProps) {
  return (
    <View
      style={[gap && { gap: SPACE[gap] }, fill && styles.fill, centered && styles.centered, style]}
      {...props}
    />
  );
}

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACE[gap], alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
