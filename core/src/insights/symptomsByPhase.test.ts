import { SYMPTOM_IDS } from '../catalog/symptoms';
import { byPhase } from '../cycle/phase';
import { topSymptomsByPhase } from './symptomsByPhase';

const countsOf = (ids, days, phaseDays) => ({
  phaseDays: byPhase(() => phaseDays),
  symptoms: ids.map(id => ({ id, days: byPhase(() => days) })),
});

const shareOf = (days, phaseDays) =>
  topSymptomsByPhase(countsOf(['cramps'], days, phaseDays))[0].shares.luteal;

it('keeps the eight most logged symptoms', () => {
  const symptoms = topSymptomsByPhase(countsOf(SYMPTOM_IDS, 1, 10));
  expect(symptoms.map(symptom => symptom.id)).toEqual(SYMPTOM_IDS.slice(0, 8));
});

it('calls exactly 40% typical', () => {
  expect(shareOf(4, 10)).toMatchObject({ percent: 40, isTypical: true });
});

it('never rounds up to 40%', () => {
  expect(shareOf(27, 68)).toMatchObject({ percent: 39, isTypical: false });
});

it('never rounds a logged day down to 0%', () => {
  expect(shareOf(1, 240).percent).toBe(1);
});

it('rounds other shares to the nearest percent', () => {
  expect(shareOf(2, 3).percent).toBe(67);
});

it('finds nothing typical in a phase with no days', () => {
  expect(shareOf(0, 0)).toMatchObject({ percent: 0, isTypical: false });
});
