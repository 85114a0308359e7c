import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../apiError';
import { APP_ID } from '../settings';
import { sha256 } from '../sha256';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

interface AppleIdentity {
  subject: string;
  /** Null unless Apple has verified it. */
  email: string | null;
  expiresAt: Date;
}

/** Each call rejects with `apple_refused`, or with `unavailable` when Apple gave no verdict. */
export interface AppleVerifier {
  verify(identityToken: string, nonce: string): Promise<AppleIdentity>;
  /** Resolves with the refresh token that `revoke` needs. */
  exchange(authorizationCode: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

interface AppleKey {
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const tokenReplySchema = z.union([
  z.object({ refresh_token: z.string() }),
  z.object({ error: z.literal('invalid_grant') }),
]);

/** What jose throws when the token is at fault. Anything else means that Apple's keys are away. */
const BAD_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

function failWith(cause: unknown): never {
  throw BAD_TOKEN_ERRORS.some(kind => cause instanceof kind)
    ? new ApiError('apple_refused')
    : new ApiError('unavailable', { message: 'Apple sign-in is not working right now.', cause });
}

export async function createAppleVerifier(key: AppleKey, origin = APPLE): Promise<AppleVerifier> {
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', origin));
  const signingKey = await importPKCS8(key.privateKey, 'ES256').catch(() => {
    throw new Error('APPLE_PRIVATE_KEY must be the text of a .p8 key file');
  });

  async function post(path: string, fields: Record<string, string>) {
    const secret = await new SignJWT({ iss: key.teamId, sub: APP_ID, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(signingKey);
    return fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: APP_ID, client_secret: secret }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  }

  return {
    async verify(identityToken, nonce) {
      const expected = { algorithms: ['RS256'], issuer: APPLE, audience: APP_ID };
      const { payload } = await jwtVerify(identityToken, appleKeys, expected).catch(failWith);
      const { data: claims } = claimsSchema.safeParse(payload);
      if (claims?.nonce !== sha256(nonce)) {
        throw new ApiError('apple_refused');
      }
      return {
        subject: claims.sub,
        email: claims.email && claims.email_verified ? claims.email : null,
        expiresAt: new Date(claims.exp * 1000),
      };
    },

    async exchange(code) {
      const reply = await post('/auth/token', { grant_type: 'authorization_code', code })
        .then(async response => tokenReplySchema.parse(await response.json()))
        .catch(failWith);
      if ('error' in reply) {
        throw new ApiError('apple_refused');
      }
      return reply.refresh_token;
    },

    async revoke(token) {
      const fields = { token, token_type_hint: 'refresh_token' };
      const response = await post('/auth/revoke', fields).catch(failWith);
      if (!response.ok) {
        throw new ApiError('apple_refused');
      }
    },
  };
}
