import type { Day } from '../days';
import { LIMITS } from '../limits';
import { toStorableText } from '../records/fields';

export type SkipReason =
  /** The date is missing, or is not a real day. */
  | 'badDate'
  /** A row holds a date, and nothing says that it was a period day. */
  | 'dateAlone'
  /** A prediction, or entries for a day that has not come. */
  | 'future'
  /** A column or kind of record that Tidewren does not keep, such as temperature. */
  | 'unknownField'
  /** A flow, symptom or other value that Tidewren has no match for. */
  | 'unknownValue'
  /** A record that lacks the shape that its format gives it. */
  | 'invalidRecord'
  /** The user deleted it in the other tracker. */
  | 'deleted'
  | 'endsBeforeStart'
  | 'periodTooLong'
  /** The period overlaps another, in the file or logged here. */
  | 'overlap'
  /** The part of a note or list that is past its limit. */
  | 'overLimit'
  /** The note is kept, but some of its letters were not saved as UTF-8. */
  | 'damagedText'
  /** The day already has another value for this field. */
  | 'alreadyLogged';

/** A table's row (the first is 1), a path into JSON such as `logs[3]`, or the record's day. */
export type ImportPlace = { row: number } | { path: string } | { day: Day };

export interface Skipped {
  reason: SkipReason;
  /** Where it first came up. */
  where: ImportPlace;
  /** The file's own text, or the field's name. Empty when the value is missing. */
  value: string;
  count: number;
}

/** Lists each reason and value once, with how often it came up. */
export class SkipList {
  private readonly byKind = new Map<string, Skipped>();

  add(reason: SkipReason, where: ImportPlace, text: string, count = 1): void {
    const kind = `${reason} ${text}`;
    const earlier = this.byKind.get(kind);
    if (earlier) {
      earlier.count += count;
    } else {
      const value = toStorableText(text.slice(0, LIMITS.labelLength));
      this.byKind.set(kind, { reason, where, value, count });
    }
  }

  items(): Skipped[] {
    return [...this.byKind.values()];
  }
}
