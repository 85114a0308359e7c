import { daySchema, HEALTH_OFF, HEALTH_TYPES, timestampSchema } from '@tidewren/core';
import { z } from 'zod';
import type { Account } from '../store';

const healthTypeSchema = z.enum(HEALTH_TYPES);

const healthStateSchema = z.object({
  settings: z.object({
    healthSyncEnabled: z.record(healthTypeSchema, z.boolean()),
    lastHealthSyncAt: timestampSchema.nullable(),
  }),
  trouble: z.enum(['denied', 'readFailed']).nullable(),
  /** Types that have returned a sample. Any other may be denied: iOS does not say. */
  typesWithData: z.array(healthTypeSchema),
  /** The days of periods that the user deleted. */
  deletedPeriods: z.array(z.object({ startDate: daySchema, endDate: daySchema.nullable() })),
});

export const healthState = (account: Account) =>
  account.persisted('health', healthStateSchema, {
    settings: HEALTH_OFF,
    trouble: null,
    typesWithData: [],
    deletedPeriods: [],
  });
