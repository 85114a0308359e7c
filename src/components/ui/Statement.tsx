import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type ToneName } from '../../theme';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  tone?: ToneName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An icon, a title and a few words, centred: an empty state, a result or a question. */
export function Statement({ glyph, tone, title, message, children }: Props) {
  return (
    <Stack gap="md" centered style={styles.statement}>
      <IconTile glyph={glyph} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" role="heading" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  statement: { padding: SPACE.sm },
  words: { alignSelf: 'stretch' },
});
