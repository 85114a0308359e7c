import type { LogEntries } from '@tidewren/core';

/** A section gets only its own fields, so a change elsewhere does not render it again. */
export type SectionProps<Field extends keyof LogEntries> = Pick<LogEntries, Field> & {
  onChange(changes: Partial<Pick<LogEntries, Field>>): void;
};
