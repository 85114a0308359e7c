import { verifyRequestSchema, type VerifyRequest } from '@tidewren/core';

/** The address and code in `…/sign-in#email=…&code=…`, or null for any other link. */
export function readSignInLink(url: string): VerifyRequest | null {
  const fragment = /\/sign-in\/?#(.+)$/.exec(url)?.[1];
  try {
    const fields = new URLSearchParams(fragment);
    return verifyRequestSchema.parse({ email: fields.get('email'), code: fields.get('code') });
  } catch {
    return null;
  }
}
