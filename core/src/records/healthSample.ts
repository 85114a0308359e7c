import { z } from 'zod';
import { timestampSchema } from './fields';

/** Read from Apple Health, and kept on the phone alone. */
export const healthSampleSchema = z.object({
  id: z.string(),
  type: z.enum(['sleep', 'steps', 'workout', 'flow']),
  /** Written with the phone's UTC offset, so the first ten characters are the local day. */
  start: timestampSchema,
  end: timestampSchema,
  value: z.number(),
  unit: z.string(),
  /** Of a workout: what kind it was. */
  activity: z.string().optional(),
  /** Of flow: Health marks this as a period's first day. */
  isCycleStart: z.boolean().optional(),
  /** It came from an export, so this phone's Health may never have had it. */
  isRestored: z.boolean().optional(),
});
export type HealthSample = z.infer<typeof healthSampleSchema>;

export const HEALTH_TYPES = ['sleep', 'steps', 'workouts', 'flow'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

/** The part of the profile that stays on the phone, because Health access is given per phone. */
export interface HealthSettings {
  healthSyncEnabled: Record<HealthType, boolean>;
  lastHealthSyncAt: string | null;
}

export const HEALTH_OFF: HealthSettings = {
  healthSyncEnabled: { sleep: false, steps: false, workouts: false, flow: false },
  lastHealthSyncAt: null,
};
