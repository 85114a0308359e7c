import { addDays, type Day } from '@tidewren/core';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import type { Cancel, Timer } from './timer';

export interface DeviceState {
  today: Day;
  online: boolean;
}

export function createDevice(
  { clock, network, lifecycle }: Pick<Services, 'clock' | 'network' | 'lifecycle'>,
  timer: Timer,
) {
  const store = createStore<DeviceState>(() => ({ today: clock.today(), online: true }));
  let cancelMidnight: Cancel | undefined;
  let watchers: Cancel[] = [];

  function rollOver() {
    const today = clock.today();
    const midnight = clock.instantAt(addDays(today, 1), 0, 0);
    cancelMidnight?.();
    cancelMidnight = timer.after(midnight.getTime() - clock.now().getTime(), rollOver);
    store.setState({ today });
  }

  function stop() {
    cancelMidnight?.();
    watchers.forEach(stopWatching => stopWatching());
    watchers = [];
  }

  function start() {
    stop();
    rollOver();
    watchers = [
      network.watch(online => store.setState({ online })),
      // Timers stand still in the background, and the time zone may have changed.
      lifecycle.watch(activity => {
        if (activity === 'active') {
          rollOver();
        }
      }),
    ];
  }

  return { store, start, stop };
}
