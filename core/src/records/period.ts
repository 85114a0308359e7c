import { z } from 'zod';
import { daySchema, daysBetween, type Day } from '../days';
import { LIMITS } from '../limits';
import { idSchema } from './fields';

/** Catches a mistyped year, which would block every period in between. */
export const isTooLong = ({ startDate, endDate }: { startDate: Day; endDate: Day | null }) =>
  endDate !== null && daysBetween(startDate, endDate) >= LIMITS.periodDays;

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
  })
  .refine(period => !isTooLong(period), {
    path: ['endDate'],
    error: `must be within ${LIMITS.periodDays} days of the start`,
  });

export type Period = z.infer<typeof periodSchema>;

/** What the cycle rules need to know of a period. */
export type PeriodDates = Omit<Period, 'id' | 'source'>;

/** A period made from Apple Health stays on the phone until the user confirms it. */
export const isFromHealth = ({ source }: Pick<Period, 'source'>): boolean => source === 'health';
