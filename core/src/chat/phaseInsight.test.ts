import { aLog, anOverview, periodsUpTo } from '../../../dev/testing/factories';
import { addDays } from '../days';
import { ESTIMATE_REMINDER } from '../reminder';
import { phaseInsight } from './phaseInsight';

const LAST_START = '2027-03-01';
const periods = periodsUpTo(LAST_START, [28, 28]);

const onDay = (cycleDay, parts = {}) =>
  phaseInsight(anOverview(addDays(LAST_START, cycleDay - 1), { periods, ...parts }));

/** The symptom on these days of both complete cycles. */
const logsOn = (cycleDays, symptomId) =>
  periods
    .slice(0, 2)
    .flatMap(({ startDate }) =>
      cycleDays.map(day => aLog(addDays(startDate, day - 1), { symptomIds: [symptomId] })),
    );

test.each([
  [2, 'Your period'],
  [8, 'Your follicular phase'],
  [15, 'Your ovulatory phase'],
  [20, 'Your luteal phase'],
  [29, 'Your period may start today'],
  [31, 'Later than estimated'],
  [70, 'Your history looks out of date'],
])('day %i of a 28-day cycle is headed "%s"', (cycleDay, title) => {
  expect(onDay(cycleDay).title).toBe(title);
});

test("gives the user's own counts for the phase", () => {
  const { text } = onDay(2, { logs: logsOn([1, 2, 3], 'cramps') });

  expect(text).toContain('You logged cramps on 6 of 10 period days.');
});

test('names what comes before a period only once one is near', () => {
  const logs = logsOn([27], 'headache');

  expect(onDay(24, { logs }).text).toContain(
    'headaches in the five days before each of your last 2 periods',
  );
  expect(onDay(18, { logs }).text).not.toContain('headaches');
});

test('says so when there is too little history for patterns', () => {
  expect(onDay(20, { periods: periods.slice(1) }).text).toContain('too little history');
});

test('says whether a late period is still within the likely range', () => {
  expect(onDay(33).text).toContain('4 days past its estimate, still within your likely range');
  expect(onDay(34).text).toContain('5 days past its estimate, and past your likely range');
});

test('carries the reminder when it speaks of ovulation', () => {
  expect(onDay(15).text).toContain(ESTIMATE_REMINDER);
});

test('does not speak of ovulation when the fertile window is hidden', () => {
  const insight = onDay(15, { profile: { hideFertileWindow: true } });

  expect(JSON.stringify(insight)).not.toMatch(/ovulat/i);
});

test('never says late while estimates are paused', () => {
  const { text } = onDay(40, { profile: { pauseReason: 'pregnancy' } });

  expect(text).toContain('Estimates are paused');
  expect(text).not.toMatch(/\blate/);
});

test('invites a first period when there is none', () => {
  expect(onDay(1, { periods: [] }).text).toContain('Log your first period');
});

test('period symptoms get a lead-in on the day that a period is due', () => {
  expect(onDay(29, { logs: logsOn([1, 2, 3], 'cramps') }).text).toMatch(
    /Once it starts, .* cramps on 6 of 10 period days/,
  );
});

test('someone whose running cycle is left out is not asked for a first period', () => {
  const withBreak = [...periods.slice(0, -1), { ...periods.at(-1), cycleLeftOut: true }];

  expect(onDay(300, { periods: withBreak }).text).toContain('when you log your next period');
});
