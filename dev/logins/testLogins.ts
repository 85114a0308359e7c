import { steadyHabits, type Habits } from './sampleHistory';

export interface TestLogin {
  email: string;
  title: string;
  description: string;
  /** Missing for a login that has not signed up yet. */
  person?: { age: number; region: string; habits: Habits };
}

const IRREGULAR_HABITS: Habits = {
  cycleLengths: [25, 35, 28, 40, 26, 31],
  daysSinceLastStart: 37,
  diligence: 85,
  stressChance: 45,
  symptoms: {
    menstrual: { cramps: 75, nausea: 60, headache: 30, sad: 25 },
    follicular: { calm: 30, acne: 20, tired: 15 },
    ovulatory: { happy: 40, discharge_watery: 30 },
    luteal: { acne: 62, anxious: 35, insomnia: 25, tired: 12 },
    beforePeriod: { acne: 70, irritable: 70, sad: 55, insomnia: 60, craving_salty: 40 },
  },
};

export const TEST_LOGINS = {
  new: {
    email: 'new@tidewren.test',
    title: 'New user',
    description: 'Starts at Age & Region',
  },
  steady: {
    email: 'steady@tidewren.test',
    title: 'Eight months of history',
    description: 'Regular cycles, day 22',
    person: { age: 29, region: 'GB', habits: steadyHabits(8) },
  },
  irregular: {
    email: 'irregular@tidewren.test',
    title: 'Irregular and late',
    description: 'A teenager, six days late',
    person: { age: 16, region: 'US', habits: IRREGULAR_HABITS },
  },
  decade: {
    email: 'decade@tidewren.test',
    title: 'Ten years of history',
    description: '130 cycles',
    person: { age: 44, region: 'AU', habits: steadyHabits(130) },
  },
} satisfies Record<string, TestLogin>;
