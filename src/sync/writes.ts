import type {
  BatchRequest,
  ChatMessage,
  DailyLog,
  Day,
  LogEntries,
  Period,
  SettingsChange,
} from '@tidewren/core';

/** One thing that the user did, and one request to the server. */
export type Write =
  | { kind: 'saveLog'; log: DailyLog; base: LogEntries }
  | { kind: 'savePeriod'; period: Period }
  | { kind: 'deletePeriod'; period: Period }
  | { kind: 'changeSettings'; change: SettingsChange }
  | { kind: 'saveMessage'; message: ChatMessage }
  | { kind: 'clearMessages' }
  | ({ kind: 'import' } & BatchRequest);

export type WriteOf<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

/** The days whose logs a write changes. */
export function daysOf(write: Write): Day[] {
  switch (write.kind) {
    case 'saveLog':
      return [write.log.date];
    case 'import':
      return write.logs.map(log => log.date);
    default:
      return [];
  }
}

/**
 * Writes that share a lane reach the server in order; others may overtake. All periods share one,
 * because moving a period can make room for the next.
 */
export function lanesOf(write: Write): string[] {
  switch (write.kind) {
    case 'saveLog':
      return daysOf(write);
    case 'savePeriod':
    case 'deletePeriod':
      return ['periods'];
    case 'changeSettings':
      return ['settings'];
    case 'saveMessage':
    case 'clearMessages':
      return ['messages'];
    case 'import':
      return write.periods.length > 0 ? ['periods', ...daysOf(write)] : daysOf(write);
  }
}
