import { aPeriod } from '../../dev/testing/factories';
import type { Phone } from '../support/phone';
import { taps, type Scenes } from './scene';

const SPREADSHEET = `Start;End;Temperature
2027-01-04;2027-01-08;36,6
2027-02-01;2027-02-05;36,5
2027-02-30;;
2027-03-01;2027-03-05;`;

const picking = (content: string, outcome: string) => async (phone: Phone) => {
  await taps('Settings', 'Import your history')(phone);
  await phone.pickFile('Choose a file', 'periods.csv', content);
  await phone.shows(outcome);
};

export const importScenes: Scenes = {
  'import-refused': { user: {}, steps: picking('PK\x03\x04', 'This is a zip file') },
  'import-day-order': { user: {}, steps: picking('Start\n03/02/2027', 'Which comes first?') },
  'import-preview': {
    user: { periods: [aPeriod('2027-03-01')] },
    steps: picking(SPREADSHEET, 'What will be skipped'),
  },
  'import-done': {
    user: {},
    async steps(phone) {
      await picking(SPREADSHEET, 'What will be skipped')(phone);
      await phone.tap('Add to my history');
      await phone.shows('Your history is here');
    },
  },
};
