import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services';
import type { Clock } from '../../services/clock';
import type { AppActivity } from '../../services/lifecycle';

const RELOCK_AFTER_MS = 15_000;

type Refusal = 'notConfirmed' | 'noPasscode';

interface LockState {
  isLocked: boolean;
  isActive: boolean;
  /** The phone's own prompt is up. */
  isAsking: boolean;
  /** The lock screen should bring up that prompt without waiting for a tap. */
  shouldAsk: boolean;
}

/** The clock can be set, and the steady counter may stop while the phone sleeps, so both count. */
function startStopwatch(clock: Clock) {
  const start = { time: clock.now().getTime(), steady: clock.steadyMs() };
  return () => {
    const byClock = clock.now().getTime() - start.time;
    return Math.max(Math.abs(byClock), clock.steadyMs() - start.steady);
  };
}

export type Lock = ReturnType<typeof createLock>;

/** Decides when the app is locked. An action resolves with why it was refused, or with null. */
export function createLock(
  { clock, deviceLock, lifecycle }: Pick<Services, 'clock' | 'deviceLock' | 'lifecycle'>,
  setting: StoreApi<{ isOn: boolean }>,
) {
  const isOn = () => setting.getState().isOn;
  const state = createStore<LockState>(() => ({
    isLocked: isOn(),
    isActive: true,
    isAsking: false,
    shouldAsk: true,
  }));
  let timeAway: (() => number) | null = null;

  function follow(activity: AppActivity) {
    if (activity === 'background' && !timeAway) {
      timeAway = startStopwatch(clock);
      // Android's prompt sends the app to the background. Asking on that return would loop.
      state.setState(({ isAsking }) => ({ shouldAsk: !isAsking }));
    }
    if (activity === 'active' && timeAway) {
      if (isOn() && timeAway() >= RELOCK_AFTER_MS) {
        state.setState({ isLocked: true });
      }
      timeAway = null;
    }
    state.setState({ isActive: activity === 'active' });
  }

  /** Unlocks if the phone confirms its owner. Any error counts as a no. */
  async function askOwner(confirm: () => Promise<boolean>): Promise<Refusal | null> {
    state.setState({ isAsking: true, shouldAsk: false });
    try {
      if (!(await deviceLock.isAvailable())) {
        return 'noPasscode';
      }
      if (!(await confirm())) {
        return 'notConfirmed';
      }
      // The owner was here just now, however long the passcode took to type.
      timeAway &&= startStopwatch(clock);
      state.setState({ isLocked: false });
      return null;
    } catch {
      return 'notConfirmed';
    } finally {
      state.setState({ isAsking: false });
    }
  }

  const unlock = (prompt: string) => askOwner(() => deviceLock.unlock(prompt));

  async function turnOn(prompt: string) {
    const refusal = await askOwner(async () => {
      await deviceLock.enable(prompt);
      return deviceLock.unlock(prompt);
    });
    if (!refusal) {
      setting.setState({ isOn: true });
    }
    return refusal;
  }

  async function turnOff(prompt: string) {
    const refusal = await unlock(prompt);
    if (!refusal) {
      setting.setState({ isOn: false });
      // A secret that is left behind guards nothing.
      await deviceLock.disable().catch(noop);
    }
    return refusal;
  }

  return { setting, state, unlock, turnOn, turnOff, start: () => lifecycle.watch(follow) };
}
