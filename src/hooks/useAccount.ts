import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Account, RecordsState, SyncState } from '../store';
import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => useRequiredContext(AccountContext);

export const useRecords = <Slice>(select: (records: RecordsState) => Slice) =>
  useStore(useAccount().records, select);

export const useSync = <Slice>(select: (sync: SyncState) => Slice) =>
  useStore(useAccount().sync, select);
