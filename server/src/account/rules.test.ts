import { aProfileRequest } from '../../../dev/testing/factories';
import { passesAgeRule } from './rules';

test.each([
  ['2026-12-31T09:59:00Z', false],
  ['2026-12-31T10:00:00Z', true],
])('the year of turning 13 counts once it has begun anywhere: at %s, %p', (now, passes) => {
  expect(passesAgeRule(aProfileRequest({ birthYear: 2014 }), new Date(now))).toBe(passes);
});
