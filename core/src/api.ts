import { z } from 'zod';
import { chatContextSchema } from './chat/context';
import { daySchema } from './days';
import { LIMITS } from './limits';
import { chatMessageSchema } from './records/chatMessage';
import type { ChatMessage, EmergencyKind, ProposedLog } from './records/chatMessage';
import { dailyLogSchema, logEntriesSchema, type DailyLog } from './records/dailyLog';
import { textSchema } from './records/fields';
import { isFromHealth, periodSchema, type Period } from './records/period';
import { cycleSettingsSchema, profileSchema, type Profile } from './records/profile';

/** Every error code that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  code_wrong: 401,
  code_used: 401,
  code_expired: 401,
  code_locked: 401,
  apple_refused: 401,
  unauthorized: 401,
  under_age: 403,
  profile_required: 403,
  not_found: 404,
  period_overlap: 409,
  note_too_long: 409,
  account_erased: 410,
  too_large: 413,
  unsupported_media: 415,
  no_speech: 422,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
  engine_failed: 502,
  unavailable: 503,
  voice_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  code: ErrorCode;
  message: string;
}

export const SIGN_IN_CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an email address'));

export const emailRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: textSchema(64) });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const appleRequestSchema = z.object({
  identityToken: textSchema(4096),
  /** As the phone made it; the token holds its SHA-256. */
  nonce: textSchema(256),
  authorizationCode: textSchema(1024),
});
export type AppleRequest = z.infer<typeof appleRequestSchema>;

export interface SignInReply {
  token: string;
  /** Null for a new user. */
  profile: Profile | null;
  /** Null when Apple shared no verified address. */
  email: string | null;
}

export const profileRequestSchema = profileSchema.pick({
  birthYear: true,
  region: true,
  defaultCycleLength: true,
  defaultPeriodLength: true,
});
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

/** Only what changed is sent, so a stale phone cannot undo another's choice. */
export const settingsChangeSchema = cycleSettingsSchema.partial();
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

export const logWriteSchema = dailyLogSchema.extend({
  /** The log as it was before this edit. */
  base: logEntriesSchema.nullable().default(null),
});
export type LogWrite = z.infer<typeof logWriteSchema>;

export const periodWriteSchema = periodSchema.refine(period => !isFromHealth(period), {
  path: ['source'],
  error: 'must be "manual" or "chat"',
});

/** Imported records. They only add: what the account already holds wins. */
export const batchRequestSchema = z.object({
  periods: z.array(periodWriteSchema).max(LIMITS.recordsPerBatch),
  logs: z.array(dailyLogSchema).max(LIMITS.recordsPerBatch),
});
export type BatchRequest = z.infer<typeof batchRequestSchema>;

export interface BatchReply {
  /** The records as now stored. A period that overlapped, or was deleted before, is missing. */
  periods: Period[];
  logs: DailyLog[];
}

export const syncQuerySchema = z.object({
  /** The cursor of the last reply. */
  since: z.coerce.number().pipe(z.int().min(0)).default(0),
});

export interface DeletedRecord {
  type: 'period' | 'message';
  id: string;
}

export interface SyncReply {
  profile: Profile | null;
  periods: Period[];
  logs: DailyLog[];
  messages: ChatMessage[];
  deleted: DeletedRecord[];
  cursor: number;
  hasMore: boolean;
}

export const chatRequestSchema = z.strictObject({
  message: textSchema(LIMITS.chatMessageLength).trim().min(1, 'must not be empty'),
  today: daySchema,
  history: z
    .array(chatMessageSchema.pick({ role: true, text: true }))
    .max(LIMITS.chatHistoryMessages)
    .optional(),
  context: chatContextSchema.optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export interface ChatReply {
  /** Markdown. */
  text: string;
  emergency: boolean;
  emergencyKind?: EmergencyKind;
  proposedLogs: ProposedLog[];
  articleId?: string;
}

export interface TranscriptReply {
  text: string;
}

/** What this server's operator has set up. */
export interface CapabilitiesReply {
  voice: boolean;
}
