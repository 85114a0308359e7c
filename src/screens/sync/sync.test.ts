import { act, screen, waitFor } from '@testing-library/react-native';
import { aLog, aPeriod } from '../../../dev/testing/factories';
import { tap, type } from '../../../dev/testing/gestures';
import { launchSignedIn, restartApp } from '../../../dev/testing/renderApp';
import { NOW, TODAY } from '../../../dev/testing/today';

const pass = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the status on Today', () => {
  it('says offline at once', async () => {
    const phone = await launchSignedIn();
    await act(async () => phone.network.setOnline(false));
    expect(screen.getByLabelText('Sync: Offline')).toBeOnTheScreen();
  });

  it('does not flicker during an ordinary save', async () => {
    const phone = await launchSignedIn();
    phone.server.faults.delayMs = 1000;
    await tap('Period started');
    await pass(900);
    expect(screen.getByLabelText('Sync: Synced')).toBeOnTheScreen();
  });

  it('says waiting when a save stays unsent', async () => {
    const phone = await launchSignedIn();
    phone.server.faults.failure = 'serverError';
    await tap('Period started');
    await pass(3000);
    expect(screen.getByLabelText('Sync: Waiting')).toBeOnTheScreen();
  });
});

describe('a period that overlaps one from another phone', () => {
  async function startOverlapping() {
    const phone = await launchSignedIn();
    const periods = [aPeriod('2027-03-20', { endDate: null })];
    phone.server.seedAccount({ email: phone.email, periods });
    await tap('Period started');
    await screen.findByText('Overlaps an existing period.');
  }

  it('is named by its dates', async () => {
    await startOverlapping();
    expect(screen.getByText(/from 22 Mar.*not saved/)).toBeOnTheScreen();
  });

  it('leaves Today once the user has seen it', async () => {
    await startOverlapping();
    await tap('OK');
    expect(screen.queryByText('Overlaps an existing period.')).toBeNull();
  });
});

describe('a change that keeps failing', () => {
  async function failFiveTimes() {
    const phone = await launchSignedIn();
    phone.server.faults.failure = 'serverError';
    phone.server.faults.appliesTo = ({ method }) => method === 'PUT';
    await tap('Period started');
    for (let retries = 0; retries < 4; retries++) {
      await phone.returnAt(NOW);
    }
    await screen.findByText(/Your period \(from 22 Mar\) is on this phone/);
    return phone;
  }

  it('can be tried again', async () => {
    const phone = await failFiveTimes();
    phone.server.faults.failure = null;
    await tap('Try again');
    expect(phone.onServer().periods).toHaveLength(1);
  });

  it('can be discarded', async () => {
    await failFiveTimes();
    await tap('Discard');
    await tap('Discard it');
    expect(screen.getByLabelText('Period started')).toBeOnTheScreen();
  });
});

it('lets the user choose between two notes that are too long together', async () => {
  const mine = 'm'.repeat(600);
  const phone = await launchSignedIn();
  phone.server.seedAccount({ email: phone.email, logs: [aLog(TODAY, { note: 't'.repeat(600) })] });
  await tap('Log');
  await type('Note', mine);
  await tap('Save');
  await tap('Choose a note');
  await tap("Keep this phone's note");
  await waitFor(() => expect(phone.onServer().logs).toMatchObject([{ note: mine }]));
});

it('reports entries that could not be read', async () => {
  const phone = await launchSignedIn({ periods: [aPeriod('2027-03-01')] });
  phone.storage.damage('records/periods');
  await restartApp(phone);
  expect(screen.getByText("Some entries couldn't be read")).toBeOnTheScreen();
});

it('reports a full disk until a retry stores the change', async () => {
  const phone = await launchSignedIn();
  phone.storage.setFull(true);
  await tap('Period started');
  await screen.findByText("Can't save to this phone");
  phone.storage.setFull(false);
  await tap('Try again');
  expect(screen.queryByText("Can't save to this phone")).toBeNull();
});
