import { randomUUID } from 'node:crypto';
import type { AppleRequest } from '@tidewren/core';
import Fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { APP_ID } from '../../server/src/settings';
import { sha256 } from '../../server/src/sha256';

const APPLE = 'https://appleid.apple.com';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

type Form = { Body: URLSearchParams };

/** Apple's key set and token endpoints on a loopback port. */
export async function startFakeApple() {
  const applePair = await generateKeyPair('RS256');
  const teamPair = await generateKeyPair('ES256', { extractable: true });
  const header = { alg: 'RS256', kid: 'apple-key' };
  const unusedCodes = new Set<string>();
  const state = { isDown: false, revoked: [] as (string | null)[] };

  async function isOurClient(form: URLSearchParams) {
    const claims = {
      issuer: TEAM_ID,
      subject: APP_ID,
      audience: APPLE,
      requiredClaims: ['exp', 'iat'],
    };
    const secret = form.get('client_secret') ?? '';
    const verified = await jwtVerify(secret, teamPair.publicKey, claims).catch(() => null);
    return verified?.protectedHeader.kid === KEY_ID && form.get('client_id') === APP_ID;
  }

  const server = Fastify();
  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body)),
  );
  server.addHook<Form>('preHandler', async ({ method, body }, reply) => {
    if (state.isDown) {
      return reply.status(503).send();
    }
    if (method === 'POST' && !(await isOurClient(body))) {
      return reply.status(400).send({ error: 'invalid_client' });
    }
  });
  server.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(applePair.publicKey)), ...header, use: 'sig' }],
  }));
  server.post<Form>('/auth/token', async ({ body }, reply) => {
    const code = body.get('code') ?? '';
    return body.get('grant_type') === 'authorization_code' && unusedCodes.delete(code)
      ? { refresh_token: `refresh-${code}` }
      : reply.status(400).send({ error: 'invalid_grant' });
  });
  server.post<Form>('/auth/revoke', async ({ body }) => {
    state.revoked.push(body.get('token'));
  });

  return {
    state,
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    key: { teamId: TEAM_ID, keyId: KEY_ID, privateKey: await exportPKCS8(teamPair.privateKey) },
    close: () => server.close(),

    /** What a phone sends after a new Apple user has signed in. */
    async authorize(claims: JWTPayload = {}): Promise<AppleRequest> {
      const nonce = randomUUID();
      const authorizationCode = randomUUID();
      const exp = Math.floor(Date.now() / 1000) + 600;
      const usual = { iss: APPLE, aud: APP_ID, sub: randomUUID(), nonce: sha256(nonce), exp };
      const identityToken = await new SignJWT({ ...usual, ...claims })
        .setProtectedHeader(header)
        .sign(applePair.privateKey);
      unusedCodes.add(authorizationCode);
      return { identityToken, nonce, authorizationCode };
    },
  };
}
