import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api';
import { backoffAfter, type Cancel, type Timer } from '../store/timer';

/** For a 429 that names no wait. The server counts requests by the minute. */
const RATE_LIMIT_SECONDS = 60;

interface SchedulerParts {
  round(): Promise<void>;
  isOnline(): boolean;
  timer: Timer;
}

/** Decides when a round of sync runs: never two at once, and with a wait after one that failed. */
export function createScheduler({ round, isOnline, timer }: SchedulerParts) {
  const health = createStore(() => ({ isFailing: false }));
  let running: Promise<void> | undefined;
  let wait: { cancel: Cancel; isRateLimit: boolean } | undefined;
  let failures = 0;
  let isWanted = false;
  let isStopped = false;

  function waitAfter(error: ApiError) {
    failures += 1;
    const isRateLimit = error.code === 'rate_limited';
    const milliseconds = isRateLimit
      ? (error.retryAfterSeconds ?? RATE_LIMIT_SECONDS) * 1000
      : backoffAfter(failures);
    const cancel = timer.after(milliseconds, () => {
      wait = undefined;
      void request();
    });
    wait = { cancel, isRateLimit };
    health.setState({ isFailing: true });
  }

  async function runWhileWanted() {
    try {
      while (isWanted && !wait && !isStopped && isOnline()) {
        isWanted = false;
        await round();
        failures = 0;
        health.setState({ isFailing: false });
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (!isStopped) {
        waitAfter(error);
      }
    } finally {
      running = undefined;
    }
  }

  /** Asks for a round. Resolves when there is nothing more to do for now. */
  function request(): Promise<void> {
    isWanted = true;
    running ??= Promise.resolve().then(runWhileWanted);
    return running;
  }

  return {
    health,
    request,

    /** Ends a backoff, but not a wait that the server asked for. */
    endBackoff() {
      if (!wait?.isRateLimit) {
        wait?.cancel();
        wait = undefined;
        failures = 0;
      }
    },

    stop() {
      isStopped = true;
      wait?.cancel();
    },
  };
}
