import { ESTIMATE_REMINDER, isEvent } from '@tidewren/core';
import { paragraphs } from './answers/answer';
import type { Reading } from './answers/compose';
import type { Concept } from './questions/vocabulary';

const SUBJECTS: Concept[] = ['fertility', 'sex', 'pregnancy', 'contraception', 'safeDay'];
const SUBJECT_WORDS =
  /fertil|ovulat|\bsex|pregnan|conceiv|contracept|birth control|condom|\bpills?\b/i;

/** Ends the text with the reminder, once, if it or the message touches the reminder's subjects. */
export function withReminder(text: string, { question, entries }: Reading): string {
  const isDue =
    SUBJECT_WORDS.test(text) ||
    SUBJECTS.some(question.says) ||
    entries.some(entry => entry.contraception || entry.symptomIds?.some(isEvent));
  return isDue
    ? paragraphs(text.replaceAll(ESTIMATE_REMINDER, '').trim(), `_${ESTIMATE_REMINDER}_`)
    : text;
}
