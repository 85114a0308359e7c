import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { numberedName, type Folder } from '../store/disk/folder';
import { lanesOf, type Write } from './writes';

export const QUEUE = 'queue/';

const queuedWriteSchema = z.object({
  /** Also its idempotency key. */
  id: z.string(),
  position: z.number(),
  failures: z.number(),
  write: z.custom<Write>(write => typeof write === 'object' && write !== null && 'kind' in write),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** The unsent writes, oldest first. Each has a row of its own, so adding one never costs more. */
export function openQueue(folder: Folder) {
  const saved = folder.names(QUEUE).flatMap(name => folder.read(name, queuedWriteSchema) ?? []);
  const byPosition = new Map(saved.map(queued => [queued.position, queued]));
  let lastPosition = saved.at(-1)?.position ?? 0;
  const all = () => [...byPosition.values()];

  function store(queued: QueuedWrite) {
    byPosition.set(queued.position, queued);
    folder.write(numberedName(QUEUE, queued.position), queued);
  }

  return {
    size: () => byPosition.size,
    all,
    after: ({ position }: QueuedWrite): Write[] =>
      all()
        .filter(later => later.position > position)
        .map(later => later.write),
    has: ({ position }: QueuedWrite) => byPosition.has(position),

    add(write: Write) {
      lastPosition += 1;
      store({ id: uuid(), position: lastPosition, failures: 0, write });
    },

    /** Keeps the key, so a late copy of the refused write cannot be applied as well. */
    rewrite(refused: QueuedWrite, write: Write) {
      store({ ...refused, failures: 0, write });
    },

    /** Returns how often the write has now failed. */
    countFailure(queued: QueuedWrite): number {
      const failures = queued.failures + 1;
      store({ ...queued, failures });
      return failures;
    },

    remove({ position }: QueuedWrite) {
      byPosition.delete(position);
      folder.remove(numberedName(QUEUE, position));
    },

    /** The oldest write that is not held up, nor behind one that is. */
    next(isHeldUp: (queued: QueuedWrite) => boolean): QueuedWrite | undefined {
      const blocked = new Set<string>();
      for (const queued of byPosition.values()) {
        const lanes = lanesOf(queued.write);
        if (!isHeldUp(queued) && !lanes.some(lane => blocked.has(lane))) {
          return queued;
        }
        lanes.forEach(lane => blocked.add(lane));
      }
      return undefined;
    },
  };
}
