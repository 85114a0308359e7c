import type { AppleRequest } from '@tidewren/core';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  onPress(): void;
  onDarkPage: boolean;
}

export interface AppleSignIn {
  /** Apple's own button, as wide as its parent. */
  Button: ComponentType<AppleButtonProps>;
  /** Null when the user cancels. */
  request(): Promise<AppleRequest | null>;
}
