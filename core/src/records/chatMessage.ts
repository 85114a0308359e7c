import { z } from 'zod';
import { daySchema } from '../days';
import { LIMITS } from '../limits';
import { dailyLogSchema, logEntriesSchema } from './dailyLog';
import { idSchema, textSchema, timestampSchema } from './fields';

/** Entries for one day that the assistant read from a message. Nothing is saved until confirmed. */
export const proposedLogSchema = logEntriesSchema.partial().extend({
  date: daySchema,
  period: z.enum(['started', 'ended']).optional(),
  source: dailyLogSchema.shape.source.optional(),
});
export type ProposedLog = z.infer<typeof proposedLogSchema>;

/** Decides the fixed reply, and whether a crisis line is offered beside the emergency number. */
export const emergencyKindSchema = z.enum(['medical', 'selfHarm', 'assault']);
export type EmergencyKind = z.infer<typeof emergencyKindSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  text: textSchema(LIMITS.replyLength),
  createdAt: timestampSchema,
  proposedLog: proposedLogSchema.nullable(),
  proposalState: z.enum(['none', 'pending', 'confirmed', 'dismissed']),
  emergencyKind: emergencyKindSchema.optional(),
  /** The article that a reply rests on. */
  articleId: idSchema.optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
