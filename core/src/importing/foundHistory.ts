import type { Day } from '../days';
import type { ChatMessage } from '../records/chatMessage';
import type { DailyLog } from '../records/dailyLog';
import type { HealthSample } from '../records/healthSample';
import type { Period } from '../records/period';
import type { CycleSettings } from '../records/profile';
import type { Skipped } from './skipped';
import type { DayOrder } from './writtenDays';

export interface ReadOptions {
  today: Day;
  /** The user's answer to a `dayOrder` error. Used only when the file leaves it in doubt. */
  dayOrder?: DayOrder;
}

export type ImportFormat = 'tidewren' | 'clue' | 'flo' | 'drip' | 'spreadsheet';

type Optional<Whole, Field extends keyof Whole> = Omit<Whole, Field> & Partial<Pick<Whole, Field>>;

/** Only Tidewren's own export has ids and times. The phone gives them to the other records. */
export type FoundPeriod = Optional<Period, 'id'>;
export type FoundLog = Optional<DailyLog, 'id' | 'updatedAt'>;

export interface FoundHistory {
  format: ImportFormat;
  /** Oldest first. No two overlap. */
  periods: FoundPeriod[];
  /** Oldest first, one a day. */
  logs: FoundLog[];
  skipped: Skipped[];
  /** These three are empty unless the file is Tidewren's own. */
  messages: ChatMessage[];
  healthSamples: HealthSample[];
  settings: CycleSettings | null;
}
