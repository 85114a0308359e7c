import { dequal } from 'dequal';
import { z } from 'zod';
import { SYMPTOM_IDS } from '../catalog/symptoms';
import { daySchema } from '../days';
import { LIMITS } from '../limits';
import { idSchema, textSchema, timestampSchema } from './fields';

export const FLOWS = ['spotting', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const symptomIdSchema = z.enum(SYMPTOM_IDS, 'must be a symptom from the catalog');

const labelSchema = textSchema(LIMITS.labelLength);

const exerciseSchema = z.object({
  type: labelSchema,
  /** 0 when the user did not say how long. */
  minutes: z.int().min(0).max(LIMITS.exerciseMinutes),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** What the user records about a day. */
export const logEntriesSchema = z.object({
  flow: z.enum(FLOWS).nullable(),
  symptomIds: z.array(symptomIdSchema).max(SYMPTOM_IDS.length),
  contraception: labelSchema.nullable(),
  exercise: z.array(exerciseSchema).max(LIMITS.itemsPerDay),
  meals: z.array(labelSchema).max(LIMITS.itemsPerDay),
  travel: z.boolean(),
  stress: z.int().min(0).max(3).nullable(),
  note: textSchema(LIMITS.noteLength),
});
export type LogEntries = z.infer<typeof logEntriesSchema>;

export const dailyLogSchema = logEntriesSchema.extend({
  id: idSchema,
  date: daySchema,
  source: z.enum(['manual', 'chat', 'voice']),
  updatedAt: timestampSchema,
});
export type DailyLog = z.infer<typeof dailyLogSchema>;

export const NO_ENTRIES: LogEntries = {
  flow: null,
  symptomIds: [],
  contraception: null,
  exercise: [],
  meals: [],
  travel: false,
  stress: null,
  note: '',
};

export function entriesOf(log: LogEntries): LogEntries {
  const { flow, symptomIds, contraception, exercise, meals, travel, stress, note } = log;
  return { flow, symptomIds, contraception, exercise, meals, travel, stress, note };
}

/** False for a log whose entries were all taken out again. */
export const hasEntries = (log: LogEntries): boolean => !dequal(entriesOf(log), NO_ENTRIES);

/** Spotting is not part of a period. */
export const isPeriodFlow = (flow: Flow | null | undefined): boolean =>
  Boolean(flow) && flow !== 'spotting';
