import { addMissingEntries, logEntriesSchema, mergeLogEdit, NO_ENTRIES } from '@tidewren/core';
import type { ChatMessage, DailyLog, LogWrite } from '@tidewren/core';
import { ApiError, invalidField } from '../apiError';

/** What a day's first log is merged into. */
export function blankLog({ id, date, source, updatedAt }: DailyLog): DailyLog {
  return { id, date, source, updatedAt, ...NO_ENTRIES };
}

/** The day's log after an edit. It keeps the id that it was first stored with. */
export function applyLogWrite(stored: DailyLog, { base, ...edited }: LogWrite): DailyLog {
  const entries = mergeLogEdit(stored, base, edited);
  const [issue] = logEntriesSchema.safeParse(entries).error?.issues ?? [];
  if (issue) {
    throw issue.path[0] === 'note'
      ? new ApiError('note_too_long')
      : invalidField(issue.path, issue.message);
  }
  return { ...edited, ...entries, id: stored.id };
}

export const addImportedLog = (stored: DailyLog, imported: DailyLog): DailyLog => ({
  ...stored,
  ...addMissingEntries(stored, imported),
});

/** A copy sent before the user confirmed must not offer the same entries a second time. */
export const reopensProposal = (stored: ChatMessage, sent: ChatMessage): boolean =>
  stored.proposalState === 'confirmed' && sent.proposalState === 'pending';

export function checkIdsAgree(path: { id: string }, record: { id: string }): void {
  if (record.id !== path.id) {
    throw invalidField(['id'], 'must be the id in the path');
  }
}
