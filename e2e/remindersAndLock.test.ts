import { aPeriod } from '../dev/testing/factories';
import { setUpStage } from './support/setUpStage';
import { eventually } from './support/stage';

const stage = setUpStage();

const scheduledOn = ({ page }) =>
  page.evaluate(() =>
    window.phone.notifications.scheduled.map(({ at }) => window.phone.clock.localTimestamp(at)),
  );

it('keeps both reminders through a restart, and ends them on sign-out', async () => {
  const phone = await stage.signedInPhone({ periods: [aPeriod('2027-03-01')] });
  await phone.tap('Settings');
  await phone.tap('Reminders');
  await phone.tap('Before a period');
  await phone.tap('Daily check-in');
  await phone.tap('Check-in time');
  await phone.tap('Increase: Hour');
  await phone.tap('Increase: Minute');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.restart();
  await phone.tap('Settings');
  await eventually(async () =>
    expect(await scheduledOn(phone)).toEqual(
      expect.arrayContaining(['2027-03-22T21:05:00-04:00', '2027-03-27T18:00:00-04:00']),
    ),
  );

  await phone.tap('Sign out');
  await eventually(async () => expect(await scheduledOn(phone)).toEqual([]));
});

it('keeps a half-written log from a stranger, and gives it back to its owner', async () => {
  const phone = await stage.signedInPhone();
  const note = phone.page.getByLabel('Note', { exact: true });
  await phone.tap('Settings');
  await phone.tap('App lock');
  await phone.tap('Back');
  await phone.tap('Log');
  await phone.type('Note', 'Only for me');

  await phone.setSwitch('unlockFails', true);
  await phone.leaveFor(20);
  await phone.shows("Your phone didn't confirm it's you.");
  expect(await note.isVisible()).toBe(false);

  await phone.setSwitch('unlockFails', false);
  await phone.tap('Unlock');
  await phone.offers('Save');
  expect(await note.inputValue()).toBe('Only for me');
});
