import { screen, waitFor } from '@testing-library/react-native';
import { sampleHealth } from '../../../dev/logins/sampleHealth';
import { SYSTEM_SETTINGS_URL } from '../../../dev/standIns/links';
import { say } from '../../../dev/testing/chatScreen';
import { periodsUpTo } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { flowOn, stepsOn, workoutOn } from '../../../dev/testing/healthSamples';
import { aPhone, launchSignedIn } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testing/today';

const NO_PERIODS = 'Log your first period to start estimates.';
const MARCH_FLOW = [flowOn('2027-03-01'), flowOn('2027-03-02')];
const AN_HOUR_LATER = `${TODAY}T11:00`;

async function connect(samples, seed, phone = aPhone()) {
  phone.health.samples = samples;
  const signedIn = await launchSignedIn(seed, phone);
  await tap('Settings');
  await tap('Apple Health');
  await tap('Connect Apple Health');
  return signedIn;
}

async function connectAndReturn(samples, seed) {
  const phone = await connect(samples, seed);
  await screen.findByText(/Last synced/);
  await tap('Back');
  await tap('Back');
  return phone;
}

it('shows "Not allowed" on every toggle when access is denied', async () => {
  const phone = aPhone();
  phone.health.allowed = false;
  await connect([], {}, phone);
  expect(await screen.findAllByText('Not allowed')).toHaveLength(4);
});

it('doubts only the types that have never returned a sample', async () => {
  await connect([stepsOn(TODAY, 900)]);
  expect(await screen.findAllByText('Not allowed, or no data yet')).toHaveLength(3);
});

it('links to the system settings when a type may be denied', async () => {
  const phone = await connect([]);
  await tap('Open system settings');
  expect(phone.links.opened).toEqual([SYSTEM_SETTINGS_URL]);
});

it('says so when Health cannot be read', async () => {
  const phone = aPhone();
  phone.health.read = () => Promise.reject(new Error('Protected health data is inaccessible'));
  await connect([], {}, phone);
  expect(await screen.findByText("Couldn't read Apple Health")).toBeOnTheScreen();
});

it('is left out on a phone without Apple Health', async () => {
  await launchSignedIn({}, { ...aPhone(), health: null });
  await tap('Settings');
  expect(screen.queryByText('Apple Health')).toBeNull();
});

it('makes a period from flow', async () => {
  await connectAndReturn(MARCH_FLOW);
  expect(screen.getByLabelText('Cycle day 22')).toBeOnTheScreen();
});

it('shows a workout on its day', async () => {
  await connectAndReturn([workoutOn(TODAY, 'Rowing', 20)]);
  expect(screen.getByText('Rowing 20 min')).toBeOnTheScreen();
});

it('shows sleep by phase in Insights', async () => {
  await connectAndReturn(sampleHealth(TODAY), { periods: periodsUpTo('2027-03-01', [28, 28]) });
  await tap('Insights');
  expect(await screen.findByLabelText(/^Period: 6 h 5\d min\. Follicular: 7 h/)).toBeOnTheScreen();
});

it('does not read again within the hour', async () => {
  const phone = await connectAndReturn([]);
  phone.health.samples = MARCH_FLOW;
  await phone.returnAt(`${TODAY}T10:59`);
  expect(screen.getByText(NO_PERIODS)).toBeOnTheScreen();
});

it('drops a period whose samples were deleted in Health', async () => {
  const phone = await connectAndReturn(MARCH_FLOW);
  phone.health.samples = [];
  await phone.returnAt(AN_HOUR_LATER);
  expect(screen.getByText(NO_PERIODS)).toBeOnTheScreen();
});

it('does not bring back a period that the user deleted', async () => {
  const phone = await connectAndReturn(MARCH_FLOW);
  await tap('Calendar');
  await tap(/From Apple Health/);
  await tap('Delete period');
  await phone.returnAt(AN_HOUR_LATER);
  expect(screen.getByText('No periods yet')).toBeOnTheScreen();
});

it("removes a type's samples from the phone when it is turned off", async () => {
  const phone = await connect([stepsOn(TODAY, 900)]);
  const stored = () => [...phone.storage.rows.values()].join();
  await waitFor(() => expect(stored()).toContain('health-steps'));
  await tap('Steps');
  await waitFor(() => expect(stored()).not.toContain('health-steps'));
});

it('puts the samples in the export', async () => {
  const phone = await connectAndReturn([stepsOn(TODAY, 900)]);
  await tap('Settings');
  await tap('Export your data');
  expect(JSON.parse(phone.files.shared[0].text).healthSamples).toEqual([stepsOn(TODAY, 900)]);
});

it('sends no sample and no Health period in any request', async () => {
  const phone = await connectAndReturn(sampleHealth(TODAY));
  await tap('Log');
  await tap('Cramps');
  await tap('Save');
  await tap('Chat');
  await say('What phase am I in?');
  await phone.returnAt(AN_HOUR_LATER);

  await waitFor(() => expect(phone.server.requests.map(({ path }) => path)).toContain('/chat'));
  expect(JSON.stringify(phone.server.requests)).not.toMatch(/health|Swimming|2027-03-01|cycleDay/i);
});

it('syncs a Health period once the user saves it as their own', async () => {
  const phone = await connectAndReturn(MARCH_FLOW);
  await tap('Calendar');
  await tap(/From Apple Health/);
  await tap('Save');
  await waitFor(() =>
    expect(phone.onServer().periods).toMatchObject([{ startDate: '2027-03-01', source: 'manual' }]),
  );
});

it('takes a Health period off the server again when its end is undone', async () => {
  const phone = await connectAndReturn([flowOn('2027-03-21')]);
  await tap('Period ended');
  await waitFor(() => expect(phone.onServer().periods).toHaveLength(1));
  await tap('Undo');
  await waitFor(() => expect(phone.onServer().periods).toEqual([]));
  expect(screen.getByLabelText('Cycle day 2')).toBeOnTheScreen();
});

it('lets a period through that comes ten days after a mistaken one was deleted', async () => {
  const phone = await connectAndReturn([]);
  await tap('Period started');
  await tap('Change date');
  await tap('Delete period');
  phone.health.samples = [flowOn('2027-04-01')];
  await phone.returnAt('2027-04-02T10:00');
  expect(screen.getByLabelText('Cycle day 2')).toBeOnTheScreen();
});

it('asks before a sign-out removes Health periods', async () => {
  await connectAndReturn(MARCH_FLOW);
  await tap('Settings');
  await tap('Sign out');
  expect(screen.getByText('Some periods are only on this phone')).toBeOnTheScreen();
});
