import { AppleButton, appleAuth } from '@invertase/react-native-apple-authentication';
import { appleRequestSchema } from '@tidewren/core';
import { StyleSheet } from 'react-native';
import type { AppleButtonProps, AppleSignIn } from '../appleSignIn';

function Button({ onPress, onDarkPage }: AppleButtonProps) {
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={onDarkPage ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={12}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

async function request() {
  try {
    const credential = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return appleRequestSchema.parse(credential);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export const createAppleSignIn = (): AppleSignIn | null =>
  appleAuth.isSupported ? { Button, request } : null;

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
});
