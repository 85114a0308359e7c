import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children a moment after the rest, so that the tap which leads here is answered at once. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
