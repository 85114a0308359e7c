import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  IconTile,
  Row,
  Stack,
  Touchable,
  type Action,
  type Glyph,
} from '../../../components/ui';
import { useLargeText } from '../../../hooks/useLargeText';
import { SPACE, type ToneName } from '../../../theme';

interface Props extends Action {
  /** What a screen reader says that a tap does. */
  hint: string;
  glyph: Glyph;
  tone?: ToneName;
  children: ReactNode;
}

/** A pattern or a tip: a row of a `ListCard` with a few lines of its own. */
export function InsightRow({ label, hint, onPress, glyph, tone, children }: Props) {
  const hasRoomForIcon = !useLargeText();
  return (
    <Touchable label={label} accessibilityHint={hint} onPress={() => onPress()}>
      <Row style={styles.row}>
        <Row gap="md" align="flex-start" style={styles.content}>
          {hasRoomForIcon && <IconTile glyph={glyph} tone={tone} />}
          <Stack fill gap="xs">
            {children}
          </Stack>
        </Row>
        <Icon glyph={ChevronRight} size={18} color="faint" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  content: { flex: 1 },
});
