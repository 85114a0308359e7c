import { json } from 'node:stream/consumers';
import { aMessage, periodsUpTo } from '../dev/testing/factories';
import { historyOf } from './scenes/scene';
import { setUpStage } from './support/setUpStage';
import { askForLink, giveAgeAndRegion } from './support/signUp';
import { eventually } from './support/stage';

const stage = setUpStage();

it('exports every record as JSON, even offline', async () => {
  const { periods, logs } = historyOf(3);
  const seed = { periods, logs, messages: [aMessage('What helps cramps?')] };
  const phone = await stage.signedInPhone(seed, { switches: 'offline' });
  await phone.tap('Settings');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export your data');
  const file = await json(await (await download).createReadStream());

  expect(file.schemaVersion).toBe(1);
  expect(file.profiles).toHaveLength(1);
  expect(file.periods).toHaveLength(periods.length);
  expect(file.logs).toHaveLength(logs.length);
  expect(file.messages).toHaveLength(1);
});

it('starts afresh when a deleted account signs in again', async () => {
  const phone = await stage.signedInPhone(historyOf(3));
  await phone.tap('Settings');
  await phone.tap('Delete everything');
  await phone.tap('Delete account');
  await phone.shows('Your account and all its data have been deleted.');

  await askForLink(phone, phone.email);
  await phone.openLink(stage.server.mail.lastTo(phone.email).link);
  await giveAgeAndRegion(phone, 2000, 'Canada');
  await phone.shows('When did your last period start?');
  await phone.tap('Skip');

  expect(await phone.shows('Log your first period to start estimates.')).toBe(true);
  expect(await stage.stored(phone.email)).toMatchObject({ periods: [], logs: [] });
});

it('brings a pause, a hidden fertile window and a left-out cycle to a second phone', async () => {
  const first = await stage.signedInPhone({ periods: periodsUpTo('2027-03-10', [28, 28, 40]) });
  await first.tap('Calendar');
  await first.tap(/40-day cycle/);
  await first.tap('Leave this cycle out of estimates');
  await first.tap('Save');
  await first.tap('Today');
  await first.tap('Settings');
  await first.tap('Hide the fertile window');
  await first.tap('Pause estimates');
  await first.tap('Pregnancy');
  await first.tap('Pause');
  await eventually(async () =>
    expect((await stage.stored(first.email)).profiles).toMatchObject([
      { pauseReason: 'pregnancy' },
    ]),
  );

  const second = await stage.phoneOf(first.email);
  expect(await second.shows('Estimates are paused')).toBe(true);

  await second.tap('Resume estimates');
  const estimates = await second.control(/^Next period/).getAttribute('aria-label');
  expect(estimates).toContain('Wed 7 Apr');
  expect(estimates).not.toContain('Fertile');
});
