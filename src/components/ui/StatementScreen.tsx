import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './Button';
import { Screen } from './Screen';
import { Stack } from './Stack';
import { Statement } from './Statement';

/** A whole screen that says one thing, and offers one way on. */
export function StatementScreen({
  action,
  ...statement
}: ComponentProps<typeof Statement> & { action: Action }) {
  return (
    <Screen footer={<Button {...action} />}>
      <Stack style={styles.middle}>
        <Statement {...statement} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
