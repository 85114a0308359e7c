import { REMINDERS_OFF, reminderSettingsSchema, type ReminderSettings } from '@tidewren/core';
import { useStore } from 'zustand';
import { useAccount } from '../hooks/useAccount';

/** These stay on the phone, as its permission for notifications does. */
export function useReminderSettings() {
  const store = useAccount().persisted('reminders', reminderSettingsSchema, REMINDERS_OFF);
  const change = (changes: Partial<ReminderSettings>) => store.setState(changes);
  return [useStore(store), change] as const;
}
