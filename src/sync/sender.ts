import { findOverlap, type DailyLog, type Period } from '@tidewren/core';
import { differenceBy, partition } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import { hasErrorCode, type Api } from '../api';
import type { RecordChanges } from '../store/records/changes';
import { logOn } from '../store/records/records';
import type { Notices } from './notices';
import { pull } from './pull';
import type { QueuedWrite } from './queue';
import type { Replica } from './replica';
import type { Write, WriteOf } from './writes';

const replacesNote = (write: Write, { date, note }: DailyLog) =>
  write.kind === 'saveLog' &&
  write.log.date === date &&
  write.base.note === note &&
  write.log.note !== note;

/**
 * Gives a function that sends one write and acts on the server's answer, a refusal included.
 * When it rejects, the write is still queued.
 */
export function createSender(api: Api, replica: Replica, notices: Notices) {
  /** Leaves out periods that the user has changed again since: the later write decides those. */
  function unchangedSince(queued: QueuedWrite, periods: Period[]) {
    const changed = replica.queue
      .after(queued)
      .flatMap(write => ('period' in write ? write.period : []));
    return differenceBy(periods, changed, ({ id }) => id);
  }

  function tellTakenBack(queued: QueuedWrite, reason: 'overlap' | 'deleted', refused: Period[]) {
    const periods = unchangedSince(queued, refused);
    if (periods.length > 0) {
      notices.add({ id: uuid(), kind: 'periodsTakenBack', reason, periods });
    }
  }

  async function askWhichNote(queued: QueuedWrite, write: WriteOf<'saveLog'>) {
    await pull(api, replica);
    if (!replica.queue.has(queued)) {
      return;
    }
    const { date, note: mine } = write.log;
    if (!replica.queue.after(queued).some(later => replacesNote(later, write.log))) {
      const theirs = logOn(replica.settled(), date)?.note ?? '';
      notices.add({ id: uuid(), kind: 'notesTooLong', date, mine, theirs });
    }
    replica.rewrite(queued, { ...write, log: { ...write.log, note: write.base.note } });
  }

  /** An imported period is left out when it overlaps another, or has the id of a deleted one. */
  async function followUpImport(queued: QueuedWrite, leftOut: Period[]) {
    if (leftOut.length === 0) {
      return;
    }
    await pull(api, replica);
    const [overlapping, deletedBefore] = partition(unchangedSince(queued, leftOut), period =>
      Boolean(findOverlap(period, replica.settled().periods)),
    );
    tellTakenBack(queued, 'overlap', overlapping);
    for (const period of deletedBefore) {
      replica.edit({ kind: 'savePeriod', period: { ...period, id: uuid() } });
    }
  }

  /** Resolves with the records as the server now holds them. */
  async function request(queued: QueuedWrite): Promise<RecordChanges> {
    const { id: key, write } = queued;
    switch (write.kind) {
      case 'saveLog':
        return { logs: [await api.records.putLog({ ...write.log, base: write.base }, key)] };

      case 'savePeriod': {
        const period = await api.records.putPeriod(write.period, key);
        if (period) {
          return { periods: [period] };
        }
        tellTakenBack(queued, 'deleted', [write.period]);
        return { deleted: [{ type: 'period', id: write.period.id }] };
      }

      case 'deletePeriod':
        await api.records.deletePeriod(write.period.id, key);
        return { deleted: [{ type: 'period', id: write.period.id }] };

      case 'changeSettings':
        return { profile: await api.profile.changeSettings(write.change, key) };

      case 'saveMessage': {
        const message = await api.records.putMessage(write.message, key);
        return message
          ? { messages: [message] }
          : { deleted: [{ type: 'message', id: write.message.id }] };
      }

      case 'clearMessages':
        await api.records.deleteMessages(key);
        // Only the server knows which went: after a lost reply, newer messages may have come.
        await pull(api, replica);
        return {};

      case 'import': {
        const stored = await api.records.addBatch(
          { periods: write.periods, logs: write.logs },
          key,
        );
        await followUpImport(
          queued,
          differenceBy(write.periods, stored.periods, ({ id }) => id),
        );
        return stored;
      }
    }
  }

  return async function send(queued: QueuedWrite): Promise<void> {
    const { write } = queued;
    try {
      replica.finish(queued, await request(queued));
    } catch (error) {
      if (write.kind === 'savePeriod' && hasErrorCode(error, 'period_overlap')) {
        tellTakenBack(queued, 'overlap', [write.period]);
        replica.finish(queued);
      } else if (write.kind === 'saveLog' && hasErrorCode(error, 'note_too_long')) {
        await askWhichNote(queued, write);
      } else {
        throw error;
      }
    }
    // A write that kept failing has a notice under its own id.
    notices.remove(queued.id);
  };
}
