import { z } from 'zod';
import type { EngineSettings } from './engine';

/** The app's iOS bundle id and Android package. */
export const APP_ID = 'app.tidewren';

const required = z.string('is missing');
const address = (protocol: RegExp, example: string) =>
  required.pipe(z.url({ protocol, error: `must be an address like ${example}` }));
const engineAddress = address(/^https?$/, 'http://127.0.0.1:8080/v1');
const wholeNumber = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const perMinute = wholeNumber.pipe(z.number().min(1, 'must be at least 1'));
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform(text => text.split(/\s*,\s*/))
    .pipe(z.array(item));
const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);
const fingerprint = z
  .string()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints, as keytool prints them');

const APPLE_KEY_PARTS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const environmentSchema = z
  .object({
    DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: required,
    PUBLIC_URL: address(/^https?$/, 'https://api.example.com'),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber.pipe(z.number().max(65535, 'must be at most 65535')).default(3000),
    REQUESTS_PER_MINUTE: perMinute.default(2000),
    CHATS_PER_MINUTE: perMinute.default(30),
    TRUSTED_PROXIES: listOf(network).default([]),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: listOf(fingerprint).default([]),
    ASSISTANT_URL: engineAddress.optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_KEY: z.string().optional(),
    SPEECH_URL: engineAddress.optional(),
    SPEECH_MODEL: z.string().optional(),
    SPEECH_KEY: z.string().optional(),
  })
  .superRefine((env, context) => {
    // The team id alone is enough for links to open the app.
    if (env.APPLE_KEY_ID || env.APPLE_PRIVATE_KEY) {
      for (const name of APPLE_KEY_PARTS.filter(part => !env[part])) {
        context.addIssue({ code: 'custom', path: [name], message: 'is missing' });
      }
    }
  });

const engineAt = (url?: string, model?: string, key?: string): EngineSettings | null =>
  url ? { url, model, key } : null;

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) => `${String(name)} ${message}`);
    throw new Error(problems.join('; '));
  }
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = env;
  return {
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    host: env.HOST,
    port: env.PORT,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    chatsPerMinute: env.CHATS_PER_MINUTE,
    trustedProxies: env.TRUSTED_PROXIES,
    appleTeamId: teamId,
    appleKey: teamId && keyId && privateKey ? { teamId, keyId, privateKey } : null,
    androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS,
    assistant: engineAt(env.ASSISTANT_URL, env.ASSISTANT_MODEL, env.ASSISTANT_KEY),
    speech: engineAt(env.SPEECH_URL, env.SPEECH_MODEL, env.SPEECH_KEY),
  };
}

export type Settings = ReturnType<typeof readSettings>;
