import { historyOf, taps, type Scenes } from './scene';

export const logScenes: Scenes = {
  'log-symptoms': { user: historyOf(8), steps: taps('Log', 'Spotting', 'Bloating', 'Tired') },
  'log-lifestyle': { user: {}, steps: taps('Log', 'Pill', 'Strength', 'Some', 'Travel') },
  'log-search': {
    user: {},
    async steps(phone) {
      await phone.tap('Log');
      await phone.type('Search symptoms', 'crav');
    },
  },
  'log-future-day': { user: {}, steps: taps('Log', 'Next day') },
  'log-discard': { user: {}, steps: taps('Log', 'Cramps', 'Close') },
  'log-flow-offer': { user: {}, steps: taps('Log', 'Heavy', 'Save') },
};
