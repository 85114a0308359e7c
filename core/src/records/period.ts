import { z } from 'zod';
import { daySchema } from '../days';
import { idSchema } from './fields';

export const periodSchema = z
  .object({
    id: idSchema,
    startDate: daySchema,
    endDate: daySchema.nullable(),
    source: z.enum(['manual', 'health', 'chat']),
    /** The last day on which the user said that a long open period was still going. */
    stillBleedingOn: daySchema.optional(),
    /** The user left the cycle that starts with this period out of the estimates. */
    cycleLeftOut: z.boolean().optional(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'must not be before the start',
  });

export type Period = z.infer<typeof periodSchema>;

/** What the cycle rules need to know of a period. */
export type PeriodDates = Omit<Period, 'id' | 'source'>;
