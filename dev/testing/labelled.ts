import { escapeRegExp } from 'es-toolkit/string';

/** Matches a control's label, with or without the hint that a row adds after a dash. */
export const labelled = (name: string | RegExp): RegExp =>
  typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}( – |$)`) : name;
