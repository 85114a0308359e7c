import { anEmail } from '../../dev/testing/factories';
import { askForLink, giveAgeAndRegion } from '../support/signUp';
import { taps, type Scenes } from './scene';

export const gettingInScenes: Scenes = {
  'start-welcome': { user: 'signedOut' },
  'start-wrong-code': {
    user: 'signedOut',
    async steps(phone) {
      await askForLink(phone, anEmail());
      await phone.type('Sign-in code', 'ABCD2345');
      await phone.tap('Sign in');
      await phone.shows('That code does not match');
    },
  },
  'start-foreign-link': {
    user: 'signedOut',
    steps: phone => phone.openLink('tidewren://sign-in#email=sam%40example.com&code=ABCD2345'),
  },
  'start-age-region': { user: 'signingUp', steps: taps('Continue') },
  'start-countries': { user: 'signingUp', steps: taps('Choose your country') },
  'start-too-young': {
    user: 'signingUp',
    steps: phone => giveAgeAndRegion(phone, 2013, 'Germany'),
  },
  'start-last-period': {
    user: 'signingUp',
    async steps(phone) {
      await giveAgeAndRegion(phone, 2001, 'Canada');
      await phone.tap(/ 9 March/);
    },
  },
  'start-cycle-length': {
    user: 'signingUp',
    async steps(phone) {
      await giveAgeAndRegion(phone, 2001, 'Canada');
      await phone.tap('Continue');
    },
  },
};
