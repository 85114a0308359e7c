import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  hint?: string;
}

/** A figure and what it is, inside a card. */
export function StatTile({ label, value, hint }: Stat) {
  return (
    <View style={useStyles().tile}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="subheading">{value}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
