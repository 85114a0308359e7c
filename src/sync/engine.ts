import { ApiError, hasErrorCode, type Api } from '../api';
import type { Disk } from '../store/disk/disk';
import { backoffAfter, type Cancel, type Timer } from '../store/timer';
import type { Notices } from './notices';
import { pull } from './pull';
import type { QueuedWrite } from './queue';
import type { Replica } from './replica';
import { createSender } from './sender';

const FAILURES_BEFORE_NOTICE = 5;

interface EngineParts {
  api: Api;
  replica: Replica;
  notices: Notices;
  timer: Timer;
  disk: Disk;
  /** Asked before each write, so that a long upload can be cut short. */
  maySend(): boolean;
  /** Called when a write that failed has waited long enough. */
  onDue(): void;
}

/** One request at a time, pulls included, so that no reply is older than the one before it. */
export function createEngine({ api, replica, notices, timer, disk, maySend, onDue }: EngineParts) {
  const send = createSender(api, replica, notices);
  const waiting = new Map<string, Cancel>();

  /** Waits for the disk, so that a restart cannot send a refused write again after a later one. */
  async function nextWrite() {
    await disk.flush();
    return maySend() ? replica.queue.next(({ id }) => waiting.has(id)) : undefined;
  }

  function holdUp(queued: QueuedWrite) {
    const failures = replica.queue.countFailure(queued);
    if (failures >= FAILURES_BEFORE_NOTICE) {
      notices.add({ id: queued.id, kind: 'writeFailing', write: queued.write });
    }
    const cancel = timer.after(backoffAfter(failures), () => {
      waiting.delete(queued.id);
      onDue();
    });
    waiting.set(queued.id, cancel);
  }

  async function sendOrHoldUp(queued: QueuedWrite) {
    try {
      await send(queued);
    } catch (error) {
      if (!(error instanceof ApiError) || hasErrorCode(error, 'rate_limited')) {
        throw error;
      }
      // If the pull fails too, the trouble is not with this write, and the whole round waits.
      await pull(api, replica);
      if (replica.queue.has(queued)) {
        holdUp(queued);
      }
    }
  }

  return {
    /** Sends what can be sent, then pulls. Rejects when the server cannot be used for now. */
    async round(): Promise<void> {
      for (let queued = await nextWrite(); queued; queued = await nextWrite()) {
        await sendOrHoldUp(queued);
      }
      await pull(api, replica);
    },

    endWaits() {
      waiting.forEach(cancel => cancel());
      waiting.clear();
    },
  };
}
