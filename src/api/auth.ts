import type { AppleRequest, SignInReply, VerifyRequest } from '@tidewren/core';
import type { Client } from './client';

export const authApi = (client: Client) => ({
  requestLink: (email: string) =>
    client.noContent({ method: 'POST', url: '/auth/email', data: { email } }),

  verifyCode: (data: VerifyRequest) =>
    client.reply<SignInReply>('token', { method: 'POST', url: '/auth/verify', data }),

  verifyApple: (data: AppleRequest) =>
    client.reply<SignInReply>('token', { method: 'POST', url: '/auth/apple', data }),

  signOut: () => client.noContent({ method: 'POST', url: '/auth/sign-out', data: {} }),
});
