import type { ImportPlace, SkipList } from './skipped';

export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Exports write a lone value where a list of one would do, and null for none. */
export const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [value].filter(item => item !== undefined && item !== null);

/** Empty for anything but a string or a number. */
export const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';

/** What these fields hold, over all the objects of a list. */
export const textsIn = (list: unknown, fields: string[]): string[] =>
  listOf(list)
    .filter(isObject)
    .flatMap(item => fields.map(field => textOf(item[field])));

export interface JsonRecord {
  fields: JsonObject;
  where: ImportPlace;
}

/** The objects of a list, each with its place. Anything else in the list is reported. */
export function recordsIn(list: unknown, path: string, skipped: SkipList): JsonRecord[] {
  const records: JsonRecord[] = [];
  listOf(list).forEach((item, index) => {
    const where = { path: `${path}[${index}]` };
    if (isObject(item)) {
      records.push({ fields: item, where });
    } else {
      skipped.add('invalidRecord', where, textOf(item));
    }
  });
  return records;
}

/** Reports the fields that hold something and are not among the `known`. */
export function skipOtherFields(
  { fields, where }: JsonRecord,
  known: string[],
  skipped: SkipList,
): void {
  for (const name of Object.keys(fields).filter(field => !known.includes(field))) {
    const count = listOf(fields[name]).length;
    if (count > 0) {
      skipped.add('unknownField', where, name, count);
    }
  }
}
