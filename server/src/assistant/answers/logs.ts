import { earlierDay, isEvent, isWithin, laterDay, RECENT_DAYS, sentences } from '@tidewren/core';
import { spellCount, spellList, splitMethods, symptomNoun, SYMPTOMS } from '@tidewren/core';
import type { SymptomCategory, SymptomId } from '@tidewren/core';
import { firstRecentDay, type Facts } from '../facts';
import type { DayRange } from '../questions/namedDays';
import type { LogField, Question } from '../questions/readQuestion';
import { asPlainText, bullets, LATELY, NO_CONTEXT, onDay, onDays, paragraphs } from './answer';
import type { Answerer } from './answer';
import { symptomHistory } from './patterns';

type Log = Facts['recentLogs'][number];

/** Something that a day's log can hold. */
interface Loggable {
  noun: string;
  isIn(log: Log): boolean;
}

const MOST_SYMPTOMS = 4;
const STRESS_LEVELS = ['none', 'low', 'medium', 'high'];

const ONLY_RECENT = `I can only see the last ${RECENT_DAYS} days of your logs. Calendar has the rest.`;

export const LIFESTYLE = {
  exercise: { noun: 'exercise', isIn: log => log.exercise.length > 0 },
  stress: { noun: 'stress', isIn: log => Boolean(log.stress) },
  travel: { noun: 'travel', isIn: log => log.travel },
  spotting: { noun: 'spotting', isIn: log => log.flow === 'spotting' },
} satisfies Record<string, Loggable>;

const symptom = (id: SymptomId): Loggable => ({
  noun: symptomNoun(id),
  isIn: log => log.symptomIds.includes(id),
});

const symptomsIn = (category?: SymptomCategory): Loggable[] =>
  SYMPTOMS.filter(each => !isEvent(each.id) && (!category || each.category === category)).map(
    ({ id }) => symptom(id),
  );

function loggablesOf(field: LogField): Loggable[] {
  switch (field) {
    case 'mood':
    case 'sleep':
    case 'energy':
    case 'skin':
    case 'cravings':
      return symptomsIn(field);
    case 'sex':
      return [symptom('sex_protected'), symptom('sex_unprotected')];
    case 'meals':
      return [{ noun: 'a meal', isIn: log => log.meals.length > 0 }];
    default:
      return [LIFESTYLE[field]];
  }
}

/** "bloating on 5 days", for each thing that was logged, most frequent first. */
export const tally = (things: Loggable[], logs: Log[]): string[] =>
  things
    .map(({ noun, isIn }) => ({ noun, days: logs.filter(isIn).length }))
    .filter(({ days }) => days > 0)
    .sort((a, b) => b.days - a.days)
    .map(({ noun, days }) => `${noun} on ${spellCount(days, 'day')}`);

/** The recent logs that a question is about, and how to say which days those are. */
interface Selection {
  logs: Log[];
  when: string;
  days?: DayRange;
}

/** Makes an answerer of one that reads the recent logs. */
const withLogs =
  (answer: (selection: Selection, question: Question, facts: Facts) => string): Answerer =>
  (question, facts) => {
    const { today, recentLogs, isKnown } = facts;
    if (!isKnown) {
      return { text: NO_CONTEXT };
    }
    if (!question.days) {
      return { text: answer({ logs: recentLogs, when: LATELY }, question, facts) };
    }
    const first = laterDay(question.days.first, firstRecentDay(today));
    const last = earlierDay(question.days.last, today);
    if (first > last) {
      return { text: ONLY_RECENT };
    }
    const days = { first, last };
    const logs = recentLogs.filter(log => isWithin(log.date, first, last));
    const text = answer({ logs, days, when: onDays(days, today) }, question, facts);
    return { text: paragraphs(text, question.days.first < first && ONLY_RECENT) };
  };

function listEntries({ flow, symptomIds, contraception, exercise, meals, stress, travel }: Log) {
  const workouts = exercise.map(({ type, minutes }) => (minutes ? `${type} ${minutes} min` : type));
  const lines = {
    Flow: flow,
    Symptoms: symptomIds.map(symptomNoun).join(', '),
    Contraception: contraception,
    Exercise: workouts.join(', '),
    Meals: meals.join(', '),
    Stress: stress === null ? null : STRESS_LEVELS[stress],
    Travel: travel ? 'yes' : null,
  };
  return Object.entries(lines).flatMap(([label, value]) =>
    value ? `${label}: ${asPlainText(value)}` : [],
  );
}

export const loggedLately = withLogs(({ logs, when, days }, { field }) => {
  if (days && days.first === days.last) {
    const entries = logs.flatMap(listEntries);
    return entries.length > 0
      ? paragraphs(`Here is what you logged ${when}:`, bullets(entries))
      : `I don't see anything in your log ${when}. Tell me how the day went and I can add some.`;
  }
  if (field) {
    const counted = tally(loggablesOf(field), logs);
    return counted.length > 0
      ? `You logged ${spellList(counted)} ${when}.`
      : `You haven't logged anything about ${field} ${when}.`;
  }
  const symptoms = tally(symptomsIn(), logs).slice(0, MOST_SYMPTOMS);
  const lifestyle = tally(Object.values(LIFESTYLE), logs);
  if (logs.length === 0) {
    return `You haven't logged anything ${when}. Tell me how you feel and we can start now.`;
  }
  return paragraphs(
    sentences(
      `You have logs for **${spellCount(logs.length, 'day')}** ${when}.`,
      symptoms.length > 0 ? 'What came up most:' : 'They hold no symptoms.',
    ),
    bullets(symptoms),
    lifestyle.length > 0 && `You also logged ${spellList(lifestyle)}.`,
  );
});

export const lastLogged = withLogs(({ logs, when, days }, question, facts) => {
  const { symptoms, field } = question;
  const [id] = field === 'sex' ? [] : symptoms;
  const things = id ? [symptom(id)] : field && loggablesOf(field);
  if (!things) {
    return loggedLately(question, facts).text;
  }
  const matching = logs.filter(log => things.some(({ isIn }) => isIn(log)));
  const latest = matching.at(-1);
  if (!latest) {
    return sentences(
      `I don't see ${id ? symptomNoun(id) : `anything about ${field}`} in your logs ${when}.`,
      !days && "I can't see single days before that, but Calendar has the rest.",
      !days && id && !isEvent(id) && symptomHistory(id, facts),
    );
  }
  const nouns = spellList(things.filter(({ isIn }) => isIn(latest)).map(({ noun }) => noun));
  const day = `**${onDay(latest.date, facts.today)}**`;
  return matching.length > 1
    ? `You last logged ${nouns} ${day}. That makes ${matching.length} days ${when}.`
    : `You logged ${nouns} ${day}.`;
});

export const pillLogged = withLogs(({ logs, days, when }, _, { today, recentLogs }) => {
  const lastWith = (method: string, among: Log[]) =>
    among.findLast(log => splitMethods(log.contraception).includes(method));
  const asked = days ? logs : logs.filter(log => log.date === today);
  const missed = lastWith('Missed pill', logs);
  const taken = lastWith('Pill', asked);
  const lastTaken = lastWith('Pill', recentLogs);

  const missedNote =
    missed &&
    `You logged a **missed pill** ${onDay(missed.date, today)}. The leaflet or a pharmacist can tell you what to do.`;
  if (taken || (missed && days)) {
    return sentences(taken && `You logged your pill **${onDay(taken.date, today)}**.`, missedNote);
  }
  return sentences(
    `There's no pill in your log ${days ? when : 'today'}.`,
    "Not logged isn't the same as not taken, so check your pack.",
    lastTaken && `The last one you logged was ${onDay(lastTaken.date, today)}.`,
    missedNote ?? 'If you did miss one, the leaflet or a pharmacist can tell you what to do.',
  );
});
