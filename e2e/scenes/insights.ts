import { aLog, periodsUpTo } from '../../dev/testing/factories';
import { TODAY } from '../../dev/testing/today';
import { historyOf, taps, type Scenes } from './scene';

const SUMMARY = 'Summary for a doctor or nurse';

const steady = historyOf(8);

/** One cycle is left out, one lasts 200 days, and one period was never ended. */
function unevenHistory() {
  const { periods, logs } = historyOf(0, { cycleLengths: [27, 41, 29, 200, 26, 31] });
  const note = 'Cramps woke me at 3.\nA hot water bottle helped.';
  return {
    periods: periods.map((period, index) => ({
      ...period,
      cycleLeftOut: index === 1,
      endDate: index === 4 ? null : period.endDate,
    })),
    logs: [...logs, aLog(TODAY, { flow: 'spotting', note })],
  };
}

export const insightsScenes: Scenes = {
  'insights-steady': { user: steady, steps: taps('Insights') },
  'insights-counts': { user: steady, steps: taps('Insights', /^Bloating, Luteal/) },
  'insights-one-cycle': { user: historyOf(1), steps: taps('Insights') },
  'insights-uneven': { user: unevenHistory(), steps: taps('Insights') },
  'insights-only-outliers': {
    user: { periods: periodsUpTo('2027-03-01', [72, 95, 64]) },
    steps: taps('Insights'),
  },
  'insights-paused-no-symptoms': {
    user: {
      periods: periodsUpTo('2027-03-01', [28, 30]),
      profile: { pauseReason: 'hormonalContraception' },
    },
    steps: taps('Insights'),
  },
  'summary-with-notes': {
    user: unevenHistory(),
    steps: taps('Insights', SUMMARY, 'Include my notes'),
  },
  'summary-no-periods': { user: {}, steps: taps('Insights', SUMMARY) },
};
