import { createContext, useContext } from 'react';

export const BehindLockContext = createContext(false);

/** True for what stays mounted under the lock screen. */
export const useIsBehindLock = (): boolean => useContext(BehindLockContext);
