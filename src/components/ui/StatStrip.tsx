import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme';
import { Card } from './Card';
import { Columns } from './Columns';
import type { Stat } from './StatTile';
import { Text } from './Text';

/** A few figures side by side, each on a small card. */
export function StatStrip({ stats }: { stats: Stat[] }) {
  return (
    <Columns>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Text variant="heading" color="brand" centered>
            {value}
          </Text>
          <Text variant="small" color="muted" centered>
            {label}
          </Text>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});
