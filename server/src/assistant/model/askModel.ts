import { earlierDay, emergencyKindSchema, isDay, isEvent, isWithin } from '@tidewren/core';
import { symptomIdSchema } from '@tidewren/core';
import type { Day, EmergencyKind, ProposedLog, SymptomId } from '@tidewren/core';
import { z } from 'zod';
import { callEngine } from '../../engine';
import { gatherByDay } from '../entries/proposals';
import type { Facts } from '../facts';

import type { Question } from '../questions/readQuestion';
import { isUsable } from './checkText';
import type { LanguageModel, ModelMessage } from './languageModel';
import { groundingFor, systemPrompt } from './prompt';

const entrySchema = z.object({
  /** The user's words for it. Without them, a small model fills the list with anything. */
  quote: z.string(),
  symptomId: symptomIdSchema,
  date: z.string(),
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

/** A wrong guess at one of these could upset or alarm. */
const isAboutSex = (id: SymptomId) => isEvent(id) || id === 'high_libido' || id === 'low_libido';

/** Keeps the entries that the message bears out: in words of their own, on a day that it names. */
function toProposals(
  entries: z.infer<typeof entrySchema>[],
  { message, days }: Question,
  today: Day,
): ProposedLog[] {
  const { first, last } = days ?? { first: today, last: today };
  const isQuoted = (quote: string) =>
    quote.trim() !== '' &&
    message.toLowerCase().includes(quote.toLowerCase()) &&
    entries.filter(other => other.quote === quote).length === 1;
  const isNamedDay = (date: string) =>
    isDay(date) && isWithin(date, first, earlierDay(last, today));

  return gatherByDay(
    entries
      .filter(
        ({ quote, symptomId, date }) =>
          isQuoted(quote) && isNamedDay(date) && !isAboutSex(symptomId),
      )
      .map(({ symptomId, date }) => ({ date, symptomIds: [symptomId] })),
  );
}

export async function askModel(
  model: LanguageModel,
  question: Question,
  facts: Facts,
): Promise<ModelAnswer> {
  // Only for how someone feels, put in words that the phrases do not know.
  const mayProposeEntries = !question.isAsking && !question.article && question.says('health');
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
    entries: mayProposeEntries ? toProposals(entries, question, facts.today) : [],
  };
}
