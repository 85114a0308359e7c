import { act, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { createClock } from '../../src/services/clock';
import { createFakeBackend } from '../fakeBackend';
import type { AccountSeed } from '../logins/seedAccount';
import { signInPhone } from '../logins/signInPhone';
import { createStandIns } from '../standIns';
import { NOW } from './today';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Stand-ins for every service, over the fake backend, at 10:00 on `TODAY`. */
export function aPhone() {
  let now = new Date(NOW);
  const server = createFakeBackend(() => now);
  const standIns = createStandIns();
  return {
    ...standIns,
    server,
    backend: server.http,
    clock: createClock(() => now),
    /** Takes local time, such as 2027-03-23T00:01. */
    setTime(time: string) {
      now = new Date(time);
    },
    /** Leaves the app in the background until then. */
    async returnAt(time: string) {
      await act(async () => standIns.lifecycle.setActivity('background'));
      now = new Date(time);
      await act(async () => standIns.lifecycle.setActivity('active'));
    },
  };
}

export type TestPhone = ReturnType<typeof aPhone>;

/** Launches the app, and waits for its first screen. */
export async function launchApp(services: Services) {
  await renderAsync(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
}

/** Launches the app on Today, for a user whose account holds `seed`. */
export async function launchSignedIn(seed: AccountSeed = {}, phone: TestPhone = aPhone()) {
  const { email } = phone.server.seedAccount(seed);
  await phone.backend.post('/auth/email', { email });
  await signInPhone(phone, { email, code: phone.server.mailedCode(email) ?? '' });
  await launchApp(phone);
  return { ...phone, email, onServer: () => phone.server.stored(email) };
}

/** Closes the app and opens it again on the same phone. */
export async function restartApp(services: Services) {
  await screen.unmountAsync();
  await launchApp(services);
}
