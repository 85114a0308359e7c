import type { SymptomId } from '@tidewren/core';
import { BODY_WORDINGS, DISCHARGE_WORDINGS, EVENT_WORDINGS } from './body';
import { CRAVING_WORDINGS, DIGESTION_WORDINGS } from './digestion';
import {
  CONTRACEPTION_WORDINGS,
  EXERCISE_WORDINGS,
  MEAL_WORDING,
  STRESS_WORDING,
  TRAVEL_WORDING,
} from './lifestyle';
import { LOOKALIKES } from './lookalikes';
import { ENERGY_WORDINGS, MOOD_WORDINGS } from './mood';
import { PAIN_WORDINGS } from './pain';
import { FLOW_WORDINGS, PERIOD_WORDINGS } from './period';
import { SKIN_WORDINGS, SLEEP_WORDINGS } from './skinAndSleep';
import type { Meaning, Wording } from './wording';

/** `Object.entries` that keeps the type of the keys. */
export const entriesOf = <Key extends string, Value>(record: Record<Key, Value>) =>
  Object.entries(record) as [Key, Value][];

export const SYMPTOM_WORDINGS: Record<SymptomId, Wording> = {
  ...PAIN_WORDINGS,
  ...MOOD_WORDINGS,
  ...ENERGY_WORDINGS,
  ...DIGESTION_WORDINGS,
  ...CRAVING_WORDINGS,
  ...SKIN_WORDINGS,
  ...SLEEP_WORDINGS,
  ...DISCHARGE_WORDINGS,
  ...BODY_WORDINGS,
  ...EVENT_WORDINGS,
};

/** A symptom is left out on a day that has one of these, which says the same more exactly. */
export const MORE_EXACT: Partial<Record<SymptomId, SymptomId[]>> = {
  headache: ['migraine'],
  pelvic_pain: ['ovulation_pain'],
  sex_protected: ['sex_unprotected'],
  discharge_watery: ['discharge_egg_white'],
};

const ofKind = <Kind extends string, Id extends string>(
  kind: Kind,
  wordings: Record<Id, Wording>,
) => entriesOf(wordings).map(([id, wording]) => ({ meaning: { kind, id }, wording }));

export const VOCABULARY: { meaning: Meaning; wording: Wording }[] = [
  ...ofKind('symptom', SYMPTOM_WORDINGS),
  ...ofKind('period', PERIOD_WORDINGS),
  ...ofKind('flow', FLOW_WORDINGS),
  ...ofKind('exercise', EXERCISE_WORDINGS),
  ...ofKind('contraception', CONTRACEPTION_WORDINGS),
  { meaning: { kind: 'meal' }, wording: MEAL_WORDING },
  { meaning: { kind: 'travel' }, wording: TRAVEL_WORDING },
  { meaning: { kind: 'stress' }, wording: STRESS_WORDING },
  { meaning: { kind: 'nothing' }, wording: LOOKALIKES },
];
