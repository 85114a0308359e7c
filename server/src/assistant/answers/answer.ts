import {
  daysBetween,
  hasHistory,
  phaseInsight,
  spellCount,
  spellDay,
  spellRange,
} from '@tidewren/core';
import type { Day, Estimate } from '@tidewren/core';
import type { Facts } from '../facts';
import type { DayRange } from '../questions/namedDays';
import type { Question } from '../questions/readQuestion';

export interface Answer {
  /** Markdown. */
  text: string;
  articleId?: string;
}

export type Answerer = (question: Question, facts: Facts) => Answer;

export const paragraphs = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join('\n\n');

export const bullets = (items: string[]): string => items.map(item => `- ${item}`).join('\n');

/** For what a user typed, such as a meal, so that it can never become a link or a heading. */
export const asPlainText = (text: string): string =>
  text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>~&|#]/g, '\\$&');

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "yesterday", or "on Monday 15 March". */
export const onDay = (day: Day, today: Day): string =>
  NEAR_DAYS[daysBetween(today, day)] ?? `on ${spellDay(day)}`;

export const onDays = ({ first, last }: DayRange, today: Day): string =>
  first === last ? onDay(first, today) : `from ${spellRange(first, last)}`;

/** "tomorrow", "in 7 days", "3 days ago". */
export function fromToday(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  const days = spellCount(Math.abs(distance), 'day');
  return NEAR_DAYS[distance] ?? (distance > 0 ? `in ${days}` : `${days} ago`);
}

export const LATELY = 'in the past two weeks';

export const NO_CONTEXT =
  "I can't see your history right now, so I can't answer that. Today and Calendar have your dates and logs.";

/** Why there are no cycle facts to answer from. */
export function whyNoCycle(facts: Facts): string {
  const { isKnown, pauseReason, withheld } = facts;
  if (!isKnown) {
    return NO_CONTEXT;
  }
  if (pauseReason) {
    return "Estimates are paused, so I'm not working out dates or phases. Calendar shows the periods you logged, and you can turn estimates back on in Settings.";
  }
  if (withheld) {
    return "Your estimate rests on periods from Apple Health, which stay on your phone, so I can't see it. Today shows it, and I can use it once you confirm those periods.";
  }
  return hasHistory(facts)
    ? phaseInsight(facts).text
    : "You haven't logged a period yet, so I have nothing to go on. Tell me when your last one started, or add it in Calendar.";
}

/** Makes an answerer of one that needs an estimate. */
export const withEstimate =
  (answer: (estimate: Estimate, question: Question, facts: Facts) => Answer): Answerer =>
  (question, facts) =>
    facts.estimate ? answer(facts.estimate, question, facts) : { text: whyNoCycle(facts) };
