import type { ReactNode, Ref } from 'react';
import { StyleSheet, type Text as NativeText } from 'react-native';
import { SPACE, type ToneName } from '../../theme';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  tone?: ToneName;
  title: string;
  titleRef?: Ref<NativeText>;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An icon, a title and a few words, centred: an empty state, a result or a question. */
export function Statement({ glyph, tone, title, titleRef, message, children }: Props) {
  return (
    <Stack gap="md" centered style={styles.statement}>
      <IconTile glyph={glyph} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text ref={titleRef} accessible variant="heading" role="heading" centered>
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
