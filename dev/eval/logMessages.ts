import { isDeepStrictEqual } from 'node:util';
import { daySchema, proposedLogSchema, sum, type ProposedLog } from '@tidewren/core';
import { z } from 'zod';
import { readEntries } from '../../server/src/assistant/entries';

/** The day on which every labelled message was sent, a Wednesday. */
const TODAY = '2027-03-10';

/** Of a meal, stress and contraception, a label says only that the field is filled. */
const labelSchema = proposedLogSchema
  .pick({ symptomIds: true, flow: true, period: true, travel: true })
  .extend({
    date: daySchema,
    exerciseMinutes: z.number().optional(),
    meal: z.boolean().optional(),
    stress: z.boolean().optional(),
    contraception: z.boolean().optional(),
  });
type Label = z.infer<typeof labelSchema>;

export const logCaseSchema = z.object({ message: z.string(), logs: z.array(labelSchema) });

function toLabel({ exercise, meals, stress, contraception, ...rest }: ProposedLog): Label {
  return {
    ...rest,
    ...(exercise && { exerciseMinutes: sum(exercise.map(({ minutes }) => minutes)) }),
    ...(meals && { meal: true }),
    ...(stress ? { stress: true } : {}),
    ...(contraception ? { contraception: true } : {}),
  };
}

const ignoringOrder = (labels: Label[]) =>
  new Set(labels.map(label => ({ ...label, symptomIds: new Set(label.symptomIds) })));

/** Right means that the days and all their fields match, with nothing extra. */
export function judgeLogCase({ message, logs }: z.infer<typeof logCaseSchema>) {
  const found = readEntries(message, TODAY).map(toLabel);
  const isRight = isDeepStrictEqual(ignoringOrder(found), ignoringOrder(logs));
  return { message, wanted: logs, found, isRight };
}
