import { View } from 'react-native';
import { Row } from '../../../components/ui';
import { RADIUS, themedStyles } from '../../../theme';

/** `total` dashes, of which `count` are filled. The words beside it must say the same. */
export function Tally({ count, total }: { count: number; total: number }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dash, index < count && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  dash: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.brand },
}));
