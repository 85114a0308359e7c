export type Ending = 'finished' | 'cancelled' | 'interrupted';

export type Take = ReturnType<typeof createTake>;

/** One go at recording. It can end at any moment, even before it starts, and ends only once. */
export function createTake() {
  let hasEnded = false;
  let settle: (ending: Ending) => void;
  const ending = new Promise<Ending>(resolve => (settle = resolve));
  return {
    ending,
    hasEnded: () => hasEnded,
    end(how: Ending) {
      hasEnded = true;
      settle(how);
    },
  };
}
