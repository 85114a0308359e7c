import { daySchema, emergencyKindSchema, FLOWS, isEvent, isWithin } from '@tidewren/core';
import { symptomIdSchema, type Day, type EmergencyKind, type ProposedLog } from '@tidewren/core';
import { z } from 'zod';
import { callEngine } from '../../engine';
import { gatherByDay } from '../entries/proposals';
import { firstRecentDay, type Facts } from '../facts';

import type { Question } from '../questions/readQuestion';
import { isUsable } from './checkText';
import type { LanguageModel, ModelMessage } from './languageModel';
import { groundingFor, systemPrompt } from './prompt';

const entrySchema = z.object({
  date: z.string(),
  flow: z.enum(FLOWS).nullable(),
  symptomIds: z.array(symptomIdSchema).max(5),
});

const answerSchema = z.object({
  reply: z.string(),
  emergency: z.enum(['none', ...emergencyKindSchema.options]),
});

const answerWithEntriesSchema = answerSchema.extend({ entries: z.array(entrySchema).max(3) });

/** Reads each part by itself, so that a bad entry cannot cost the user an emergency reply. */
const receivedSchema = z.object({
  reply: z.string().trim().catch(''),
  emergency: emergencyKindSchema.optional().catch(undefined),
  entries: answerWithEntriesSchema.shape.entries.catch([]),
});

/** What is left of a model's answer after every check. */
export interface ModelAnswer {
  text?: string;
  emergency?: EmergencyKind;
  entries: ProposedLog[];
}

function parseAnswer(content: string): z.infer<typeof receivedSchema> {
  try {
    return receivedSchema.parse(JSON.parse(content));
  } catch {
    return { reply: '', emergency: undefined, entries: [] };
  }
}

function toProposals(entries: z.infer<typeof entrySchema>[], today: Day): ProposedLog[] {
  const believable = entries.filter(
    ({ date, flow, symptomIds }) =>
      daySchema.safeParse(date).success &&
      isWithin(date, firstRecentDay(today), today) &&
      (flow || symptomIds.length > 0) &&
      !symptomIds.some(isEvent),
  );
  return gatherByDay(believable.map(({ flow, ...entry }) => (flow ? { ...entry, flow } : entry)));
}

export async function askModel(
  model: LanguageModel,
  question: Question,
  facts: Facts,
): Promise<ModelAnswer> {
  // A question is not an entry, however sure a model is.
  const mayProposeEntries = !question.isAsking;
  const grounding = groundingFor(question, facts);
  const messages: ModelMessage[] = [
    { role: 'system', content: systemPrompt(grounding, mayProposeEntries) },
    ...facts.history.map(({ role, text }) => ({ role, content: text })),
    { role: 'user', content: question.message },
  ];
  const schema = z.toJSONSchema(mayProposeEntries ? answerWithEntriesSchema : answerSchema);

  const content = await callEngine(signal => model.complete({ messages, schema }, signal));
  const { reply, emergency, entries } = parseAnswer(content);
  return {
    text: isUsable(reply, grounding, facts) ? reply : undefined,
    emergency,
    entries: mayProposeEntries ? toProposals(entries, facts.today) : [],
  };
}
