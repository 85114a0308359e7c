export type Cancel = () => void;

/** Handed in, so that tests and the simulation need not wait. */
export interface Timer {
  after(milliseconds: number, run: () => void): Cancel;
}

export const systemTimer: Timer = {
  after(milliseconds, run) {
    const timeout = setTimeout(run, milliseconds);
    return () => clearTimeout(timeout);
  },
};

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from all returning at once after an outage. */
export function backoffAfter(failures: number): number {
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
  return wait * (0.5 + Math.random() / 2);
}
