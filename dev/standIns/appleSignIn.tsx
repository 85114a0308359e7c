import type { AppleRequest } from '@tidewren/core';
import { Text, Touchable } from '../../src/components/ui';
import type { AppleButtonProps, AppleSignIn } from '../../src/services/appleSignIn';
import { RADIUS, themedStyles } from '../../src/theme';

const LABEL = 'Sign in with Apple';

function Button({ onPress }: AppleButtonProps) {
  return (
    <Touchable label={LABEL} onPress={onPress} style={useStyles().button}>
      <Text weight="bold" color="page" centered>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: { minHeight: 52, borderRadius: RADIUS.button, backgroundColor: colors.text },
}));

/** Holds the place of Apple's button, and gives this answer in Apple's name. */
export const scriptedAppleSignIn = (answer: AppleRequest): AppleSignIn => ({
  Button,
  request: async () => answer,
});
