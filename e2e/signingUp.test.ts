import { anEmail } from '../dev/testing/factories';
import { setUpStage } from './support/setUpStage';
import { askForLink, giveAgeAndRegion } from './support/signUp';
import { eventually } from './support/stage';

const stage = setUpStage();
const BORN_14_YEARS_AGO = 2013;

async function signInAsNewUser() {
  const email = anEmail();
  const phone = await stage.newPhone();
  await askForLink(phone, email);
  await phone.openLink(stage.server.mail.lastTo(email).link);
  return { ...phone, email };
}

it('turns away a 14-year-old in Germany, and keeps nothing', async () => {
  const phone = await signInAsNewUser();
  await giveAgeAndRegion(phone, BORN_14_YEARS_AGO, 'Germany');

  expect(await phone.shows('Tidewren is for ages 16 and up')).toBe(true);
  const withAddress = stage.server.database.selectFrom('users').where('email', '=', phone.email);
  await eventually(async () => expect(await withAddress.selectAll().execute()).toEqual([]));
});

it('lets a 14-year-old in the United States reach Onboarding', async () => {
  const phone = await signInAsNewUser();
  await giveAgeAndRegion(phone, BORN_14_YEARS_AGO, 'United States');

  expect(await phone.shows('When did your last period start?')).toBe(true);
});

it('saves the default lengths when Onboarding is skipped', async () => {
  const phone = await signInAsNewUser();
  await giveAgeAndRegion(phone, 2000, 'Canada');
  await phone.tap('Skip');

  expect(await phone.shows('Log your first period to start estimates.')).toBe(true);
  const { profiles } = await stage.stored(phone.email);
  expect(profiles).toMatchObject([{ defaultCycleLength: 28, defaultPeriodLength: 5 }]);
});

it('estimates 28 days, not 33, from the start given in Onboarding', async () => {
  const phone = await signInAsNewUser();
  await giveAgeAndRegion(phone, 2000, 'Canada');
  await phone.tap(/ 9 March/);
  await phone.tap('Continue');
  await phone.tap('Continue');
  await phone.tap('Start tracking');

  expect(await phone.shows('Tue 6 Apr')).toBe(true);
});

it('signs in with the typed code', async () => {
  const email = anEmail();
  const phone = await stage.newPhone();
  await askForLink(phone, email);
  await phone.type('Sign-in code', stage.server.mail.lastTo(email).code.toLowerCase());
  await phone.tap('Sign in');

  expect(await phone.shows('Year of birth')).toBe(true);
});
