import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '../../theme';

interface Props extends Omit<ViewProps, 'style'> {
  percent: number;
  color: string;
  trackColor: string;
}

/** A track that is filled up to `percent`. */
export function PercentBar({ percent, color, trackColor, ...props }: Props) {
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]} {...props}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill },
  fill: { height: 8, borderRadius: RADIUS.pill },
});
