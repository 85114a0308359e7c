import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { RADIUS, SPACE, themedStyles, type ToneName } from '../../theme';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a line between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [first, ...rest] = Children.toArray(children);
  return (
    <Card style={styles.card}>
      {first}
      {Children.map(rest, row => (
        <>
          <View style={styles.divider} />
          {row}
        </>
      ))}
    </Card>
  );
}

interface RowProps {
  glyph?: Glyph;
  tone?: ToneName;
  label: string;
  hint?: string;
}

/** The hint often holds the row's state, so it is spoken even when a screen reader skips hints. */
const spokenRow = ({ label, hint }: RowProps) => (hint ? `${label} – ${hint}` : label);

/** An icon, a label and a hint, with an optional control at the end. */
export function ListRow({
  glyph,
  tone,
  label,
  hint,
  children,
}: RowProps & { children?: ReactNode }) {
  const styles = useStyles();
  const hasRoomForIcon = !useLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {glyph && hasRoomForIcon && <IconTile glyph={glyph} tone={tone} />}
      <Stack fill>
        <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}

export function LinkRow({
  onPress,
  disabled,
  ...row
}: RowProps & { onPress(): void; disabled?: boolean }) {
  return (
    <Touchable label={spokenRow(row)} disabled={disabled} onPress={() => onPress()}>
      <ListRow {...row}>
        <Icon glyph={ChevronRight} size={18} color="faint" />
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={spokenRow(row)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: { gap: 0, paddingVertical: SPACE.xs },
  row: { paddingVertical: SPACE.md },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
