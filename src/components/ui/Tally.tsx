import { range } from 'es-toolkit/math';
import { View, type ViewProps } from 'react-native';
import { RADIUS, themedStyles } from '../../theme';
import { Row } from './Stack';

interface Props extends ViewProps {
  count: number;
  total: number;
  thin?: boolean;
}

/** `total` dashes, of which `count` are filled. Its label or the words beside it must say the same. */
export function Tally({ count, total, thin, ...props }: Props) {
  const styles = useStyles();
  return (
    <Row gap={thin ? 'sm' : 'xs'} {...props}>
      {range(total).map(index => (
        <View
          key={index}
          style={[styles.dash, thin && styles.thin, index < count && styles.filled]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  dash: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  thin: { height: 4 },
  filled: { backgroundColor: colors.brand },
}));
