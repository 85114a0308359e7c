import { setImmediate } from 'node:timers/promises';
import type { AxiosInstance } from 'axios';
import { createClock } from '../../src/services/clock';
import { createStores, type Account } from '../../src/store';
import { memoryKeychain } from '../standIns/keychain';
import { switchableLifecycle } from '../standIns/lifecycle';
import { switchableNetwork } from '../standIns/network';
import { memoryStorage } from '../standIns/storage';
import { manualTimer } from './manualTimer';

/** No backoff is longer. */
export const MINUTE = 60_000;

/** The stand-ins do no I/O, so by the next turn of the event loop the stores have done all they can. */
export const idle = (): Promise<void> => setImmediate();

export type HeadlessPhone = ReturnType<typeof headlessPhone>;

/** The app's real stores on stand-ins, with no screens. Time passes only when it is told to. */
export function headlessPhone(backend: AxiosInstance, startTime: string) {
  const timer = manualTimer();
  let clockAtZero = Date.parse(startTime);
  const services = {
    backend,
    storage: memoryStorage(),
    keychain: memoryKeychain(),
    network: switchableNetwork(),
    lifecycle: switchableLifecycle(),
    clock: createClock(() => new Date(clockAtZero + timer.elapsed())),
  };
  let stores = createStores(services, timer);
  const session = () => stores.session.getState();

  function account(): Account {
    const current = session().account;
    if (!current) {
      throw new Error(`The phone is not signed in, but ${session().status}.`);
    }
    return current;
  }

  async function launch() {
    stores = createStores(services, timer);
    await stores.start();
    await idle();
  }

  /** Whatever has not reached the disk is lost. */
  async function kill() {
    services.storage.setBroken(true);
    await stores.stop();
    await idle();
    services.storage.setBroken(false);
  }

  return {
    ...services,
    stores: () => stores,
    session,
    account,
    records: () => account().records.getState(),
    sync: () => account().sync.getState(),
    launch,
    kill,

    async restart() {
      await idle();
      await kill();
      await launch();
    },

    async pass(milliseconds: number) {
      await idle();
      timer.advance(milliseconds);
      await idle();
    },

    async setOnline(online: boolean) {
      services.network.setOnline(online);
      await idle();
    },

    async returnToForeground() {
      services.lifecycle.setActivity('background');
      services.lifecycle.setActivity('active');
      await idle();
    },

    /** As when the clock is set by hand: no timer notices. */
    setClock(time: string) {
      clockAtZero = Date.parse(time) - timer.elapsed();
    },
  };
}
