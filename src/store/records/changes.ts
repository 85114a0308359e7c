import type { DeletedRecord, SyncReply } from '@tidewren/core';
import { keepIfEqual, patchLogs, patchMessages, patchPeriods, type Patch } from './patch';
import type { RecordsState } from './records';

export type RecordChanges = Partial<Omit<SyncReply, 'cursor' | 'hasMore'>>;

export function applyChanges(
  records: RecordsState,
  { profile, periods = [], logs = [], messages = [], deleted = [] }: RecordChanges,
): RecordsState {
  function patchOf<Item extends { id: string }>(type: DeletedRecord['type'], saved: Item[]) {
    const patch: Patch<Item> = new Map(saved.map(item => [item.id, item]));
    deleted.filter(record => record.type === type).forEach(({ id }) => patch.set(id, null));
    return patch;
  }

  return {
    profile: keepIfEqual(records.profile, profile ?? records.profile),
    periods: patchPeriods(records.periods, patchOf('period', periods)),
    logs: patchLogs(records.logs, new Map(logs.map(log => [log.date, log]))),
    messages: patchMessages(records.messages, patchOf('message', messages)),
  };
}
