import { sampleHistory, steadyHabits } from '../../../dev/logins/sampleHistory';
import { anOverview } from '../../../dev/testing/factories';
import { suggestedQuestions } from './suggestedQuestions';

const TODAY = '2027-03-22';

function onDay(cycleDay, profile = {}) {
  const habits = { ...steadyHabits(6), daysSinceLastStart: cycleDay - 1 };
  return suggestedQuestions(anOverview(TODAY, { ...sampleHistory(TODAY, habits), profile }));
}

test.each([2, 8, 15, 22, 35])('offers five different questions on day %i', cycleDay => {
  expect(new Set(onDay(cycleDay)).size).toBe(5);
});

test('asks about what the user typically logs in this phase', () => {
  expect(onDay(22)).toContain('What helps with bloating?');
});

test('offers no help with good days or with signs of fertility', () => {
  expect(onDay(15).join()).not.toMatch(/energy|discharge|ovulat|fertil/i);
});

test('asks about lateness when the period is late', () => {
  expect(onDay(35)).toContain('Why is my period late?');
});

test('asks for no prediction while estimates are paused', () => {
  expect(onDay(35, { pauseReason: 'pregnancy' }).join()).not.toMatch(/period|expect/);
});
