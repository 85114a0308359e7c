import { historyOf, taps, type Scenes } from './scene';

const CONNECT = ['Settings', 'Apple Health', 'Connect Apple Health'];

export const healthScenes: Scenes = {
  'health-connected': { user: {}, steps: taps(...CONNECT) },
  'health-denied': {
    user: {},
    async steps(phone) {
      await phone.setSwitch('healthDenied', true);
      await taps(...CONNECT)(phone);
    },
  },
  'health-averages': {
    user: historyOf(6),
    async steps(phone) {
      await taps('Insights', 'Set up Apple Health', 'Connect Apple Health', 'Back')(phone);
      await phone.text('Daily average').scrollIntoViewIfNeeded();
    },
  },
};
