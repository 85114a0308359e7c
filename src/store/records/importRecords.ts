import { findOverlap, isFromHealth, LIMITS } from '@tidewren/core';
import type { ChatMessage, DailyLog, Period } from '@tidewren/core';
import { chunk, partition } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import type { Replica } from '../../sync/replica';
import type { Write } from '../../sync/writes';

/** What the importer found, already merged with what the account holds. */
export interface ImportedRecords {
  periods: Period[];
  logs: DailyLog[];
  /** Unlike new messages, these keep their time. */
  messages?: ChatMessage[];
}

const messageWrite = (message: ChatMessage): Write => ({
  kind: 'saveMessage',
  // Times sort as text only when they are spelled alike.
  message: { ...message, createdAt: new Date(message.createdAt).toISOString() },
});

/** `onProgress` gets the share that is done, up to 1. */
export async function importRecords(
  replica: Replica,
  { periods, logs, messages = [] }: ImportedRecords,
  onProgress: (share: number) => void,
): Promise<void> {
  const total = periods.length + logs.length + messages.length;
  let done = 0;

  async function inChunks<Item>(items: Item[], save: (some: Item[]) => void) {
    for (const some of chunk(items, LIMITS.recordsPerBatch)) {
      save(some);
      done += some.length;
      onProgress(done / total);
      // Lets the screen draw.
      await delay(0);
    }
  }

  const isFree = (period: Period) => !findOverlap(period, replica.records.getState().periods);
  const [fromHealth, own] = partition(periods, isFromHealth);

  await inChunks(own, some => replica.edit({ kind: 'import', periods: some, logs: [] }));
  await inChunks(fromHealth, some => replica.settle({ periods: some.filter(isFree) }));
  await inChunks(logs, some => replica.edit({ kind: 'import', periods: [], logs: some }));
  await inChunks(messages, some => replica.edit(...some.map(messageWrite)));
}
