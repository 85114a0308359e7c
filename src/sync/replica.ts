import type { Profile, SyncReply } from '@tidewren/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Folder } from '../store/disk/folder';
import { keepSaved } from '../store/disk/persisted';
import { applyChanges, type RecordChanges } from '../store/records/changes';
import { readRecords, RECORDS, writeRecords } from '../store/records/recordRows';
import type { RecordsState } from '../store/records/records';
import { openQueue, type QueuedWrite } from './queue';
import { replay } from './replay';
import { daysOf, type Write } from './writes';

const progressSchema = z.object({ cursor: z.number(), hasPulled: z.boolean() });
const NOTHING_PULLED = { cursor: 0, hasPulled: false };

export type Replica = ReturnType<typeof openReplica>;

/**
 * The phone's copy of an account, kept in two parts: the settled records, which need no sending,
 * and the queue of unsent writes. What the user sees is the queue replayed over the settled
 * records. So a pull cannot overwrite an unsent edit, and dropping a write loses nothing else.
 */
export function openReplica(folder: Folder, profileAtSignIn: Profile) {
  const queue = openQueue(folder);
  const unsent = createStore(() => ({ count: queue.size() }));
  const unsentWrites = () => queue.all().map(queued => queued.write);

  const stored = readRecords(folder, profileAtSignIn);
  let settled = stored.records;

  const progress = createStore(() => NOTHING_PULLED);
  keepSaved(progress, folder, `${RECORDS}progress`, progressSchema);
  if (!stored.isWhole) {
    progress.setState({ ...NOTHING_PULLED });
  }

  const records = createStore(() => {
    const writes = unsentWrites();
    return replay(settled, { from: settled, writes, days: writes.flatMap(daysOf) });
  });

  function show(next: RecordsState) {
    if (!shallow(next, records.getState())) {
      records.setState(next);
    }
    unsent.setState({ count: queue.size() });
  }

  /** Takes in changes that need no sending, and shows the records without `dropped`. */
  function settle(changes: RecordChanges, dropped?: Write) {
    const before = settled;
    settled = applyChanges(before, changes);
    writeRecords(folder, before, settled);
    const days = [
      ...(changes.logs ?? []).map(log => log.date),
      ...(dropped ? daysOf(dropped) : []),
    ];
    show(replay(records.getState(), { from: settled, writes: unsentWrites(), days }));
  }

  return {
    records,
    queue,
    unsent,
    progress,
    settled: () => settled,

    edit(...writes: Write[]) {
      writes.forEach(queue.add);
      const shown = records.getState();
      show(replay(shown, { from: shown, writes, days: writes.flatMap(daysOf) }));
    },

    /** For Health periods, which are never sent. */
    settle: (changes: RecordChanges) => settle(changes),

    takePage(page: SyncReply) {
      settle(page);
      const { cursor, hasPulled } = progress.getState();
      if (page.cursor !== cursor || !hasPulled) {
        progress.setState({ cursor: page.cursor, hasPulled: hasPulled || !page.hasMore });
      }
    },

    /** Takes a write off the queue, with whatever the server made of it. */
    finish(queued: QueuedWrite, changes: RecordChanges = {}) {
      queue.remove(queued);
      settle(changes, queued.write);
    },

    /** Puts another write in a queued one's place. */
    rewrite(queued: QueuedWrite, write: Write) {
      queue.rewrite(queued, write);
      settle({}, queued.write);
    },
  };
}
