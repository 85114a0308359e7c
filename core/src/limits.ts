/** The most that the app's forms and the server accept. Text is counted in UTF-16 units. */
export const LIMITS = {
  noteLength: 1000,
  labelLength: 200,
  itemsPerDay: 50,
  exerciseMinutes: 1440,
  periodDays: 365,
  chatMessageLength: 2000,
  replyLength: 8000,
  chatHistoryMessages: 20,
  recordingSeconds: 60,
  audioBytes: 5 * 1024 * 1024,
  recordsPerBatch: 200,
  importBytes: 20 * 1024 * 1024,
} as const;
