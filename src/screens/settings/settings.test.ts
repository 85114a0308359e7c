import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { aLog, aPeriod } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { launchSignedIn, restartApp } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testing/today';
import { PALETTES } from '../../theme';

async function openSettings(seed) {
  const phone = await launchSignedIn(seed);
  await tap('Settings');
  return phone;
}

async function openWithUnsentPeriod() {
  const phone = await launchSignedIn();
  await act(async () => phone.network.setOnline(false));
  await tap('Period started');
  await tap('Settings');
  return phone;
}

it('estimates from a changed default length', async () => {
  await openSettings({ periods: [aPeriod('2027-03-01')] });
  await tap('Cycle defaults');
  await tap('Increase: Typical cycle length');
  await tap('Save');
  await tap('Back');
  expect(await screen.findByText(/Tue,? 30 Mar/)).toBeOnTheScreen();
});

it('resumes paused estimates', async () => {
  const phone = await openSettings({ profile: { pauseReason: 'afterBirth' } });
  await tap('Pause estimates');
  await waitFor(() => expect(phone.onServer().profiles).toMatchObject([{ pauseReason: null }]));
});

it('keeps the chosen appearance after a restart', async () => {
  const phone = await openSettings();
  await tap('Dark');
  await restartApp(phone);
  expect(screen.getByText('Good morning')).toHaveStyle({ color: PALETTES.dark.text });
});

it("passes the chosen appearance on to the phone's own UI", async () => {
  const { systemUi } = await openSettings();
  const setAppearance = jest.spyOn(systemUi, 'setAppearance');
  const setNavigationBar = jest.spyOn(systemUi, 'setNavigationBar');
  await tap('Dark');
  expect(setAppearance).toHaveBeenLastCalledWith('dark');
  expect(setNavigationBar).toHaveBeenLastCalledWith('dark');
});

it("offers the emergency number of the user's region", async () => {
  await openSettings({ profile: { region: 'AU' } });
  expect(screen.getByLabelText('Call 000')).toBeOnTheScreen();
});

describe('export', () => {
  async function exportHalfDownloaded() {
    const phone = await launchSignedIn({ logs: [aLog('2027-02-03', { note: 'Lost for now' })] });
    phone.storage.damage('logs/2027-02');
    await act(async () => phone.network.setOnline(false));
    await restartApp(phone);
    await tap('Settings');
    await tap('Export your data');
    return phone;
  }

  it('works offline, and holds unsent changes', async () => {
    const phone = await openWithUnsentPeriod();
    await tap('Export your data');
    await waitFor(() => expect(phone.files.shared).toHaveLength(1));
    expect(JSON.parse(phone.files.shared[0].text).periods).toMatchObject([{ startDate: TODAY }]);
  });

  it('says so when it fails', async () => {
    const phone = await openSettings();
    phone.files.share = () => Promise.reject(new Error('No space left'));
    await tap('Export your data');
    expect(await screen.findByText(/Couldn't export your data/)).toBeOnTheScreen();
  });

  it('asks before sharing a half-downloaded history', async () => {
    const phone = await exportHalfDownloaded();
    expect(screen.getByText('Only part of your history is here')).toBeOnTheScreen();
    expect(phone.files.shared).toEqual([]);
  });

  it('names such a file as incomplete', async () => {
    const phone = await exportHalfDownloaded();
    await tap('Export this part');
    await waitFor(() =>
      expect(phone.files.shared).toMatchObject([{ name: 'tidewren-2027-03-22-incomplete.json' }]),
    );
  });
});

describe('signing out', () => {
  it('asks nothing when everything has synced', async () => {
    await openSettings();
    await tap('Sign out');
    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  it('asks first when a change would be lost', async () => {
    await openWithUnsentPeriod();
    await tap('Sign out');
    expect(screen.getByText('1 change has not synced')).toBeOnTheScreen();
  });

  it('goes ahead when the user accepts the loss', async () => {
    await openWithUnsentPeriod();
    await tap('Sign out');
    await tap('Sign out anyway');
    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deleteWhileServerFails() {
    const phone = await openSettings();
    phone.server.faults.failure = 'serverError';
    await tap('Delete everything');
    await tap('Delete account');
    return phone;
  }

  it('erases nothing when the question is cancelled', async () => {
    const phone = await openSettings();
    await tap('Delete everything');
    await tap('Cancel');
    expect(phone.onServer()).not.toBeNull();
  });

  it('shows a banner in Settings until the server confirms', async () => {
    await deleteWhileServerFails();
    expect(screen.getByText('Deleting your account')).toBeOnTheScreen();
  });

  it('shows the banner on Today after a restart', async () => {
    await restartApp(await deleteWhileServerFails());
    expect(screen.getByText('Deleting your account')).toBeOnTheScreen();
  });

  it('says when a retry fails too', async () => {
    await deleteWhileServerFails();
    await tap('Try again');
    expect(await screen.findByText(/That didn't work yet/)).toBeOnTheScreen();
  });

  it('finishes with a retry that the server confirms', async () => {
    const phone = await deleteWhileServerFails();
    const retry = screen.getByLabelText('Try again');
    phone.server.faults.failure = null;
    await fireEventAsync.press(retry);
    expect(await screen.findByText(/all its data have been deleted/)).toBeOnTheScreen();
  });

  it('warns that signing out would leave the account in place', async () => {
    await deleteWhileServerFails();
    await tap('Sign out');
    expect(screen.getByText('Your account is not deleted yet')).toBeOnTheScreen();
  });
});
