import type { LogEntries } from '@tidewren/core';
import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../../hooks/useRequiredContext';

/** The unsaved entries are a store, so that a tap renders only the control that it changed. */
export const DraftContext = createContext<StoreApi<LogEntries> | null>(null);

export const useDraft = () => useRequiredContext(DraftContext);

/** One field of the draft, as `useState` would give it. */
export function useEntry<Field extends keyof LogEntries>(field: Field) {
  const draft = useDraft();
  const value = useStore(draft, entries => entries[field]);
  return [value, (changed: LogEntries[Field]) => draft.setState({ [field]: changed })] as const;
}
