import { addDays, daysBetween, daysFromTo, hasEntries, phaseOn, phaseSpans } from '@tidewren/core';
import type { CyclePhase, DailyLog, Day, Flow, Period, SymptomId } from '@tidewren/core';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { aLog, periodsUpTo } from '../testing/factories';

/** The chance, in percent, that a symptom is logged on a day. */
type Chances = Partial<Record<SymptomId, number>>;

export interface Habits {
  cycleLengths: number[];
  daysSinceLastStart: number;
  symptoms: Record<CyclePhase | 'beforePeriod', Chances>;
  /** The chance, in percent, that a day gets a log. */
  diligence: number;
  stressChance: number;
}

const STEADY_SYMPTOMS: Habits['symptoms'] = {
  menstrual: { cramps: 88, tired: 66, back_pain: 35, bloating: 40, pain_relief: 25, headache: 15 },
  follicular: { energetic: 60, happy: 35, focused: 25, slept_well: 20, tired: 10 },
  ovulatory: { energetic: 68, discharge_egg_white: 65, confident: 35, ovulation_pain: 20 },
  luteal: { bloating: 58, tired: 52, acne: 22, tender_breasts: 20, craving_sweet: 22 },
  beforePeriod: { bloating: 80, tired: 62, tender_breasts: 72, craving_sweet: 60, headache: 45 },
};

const FLOW_BY_DAY: Flow[] = ['medium', 'heavy', 'medium', 'light', 'light', 'light'];
const WORKOUTS = ['Walk', 'Walk', 'Run', 'Yoga', 'Strength'];
const MEALS = ['Porridge', 'Lentil soup', 'Pasta', 'Salmon and rice', 'Vegetable curry'];

/** A believable history up to yesterday. The same habits and seed give the same entries. */
export function sampleHistory(
  today: Day,
  habits: Habits,
  seed = 1,
): { periods: Period[]; logs: DailyLog[] } {
  const generator = xoroshiro128plus(seed);
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  const happens = (percent: number) => between(1, 100) <= percent;
  const sometimesOneOf = (percent: number, items: string[]) => {
    const index = between(0, items.length - 1);
    return happens(percent) ? items.slice(index, index + 1) : [];
  };

  const logFor = (date: Day, chances: Chances, flow: Flow | null) =>
    aLog(date, {
      flow,
      symptomIds: (Object.keys(chances) as SymptomId[]).filter(id => happens(chances[id] ?? 0)),
      exercise: sometimesOneOf(30, WORKOUTS).map(type => ({ type, minutes: between(2, 5) * 10 })),
      meals: sometimesOneOf(15, MEALS),
      stress: happens(habits.stressChance) ? between(1, 3) : null,
      travel: happens(habits.stressChance / 4),
    });

  const starts = periodsUpTo(addDays(today, -habits.daysSinceLastStart), habits.cycleLengths);
  const periods: Period[] = [];
  const logs: DailyLog[] = [];
  starts.forEach((period, index) => {
    const start = period.startDate;
    const length = habits.cycleLengths[index] ?? Math.max(28, habits.daysSinceLastStart);
    const periodLength = between(4, 6);
    const endDate = addDays(start, periodLength - 1);
    periods.push({ ...period, endDate: endDate < today ? endDate : null });

    const spans = phaseSpans({ start, length, periodLength });
    for (const day of daysFromTo(start, addDays(start, length - 1))) {
      const offset = daysBetween(start, day);
      const stretch = length - offset <= 4 ? 'beforePeriod' : (phaseOn(day, spans) ?? 'luteal');
      const flow = stretch === 'menstrual' ? (FLOW_BY_DAY[offset] ?? null) : null;
      if (day < today && happens(habits.diligence)) {
        logs.push(logFor(day, habits.symptoms[stretch], flow));
      }
    }
  });
  return { periods, logs: logs.filter(hasEntries) };
}

const STEADY_LENGTHS = [28, 29, 27, 29, 26, 30, 29, 28];

/** Regular cycles, as many as asked for, with today as day 22. */
export const steadyHabits = (cycleCount: number): Habits => ({
  cycleLengths: Array.from({ length: cycleCount }, (_, index) => STEADY_LENGTHS[index % 8] ?? 28),
  daysSinceLastStart: 21,
  symptoms: STEADY_SYMPTOMS,
  diligence: 92,
  stressChance: 15,
});
