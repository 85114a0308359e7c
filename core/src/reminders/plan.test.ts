import { anOverview, aPeriod } from '../../../dev/testing/factories';
import { planReminders } from './plan';
import { REMINDERS_OFF } from './settings';

const TODAY = '2027-03-22';
const DUE_ON_29_MARCH = { periods: [aPeriod('2027-03-01')] };

const inZone = offset => (day, hour, minute) =>
  new Date(Date.parse(`${day}T00:00${offset}`) + (hour * 60 + minute) * 60_000);

/** The plan at 10:00 UTC. */
const plan = (settings, user = DUE_ON_29_MARCH, offset = '+00:00') =>
  planReminders({
    settings: { ...REMINDERS_OFF, ...settings },
    estimate: anOverview(TODAY, user).estimate,
    today: TODAY,
    now: new Date(`${TODAY}T10:00Z`),
    instantAt: inZone(offset),
  });

it('plans nothing until a reminder is turned on', () => {
  expect(plan({})).toEqual([]);
});

describe('before a period', () => {
  it('comes the chosen number of days ahead, at the chosen time', () => {
    const settings = { beforePeriod: true, leadDays: 3, beforePeriodTime: { hour: 7, minute: 30 } };
    expect(plan(settings)).toEqual([
      { kind: 'beforePeriod', day: '2027-03-26', at: new Date('2027-03-26T07:30Z') },
    ]);
  });

  it('is left out once its time has passed', () => {
    const settings = { beforePeriod: true, leadDays: 7, beforePeriodTime: { hour: 9, minute: 0 } };
    expect(plan(settings)).toEqual([]);
  });

  it.each([
    ['with no periods', { periods: [] }],
    ['while the period is late', { periods: [aPeriod('2027-02-18')] }],
    ['while estimates are paused', { ...DUE_ON_29_MARCH, profile: { pauseReason: 'pregnancy' } }],
  ])('is left out %s', (_when, user) => {
    expect(plan({ beforePeriod: true }, user)).toEqual([]);
  });
});

describe('daily', () => {
  it('starts today when its time is still to come', () => {
    const [first] = plan({ daily: true, dailyTime: { hour: 10, minute: 5 } });
    expect(first.at).toEqual(new Date('2027-03-22T10:05Z'));
  });

  it('starts tomorrow when its time has passed', () => {
    const [first] = plan({ daily: true, dailyTime: { hour: 9, minute: 55 } });
    expect(first.day).toBe('2027-03-23');
  });

  it("goes by the phone's time zone", () => {
    const [first] = plan({ daily: true, dailyTime: { hour: 20, minute: 0 } }, {}, '-04:00');
    expect(first.at).toEqual(new Date('2027-03-23T00:00Z'));
  });

  it('goes on while estimates are paused', () => {
    expect(plan({ daily: true }, { profile: { pauseReason: 'afterBirth' } })).not.toEqual([]);
  });

  it('reaches 60 days ahead', () => {
    expect(plan({ daily: true }).at(-1).day).toBe('2027-05-21');
  });
});

it('stays within the 64 notifications that iOS keeps', () => {
  expect(plan({ beforePeriod: true, daily: true }).length).toBeLessThanOrEqual(64);
});
