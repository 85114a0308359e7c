import { aLog, anOverview, periodsUpTo } from '../../../dev/testing/factories';
import { SYMPTOM_IDS } from '../catalog/symptoms';
import { usualSymptomsNow } from './usualNow';

const periods = periodsUpTo('2026-05-01', [28, 28]);
const logOf = (day, ...symptomIds) => aLog(day, { symptomIds });
const usualOn = (today, logs) => usualSymptomsNow(anOverview(today, { periods, logs }));

const lutealBloating = [logOf('2026-03-28', 'bloating'), logOf('2026-04-25', 'bloating')];

it('suggests nothing to a new user', () => {
  expect(usualSymptomsNow(anOverview('2026-05-20'))).toEqual([]);
});

it('puts this phase’s symptoms before recent ones', () => {
  const logs = [...lutealBloating, logOf('2026-05-19', 'happy')];

  expect(usualOn('2026-05-20', logs)).toEqual(['bloating', 'happy']);
});

it('leaves out another phase’s symptoms', () => {
  expect(usualOn('2026-05-12', lutealBloating)).toEqual([]);
});

it('goes by the luteal phase while a period is late', () => {
  expect(usualOn('2026-06-03', lutealBloating)).toEqual(['bloating']);
});

it('puts the most recent first', () => {
  const logs = [logOf('2026-05-15', 'sad'), logOf('2026-05-19', 'happy')];

  expect(usualOn('2026-05-20', logs)).toEqual(['happy', 'sad']);
});

it('never suggests sex or a test result', () => {
  const logs = [logOf('2026-05-19', 'sex_unprotected', 'pregnancy_test_positive')];

  expect(usualOn('2026-05-20', logs)).toEqual([]);
});

it('suggests six at most', () => {
  expect(usualOn('2026-05-20', [logOf('2026-05-19', ...SYMPTOM_IDS)])).toHaveLength(6);
});
