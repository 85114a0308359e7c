import { addDays, CYCLE_PHASES, isEvent, sentences, spellCount, spellList } from '@tidewren/core';
import { symptomNoun, TOO_LITTLE_HISTORY, typicalInPhaseSentence } from '@tidewren/core';
import type { Article, SymptomId } from '@tidewren/core';
import type { Facts } from '../facts';
import { articleForSymptom } from '../guidance/search';
import type { Question } from '../questions/readQuestion';
import { LATELY } from './answer';
import { ownCycleLengths } from './lengths';
import { LIFESTYLE, tally } from './logs';
import { symptomHistory, typicalBeforePeriods } from './patterns';
import { whereYouAre } from './phases';

type Remark = (facts: Facts) => string | false | null | undefined;

const DAYS_STILL_FELT = 2;

// prettier-ignore
const CALL_FOR_REST: SymptomId[] = [
  'tired', 'cramps', 'back_pain', 'headache', 'migraine', 'muscle_aches', 'insomnia', 'nausea',
];
// prettier-ignore
const EASED_BY_FOOD: SymptomId[] = [
  'nausea', 'constipation', 'diarrhea', 'heartburn', 'bloating', 'very_hungry', 'craving_sweet',
  'craving_chocolate', 'craving_salty',
];

const feltJustNow = (ids: SymptomId[], { recentLogs, today }: Facts) =>
  ids.find(id =>
    recentLogs.some(
      log => log.date >= addDays(today, -DAYS_STILL_FELT) && log.symptomIds.includes(id),
    ),
  );

const aboutWorkouts: Remark = facts => {
  const [exercise] = tally([LIFESTYLE.exercise], facts.recentLogs);
  const symptom = feltJustNow(CALL_FOR_REST, facts);
  return sentences(
    exercise && `You logged ${exercise} ${LATELY}.`,
    symptom && `With ${symptomNoun(symptom)} in your latest logs, something gentle may suit you.`,
  );
};

const aboutFood: Remark = facts => {
  const symptom = feltJustNow(EASED_BY_FOOD, facts);
  return sentences(
    whereYouAre(facts),
    symptom && `Your latest logs show ${symptomNoun(symptom)}.`,
    symptom && articleForSymptom(symptom)?.tips[0],
  );
};

const aboutStressAndTravel: Remark = ({ recentLogs, isKnown }) => {
  const counted = spellList(tally([LIFESTYLE.stress, LIFESTYLE.travel], recentLogs));
  return isKnown && `You logged ${counted || 'no stress or travel'} ${LATELY}.`;
};

/** Never "not late" or "within your range": to a pregnancy worry, those would be reassurance. */
const ifLate: Remark = ({ estimate }) =>
  estimate?.status === 'late' &&
  `By your logs, your period is **${spellCount(estimate.daysLate, 'day')}** past its estimate.`;

const beforePeriod: Remark = ({ counts }) => counts && typicalBeforePeriods(counts);

const REMARKS: Record<string, Remark> = {
  workouts: aboutWorkouts,
  'eating-well': aboutFood,
  'stress-and-travel': aboutStressAndTravel,
  'late-period': ifLate,
  'could-i-be-pregnant': ifLate,
  'pregnancy-tests': ifLate,
  'usual-cycle': ownCycleLengths,
  'irregular-periods': ownCycleLengths,
  'teen-cycles': ownCycleLengths,
  pcos: ownCycleLengths,
  perimenopause: ownCycleLengths,
  pms: beforePeriod,
  ...Object.fromEntries(
    CYCLE_PHASES.map(phase => [
      `phase-${phase}`,
      (facts: Facts) => facts.counts && typicalInPhaseSentence(phase, facts),
    ]),
  ),
};

function aboutSymptom(article: Article, { symptoms, stretch, says }: Question, facts: Facts) {
  const { estimate, counts } = facts;
  const covered = article.symptomIds.filter(id => !isEvent(id));
  const named = symptoms.filter(id => covered.includes(id));
  const phase = estimate?.phase === 'unknown' ? undefined : estimate?.phase;
  const isAboutNow = !stretch && says('now');
  const now = phase ?? (estimate?.status === 'late' ? 'beforePeriod' : undefined);

  const history = (named.length > 0 ? named : covered)
    .map(id => symptomHistory(id, facts, isAboutNow ? now : stretch))
    .find(Boolean);
  if (!history) {
    return named.length > 0 && says('why') && estimate && !counts && TOO_LITTLE_HISTORY;
  }
  return sentences(isAboutNow && whereYouAre(facts), history);
}

/** What the user's own logs add to an article, if anything. */
export function personalRemark(article: Article, question: Question, facts: Facts): string {
  if (question.says('someoneElse')) {
    return '';
  }
  const remark = REMARKS[article.id];
  // "It's a pattern for you" would play down a symptom that needs checking.
  const text = remark ? remark(facts) : !article.verbatim && aboutSymptom(article, question, facts);
  return text || '';
}
