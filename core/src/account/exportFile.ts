import type { ChatMessage } from '../records/chatMessage';
import type { DailyLog } from '../records/dailyLog';
import type { HealthSample, HealthSettings } from '../records/healthSample';
import type { Period } from '../records/period';
import type { Profile } from '../records/profile';

export const EXPORT_VERSION = 1;

/** The phone and the server export the same format. Only the phone has Health data to put in it. */
export interface ExportFile {
  schemaVersion: typeof EXPORT_VERSION;
  profiles: (Profile & HealthSettings)[];
  periods: Period[];
  logs: DailyLog[];
  messages: ChatMessage[];
  healthSamples: HealthSample[];
}
