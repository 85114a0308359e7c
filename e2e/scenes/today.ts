import { ESTIMATE_REMINDER } from '@tidewren/core';
import { aLog, aPeriod } from '../../dev/testing/factories';
import { TODAY } from '../../dev/testing/today';
import { historyOf, taps, type Scenes } from './scene';

const steady = historyOf(8);
const loggedToday = aLog(TODAY, {
  symptomIds: ['bloating', 'tired'],
  exercise: [{ type: 'Walk', minutes: 30 }],
});

const afterAYear = {
  periods: [aPeriod('2026-03-01')],
  profile: { pauseReason: 'afterBirth' as const },
};

export const todayScenes: Scenes = {
  'today-luteal': { user: { ...steady, logs: [...steady.logs, loggedToday] } },
  'today-no-periods': { user: {} },
  'today-just-started': { user: {}, steps: taps('Period started') },
  'today-on-period': { user: historyOf(1, { daysSinceLastStart: 2 }) },
  'today-fertile': { user: historyOf(6, { daysSinceLastStart: 13 }) },
  'today-expected': { user: historyOf(6, { daysSinceLastStart: 28 }) },
  'today-late': { user: historyOf(2, { daysSinceLastStart: 33 }) },
  'today-out-of-date': { user: historyOf(2, { daysSinceLastStart: 140 }) },
  'today-auto-closed': { user: { periods: [aPeriod('2027-03-11', { endDate: null })] } },
  'today-missed-period': {
    user: historyOf(0, { cycleLengths: [28, 28, 29, 56], daysSinceLastStart: 7 }),
  },
  'today-paused': { user: { ...steady, profile: { pauseReason: 'hormonalContraception' } } },
  'today-resuming': { user: afterAYear, steps: taps('Resume estimates') },
  'today-after-break': { user: afterAYear, steps: taps('Resume estimates', 'Leave it out') },
  'today-how-estimated': { user: steady, steps: taps(/^Next period/) },
  'today-why-reminder': { user: {}, steps: taps(ESTIMATE_REMINDER) },
};
