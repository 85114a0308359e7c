import { readFile } from 'node:fs/promises';
import { omit } from 'es-toolkit/object';
import { aMessage } from '../dev/testing/factories';
import { historyOf, taps } from './scenes/scene';
import { setUpStage } from './support/setUpStage';
import { giveAgeAndRegion } from './support/signUp';
import { eventually } from './support/stage';

const stage = setUpStage();

const withoutId = record => omit(record, ['id']);

it('shows "Not allowed" and carries on when Apple Health is denied', async () => {
  const phone = await stage.signedInPhone({}, { switches: 'healthDenied' });
  await taps('Settings', 'Apple Health', 'Sleep')(phone);
  await phone.shows('Not allowed');

  expect(await phone.page.getByRole('switch').filter({ hasText: 'Not allowed' }).count()).toBe(4);
  await taps('Back', 'Back')(phone);
  expect(await phone.offers('Period started')).toBe(true);
});

it('gives back the same history after export, deletion, sign-up and import', async () => {
  const before = await stage.signedInPhone({
    ...historyOf(8),
    messages: [aMessage('Hello')],
    profile: { defaultCycleLength: 31, hideFertileWindow: true },
  });
  const { periods, logs, messages } = await stage.stored(before.email);
  await before.tap('Settings');
  const [download] = await Promise.all([
    before.page.waitForEvent('download'),
    before.tap('Export your data'),
  ]);
  const exported = await readFile(await download.path(), 'utf8');
  await taps('Delete everything', 'Delete account')(before);
  await before.shows('Your account and all its data have been deleted.');

  const after = await stage.phoneOf(before.email);
  await giveAgeAndRegion(after, 1998, 'Canada');
  await after.tap('Import your history');
  await after.pickFile('Choose a file', 'tidewren.json', exported);
  await after.tap('Add to my history');

  const profiles = [{ defaultCycleLength: 31, hideFertileWindow: true }];
  await eventually(async () =>
    expect(await stage.stored(after.email)).toMatchObject({
      profiles,
      logs,
      periods: periods.map(withoutId),
      messages: messages.map(withoutId),
    }),
  );
});
