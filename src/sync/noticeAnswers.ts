import { NO_ENTRIES } from '@tidewren/core';
import type { RecordActions } from '../store/records/actions';
import { logOn } from '../store/records/records';
import type { Notices } from './notices';
import type { Replica } from './replica';

export type NoticeAnswers = ReturnType<typeof noticeAnswers>;

export const noticeAnswers = (
  notices: Notices,
  replica: Replica,
  saveLog: RecordActions['saveLog'],
) => ({
  /** Gives up the write of a `writeFailing` notice. */
  discard(noticeId: string): void {
    const queued = replica.queue.all().find(({ id }) => id === noticeId);
    if (queued) {
      replica.finish(queued);
    }
    notices.remove(noticeId);
  },

  /** Answers a `notesTooLong` notice. */
  keepNote(noticeId: string, choice: 'mine' | 'theirs'): void {
    const notice = notices.find(noticeId);
    if (notice?.kind === 'notesTooLong' && choice === 'mine') {
      const { date, mine, theirs } = notice;
      const log = logOn(replica.records.getState(), date) ?? NO_ENTRIES;
      saveLog(date, { ...log, note: mine }, 'manual', { ...log, note: theirs });
    }
    notices.remove(noticeId);
  },

  dismiss: notices.remove,
});
