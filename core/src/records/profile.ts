import countryCodes from 'i18n-iso-countries/codes.json';
import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

const REGIONS = new Set(countryCodes.map(([alpha2]) => alpha2));

export const CYCLE_LENGTH = { min: 21, max: 45, default: 28 } as const;
export const PERIOD_LENGTH = { min: 2, max: 10, default: 5 } as const;

export const PAUSE_REASONS = ['pregnancy', 'afterBirth', 'hormonalContraception'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** The choices that follow the user to a new phone. */
export const cycleSettingsSchema = z.object({
  defaultCycleLength: z.int().min(CYCLE_LENGTH.min).max(CYCLE_LENGTH.max),
  defaultPeriodLength: z.int().min(PERIOD_LENGTH.min).max(PERIOD_LENGTH.max),
  pauseReason: z.enum(PAUSE_REASONS).nullable(),
  hideFertileWindow: z.boolean(),
});
export type CycleSettings = z.infer<typeof cycleSettingsSchema>;

export const profileSchema = cycleSettingsSchema.extend({
  uid: idSchema,
  birthYear: z.int().min(1900).max(2199),
  region: z
    .string()
    .refine(code => REGIONS.has(code), 'must be an ISO 3166 country code, such as GB'),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
