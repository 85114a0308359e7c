import { screen, waitFor } from '@testing-library/react-native';
import { daysFromTo, LIMITS } from '@tidewren/core';
import { aLog, aMessage, aPeriod, aProfile } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { flowOn, workoutOn } from '../../../dev/testing/healthSamples';
import { aPhone, launchSignedIn } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testing/today';

const TWO_DAYS = 'Date,Flow,Notes\n2027-03-01,heavy,Stayed home\n2027-03-02,light,';

const ownExport = parts =>
  JSON.stringify({ schemaVersion: 1, profiles: [], periods: [], logs: [], messages: [], ...parts });

const WITH_HEALTH = ownExport({
  periods: [aPeriod('2027-03-01', { source: 'health' })],
  logs: [aLog('2027-03-20', { note: 'Mine' })],
  healthSamples: [flowOn('2027-03-01'), workoutOn(TODAY, 'Rowing', 20)],
});

async function pick(phone, text, size = text.length) {
  phone.files.toPick = { name: 'history', size, readText: async () => text };
  await tap('Settings');
  await tap('Import your history');
  await tap('Choose a file');
  return phone;
}

async function importText(text, seed) {
  const phone = await pick(await launchSignedIn(seed), text);
  await tap('Add to my history');
  await screen.findByText('Your history is here');
  await tap('Go to Today');
  return phone;
}

it('shows what was found before saving anything', async () => {
  const phone = await pick(await launchSignedIn(), TWO_DAYS);
  expect(await screen.findByText('2 new')).toBeOnTheScreen();
  expect(phone.onServer()).toMatchObject({ periods: [], logs: [] });
});

it('says what is skipped, why and where', async () => {
  await pick(await launchSignedIn(), `${TWO_DAYS}\n2027-02-30,light,`);
  expect(await screen.findByText('Not a real date')).toBeOnTheScreen();
  expect(screen.getByText('2027-02-30 (row 4)')).toBeOnTheScreen();
});

it('keeps what the user logged here', async () => {
  const phone = await importText(TWO_DAYS, { logs: [aLog('2027-03-01', { flow: 'light' })] });
  await waitFor(() =>
    expect(phone.onServer().logs[0]).toMatchObject({ flow: 'light', note: 'Stayed home' }),
  );
});

it.each([TWO_DAYS, WITH_HEALTH])('finds nothing new in a file the second time (%#)', async text => {
  await pick(await importText(text), text);
  expect(await screen.findByText('There is nothing new to add from this file.')).toBeOnTheScreen();
});

it('asks about dates that can be read two ways', async () => {
  const phone = await pick(await launchSignedIn(), 'Date,Flow\n03/02/2027,heavy');
  await tap('The month comes first');
  await tap('Add to my history');
  await waitFor(() => expect(phone.onServer().logs).toMatchObject([{ date: '2027-03-02' }]));
});

it('names JSON of an unknown shape as the cause', async () => {
  await pick(await launchSignedIn(), '{"recipes": []}');
  expect(await screen.findByText(/unknown shape/)).toBeOnTheScreen();
});

it('refuses a file over the limit by its size alone', async () => {
  await pick(await launchSignedIn(), TWO_DAYS, LIMITS.importBytes + 1);
  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

it('uploads ten years in batches', async () => {
  const days = daysFromTo('2017-01-01', '2026-12-31');
  const phone = await importText(['Date,Notes', ...days.map(day => `${day},Fine`)].join('\n'));
  await waitFor(() => expect(phone.onServer().logs).toHaveLength(days.length));
  expect(phone.server.requests.filter(({ path }) => path === '/batch')).toHaveLength(19);
});

it("takes an export's cycle settings into a new account", async () => {
  await importText(ownExport({ profiles: [aProfile({ pauseReason: 'afterBirth' })] }));
  expect(screen.getByText('Estimates are paused')).toBeOnTheScreen();
});

it('restores a message under a new id, since a cleared chat keeps its ids deleted', async () => {
  const message = aMessage('Hello');
  const phone = await importText(ownExport({ messages: [message] }));
  await waitFor(() => expect(phone.onServer().messages).toMatchObject([{ text: 'Hello' }]));
  expect(phone.onServer().messages[0].id).not.toBe(message.id);
});

it('restores Health samples and periods on the phone', async () => {
  await importText(WITH_HEALTH);
  expect(screen.getByLabelText('Cycle day 22')).toBeOnTheScreen();
  expect(screen.getByText('Rowing 20 min')).toBeOnTheScreen();
});

it('sends no restored Health sample or period in any request', async () => {
  const phone = await importText(WITH_HEALTH);
  await waitFor(() => expect(phone.onServer().logs).toHaveLength(1));
  expect(JSON.stringify(phone.server.requests)).not.toMatch(/health|Rowing|2027-03-01/i);
});

it('keeps restored Health periods when a Health store without them is connected', async () => {
  const phone = await importText(WITH_HEALTH);
  phone.health.samples = [flowOn('2027-01-30')];
  for (const label of ['Settings', 'Apple Health', 'Period flow', 'Back', 'Back', 'Calendar']) {
    await tap(label);
  }
  expect(screen.getAllByText('From Apple Health')).toHaveLength(2);
});

it("waits until the account's history has reached the phone", async () => {
  const phone = aPhone();
  phone.network.setOnline(false);
  await pick(await launchSignedIn({}, phone), TWO_DAYS);
  expect(screen.getByLabelText('Choose a file')).toBeDisabled();
});
