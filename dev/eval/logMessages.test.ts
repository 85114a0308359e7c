import { judgeLogCase } from './logMessages';

const date = '2027-03-10';

it('accepts symptoms in any order', () => {
  const logs = [{ date, symptomIds: ['tired', 'cramps'] }];
  expect(judgeLogCase({ message: 'cramps and tired', logs }).isRight).toBe(true);
});

it('counts an extra field as a miss', () => {
  const logs = [{ date, symptomIds: ['cramps'] }];
  expect(judgeLogCase({ message: 'cramps and stressed', logs }).isRight).toBe(false);
});

it('counts a wrong day as a miss', () => {
  const logs = [{ date, symptomIds: ['cramps'] }];
  expect(judgeLogCase({ message: 'cramps yesterday', logs }).isRight).toBe(false);
});
