import type { ZodType } from 'zod';
import type { Disk } from './disk';

export type Folder = Awaited<ReturnType<typeof openFolder>>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The JSON rows under one key prefix. They are fetched once, so reading them needs no wait. */
export async function openFolder(disk: Disk, prefix: string) {
  const rows = await disk.read(prefix);
  let reportUnreadable: ((name: string) => void) | undefined;
  let isOpen = true;

  function writeText(name: string, text: string) {
    if (isOpen) {
      rows.set(name, text);
      disk.write(prefix + name, text);
    }
  }

  function remove(name: string) {
    if (isOpen && rows.delete(name)) {
      disk.remove(prefix + name);
    }
  }

  return {
    /** In alphabetical order. */
    names: (start: string) => [...rows.keys()].filter(name => name.startsWith(start)).sort(),

    /** Undefined for a missing row, and for an unreadable one, which is set aside and reported. */
    read<Value>(name: string, schema: ZodType<Value>): Value | undefined {
      const text = rows.get(name);
      if (text === undefined) {
        return undefined;
      }
      const result = schema.safeParse(parseJson(text));
      if (!result.success) {
        writeText(`unreadable/${name}`, text);
        remove(name);
        reportUnreadable?.(name);
      }
      return result.data;
    },

    write: (name: string, value: unknown) => writeText(name, JSON.stringify(value)),
    remove,

    onUnreadable(report: (name: string) => void) {
      reportUnreadable = report;
    },

    /** Ignores later writes, so that a late one cannot bring wiped data back. */
    close() {
      isOpen = false;
    },
  };
}

/** Padded, so that alphabetical order is the order of the numbers. */
export const numberedName = (start: string, number: number) =>
  start + String(number).padStart(8, '0');
