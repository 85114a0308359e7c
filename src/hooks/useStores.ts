import { createContext } from 'react';
import { useStore } from 'zustand';
import type { SessionState, Stores } from '../store';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export const useStores = (): Stores => useRequiredContext(StoresContext);

export const useSession = <Slice>(select: (session: SessionState) => Slice) =>
  useStore(useStores().session, select);

export const useToday = () => useStore(useStores().device, device => device.today);

export const useOnline = () => useStore(useStores().device, device => device.online);
