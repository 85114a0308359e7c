import type { Timer } from '../../src/store/timer';

export interface ManualTimer extends Timer {
  /** The milliseconds that have been let pass. */
  elapsed(): number;
  /** Runs what is then due, in the order in which it was set. */
  advance(milliseconds: number): void;
}

export function manualTimer(): ManualTimer {
  const pending = new Set<{ dueAt: number; run(): void }>();
  let elapsed = 0;

  return {
    elapsed: () => elapsed,
    after(milliseconds, run) {
      const timeout = { dueAt: elapsed + milliseconds, run };
      pending.add(timeout);
      return () => pending.delete(timeout);
    },
    advance(milliseconds) {
      elapsed += milliseconds;
      for (const timeout of [...pending]) {
        if (timeout.dueAt <= elapsed && pending.delete(timeout)) {
          timeout.run();
        }
      }
    },
  };
}
