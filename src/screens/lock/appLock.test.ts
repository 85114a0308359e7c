import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { tap, type } from '../../../dev/testing/gestures';
import { launchSignedIn, restartApp } from '../../../dev/testing/renderApp';

const A_MINUTE_LATER = '2027-03-22T10:01';

/** On Today with the lock on, and the phone in someone else's hands from here on. */
async function launchWithLock() {
  const phone = await launchSignedIn();
  await tap('Settings');
  await tap('App lock');
  await tap('Back');
  phone.deviceLock.recognisesOwner = false;
  return phone;
}

it('explains that the lock needs a passcode', async () => {
  const phone = await launchSignedIn();
  phone.deviceLock.hasPasscode = false;
  await tap('Settings');
  await tap('App lock');
  expect(await screen.findByText('Your phone needs a passcode')).toBeOnTheScreen();
});

it("keeps the app out of Android's task switcher", async () => {
  const phone = await launchWithLock();
  expect(phone.deviceLock.isHiddenInTaskSwitcher).toBe(true);
});

it('covers sheets and toasts while the app is not active', async () => {
  const phone = await launchWithLock();
  await tap('Period started');
  await tap('Log');
  await act(async () => phone.lifecycle.setActivity('inactive'));
  expect(screen.getByText(/./)).toHaveTextContent('Tidewren');
});

it('starts locked', async () => {
  const phone = await launchWithLock();
  await restartApp(phone);
  expect(screen.getByRole('heading')).toHaveTextContent('Tidewren is locked');
});

it('starts locked when its setting cannot be read', async () => {
  const phone = await launchWithLock();
  phone.storage.damage('state/lock');
  await restartApp(phone);
  expect(screen.getByText('Tidewren is locked')).toBeOnTheScreen();
});

it('asks the phone once, without a tap', async () => {
  const phone = await launchWithLock();
  const prompt = jest.spyOn(phone.deviceLock, 'unlock');
  await phone.returnAt(A_MINUTE_LATER);
  await screen.findByText(/didn't confirm it's you/);
  expect(prompt).toHaveBeenCalledTimes(1);
});

it('shows nothing behind it', async () => {
  const phone = await launchWithLock();
  const greeting = screen.getByText('Good morning');
  await phone.returnAt(A_MINUTE_LATER);
  expect(greeting).not.toBeVisible();
});

it('lets nothing behind it be pressed', async () => {
  const phone = await launchWithLock();
  const log = screen.getByRole('button', { name: 'Log' });
  await phone.returnAt(A_MINUTE_LATER);
  await fireEventAsync.press(log);
  expect(screen.queryByLabelText('Save', { includeHiddenElements: true })).toBeNull();
});

it('lets nothing behind it speak', async () => {
  const phone = await launchWithLock();
  await phone.returnAt(A_MINUTE_LATER);
  await act(async () =>
    phone.links.deliver('tidewren://sign-in#email=sam%40example.com&code=BCDF2345'),
  );
  const toast = screen.getByText(/already signed in/, { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(toast.props.children);
});

it('keeps a half-written log', async () => {
  const phone = await launchWithLock();
  await tap('Log');
  await type('Note', 'Half a thou');
  await phone.returnAt(A_MINUTE_LATER);
  await screen.findByText(/didn't confirm it's you/);
  phone.deviceLock.recognisesOwner = true;
  await tap('Unlock');
  expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
});

it("leaves the app on Android's back button, which no sheet behind it takes", async () => {
  const phone = await launchWithLock();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await tap('Log');
  await phone.returnAt(A_MINUTE_LATER);
  platform.restore();

  const [sheet, lockScreen] = listen.mock.calls.map(([, onBack]) => onBack);
  expect([sheet(), lockScreen()]).toEqual([false, true]);
  expect(exitApp).toHaveBeenCalled();
});

it('lets a user who cannot unlock sign out', async () => {
  const phone = await launchWithLock();
  await phone.returnAt(A_MINUTE_LATER);
  await tap("Can't unlock?");
  await tap('Sign out');
  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

it('asks about unsent changes before that sign-out', async () => {
  const phone = await launchWithLock();
  await act(async () => phone.network.setOnline(false));
  await tap('Period started');
  await phone.returnAt(A_MINUTE_LATER);
  await tap("Can't unlock?");
  await tap('Sign out');
  expect(screen.getByText('1 change has not synced')).toBeOnTheScreen();
});
