import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { Lock } from './lock';

export const LockContext = createContext<Lock | null>(null);

export const useLock = (): Lock => useRequiredContext(LockContext);
