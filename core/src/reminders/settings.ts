import { z } from 'zod';

export const LEAD_DAYS = { min: 1, max: 7 } as const;

const timeOfDaySchema = z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) });
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export const reminderSettingsSchema = z.object({
  beforePeriod: z.boolean(),
  leadDays: z.int().min(LEAD_DAYS.min).max(LEAD_DAYS.max),
  beforePeriodTime: timeOfDaySchema,
  daily: z.boolean(),
  dailyTime: timeOfDaySchema,
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const REMINDER_KINDS = ['beforePeriod', 'daily'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDERS_OFF: ReminderSettings = {
  beforePeriod: false,
  leadDays: 2,
  beforePeriodTime: { hour: 18, minute: 0 },
  daily: false,
  dailyTime: { hour: 20, minute: 0 },
};
