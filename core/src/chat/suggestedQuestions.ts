import { symptomNoun } from '../catalog/symptomNouns';
import type { SymptomId } from '../catalog/symptoms';
import type { Phase } from '../cycle/phase';
import { typicalBeforePeriod, typicalIn } from '../patterns/typical';
import type { PauseReason } from '../records/profile';
import { hasHistory, type CycleFacts } from './patternSentences';

const QUESTION_COUNT = 5;
const PERSONAL_QUESTION_COUNT = 2;

// prettier-ignore
const WELCOME_SYMPTOMS = new Set<SymptomId>([
  'happy', 'calm', 'confident', 'energetic', 'focused', 'clear_skin', 'slept_well',
]);

/** Logged like any symptom, but nobody needs help with it. */
export const isWelcome = (id: SymptomId): boolean => WELCOME_SYMPTOMS.has(id);

/** These need no remedy, touch on fertility, or are too private to put on a chip unasked. */
// prettier-ignore
const NEVER_SUGGESTED = new Set<SymptomId>([
  'pain_relief', 'ovulation_pain', 'high_libido', 'low_libido', 'vaginal_itching', 'discharge_dry',
  'discharge_sticky', 'discharge_creamy', 'discharge_watery', 'discharge_egg_white',
  'discharge_unusual',
]);

const EXPECT = 'What should I expect this week?';
const NEXT_PERIOD = 'When is my next period?';
const LATELY = 'How have I been lately?';
const NORMAL = 'Is my cycle normal?';
const FOOD = 'What should I eat?';
const WORKOUT = 'What workout suits today?';
const SLEEP = 'How can I sleep better?';

const BY_PHASE: Record<Phase, string[]> = {
  menstrual: [EXPECT, 'What helps with cramps?', 'When will my period end?', FOOD, WORKOUT],
  follicular: [EXPECT, NEXT_PERIOD, WORKOUT, NORMAL, LATELY],
  ovulatory: [EXPECT, NEXT_PERIOD, LATELY, WORKOUT, NORMAL],
  luteal: [EXPECT, NEXT_PERIOD, LATELY, FOOD, 'What is PMS?'],
  unknown: ['Why is my period late?', 'Can stress delay a period?', NORMAL, LATELY, SLEEP],
};

const WHILE_PAUSED: Record<PauseReason, string[]> = {
  pregnancy: [LATELY, 'What did I log yesterday?', 'What helps with heartburn?', SLEEP],
  afterBirth: [LATELY, 'When do periods return after birth?', 'What helps with tiredness?', SLEEP],
  hormonalContraception: [LATELY, 'Did I log my pill today?', WORKOUT, FOOD, SLEEP],
};

const WHILE_CYCLE_IS_LEFT_OUT = [LATELY, 'What are my patterns?', WORKOUT, FOOD, SLEEP];

const BEFORE_ANY_PERIOD = [
  'What can you do?',
  'How long is a usual cycle?',
  'What helps with cramps?',
  'What is PMS?',
  'Pads, tampons or a cup?',
];

/** Questions for Chat's chips that fit the phase and what the user typically logs in it. */
export function suggestedQuestions(facts: CycleFacts): string[] {
  const { estimate, counts, pauseReason } = facts;
  if (pauseReason) {
    return WHILE_PAUSED[pauseReason];
  }
  if (!estimate) {
    return hasHistory(facts) ? WHILE_CYCLE_IS_LEFT_OUT : BEFORE_ANY_PERIOD;
  }
  const phase = estimate.phase === 'unknown' ? 'luteal' : estimate.phase;
  const typical = counts
    ? [...typicalIn(phase, counts), ...(phase === 'luteal' ? typicalBeforePeriod(counts) : [])]
    : [];
  const personal = [...new Set(typical)]
    .filter(({ id }) => !isWelcome(id) && !NEVER_SUGGESTED.has(id))
    .slice(0, PERSONAL_QUESTION_COUNT)
    .map(({ id }) => `What helps with ${symptomNoun(id)}?`);

  const general = BY_PHASE[estimate.phase];
  return [...new Set([...general.slice(0, 1), ...personal, ...general])].slice(0, QUESTION_COUNT);
}
