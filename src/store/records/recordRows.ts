import { profileSchema } from '@tidewren/core';
import type { ChatMessage, DailyLog, Period, Profile } from '@tidewren/core';
import { dequal } from 'dequal';
import { z } from 'zod';
import { numberedName, type Folder } from '../disk/folder';
import type { RecordsState } from './records';

export const RECORDS = 'records/';
const PROFILE = `${RECORDS}profile`;
const PERIODS = `${RECORDS}periods/`;
const LOGS = `${RECORDS}logs/`;
const MESSAGES = `${RECORDS}messages/`;

/** Few rows load fast, but Android cannot read one over 2 MB. The longest messages still fit. */
const RECORDS_PER_ROW = 50;

// The app wrote these rows itself, and checking each record would take most of a launch.
const listOf = <Item>() => z.custom<Item[]>(Array.isArray);

/** `isWhole` is false when a row could not be read. */
export function readRecords(folder: Folder, profileAtSignIn: Profile) {
  const rowCount = folder.names(RECORDS).length;

  function readRows<Item>(start: string): [string, Item[]][] {
    const schema = listOf<Item>();
    return folder
      .names(start)
      .map(name => [name.slice(start.length), folder.read(name, schema) ?? []]);
  }

  const records: RecordsState = {
    profile: folder.read(PROFILE, profileSchema) ?? profileAtSignIn,
    periods: readRows<Period>(PERIODS).flatMap(([, periods]) => periods),
    logs: Object.fromEntries(readRows<DailyLog>(LOGS)),
    messages: readRows<ChatMessage>(MESSAGES).flatMap(([, messages]) => messages),
  };

  const isWhole = folder.names(RECORDS).length === rowCount;
  if (!isWhole) {
    // The records after a lost row have moved up.
    [...folder.names(PERIODS), ...folder.names(MESSAGES)].forEach(folder.remove);
    writeList(folder, PERIODS, [], records.periods);
    writeList(folder, MESSAGES, [], records.messages);
  }
  return { records, isWhole };
}

function writeList<Item>(folder: Folder, start: string, before: Item[], after: Item[]) {
  if (before === after) {
    return;
  }
  for (let first = 0; first < Math.max(before.length, after.length); first += RECORDS_PER_ROW) {
    const row = after.slice(first, first + RECORDS_PER_ROW);
    if (row.length === 0) {
      folder.remove(numberedName(start, first));
    } else if (!dequal(row, before.slice(first, first + RECORDS_PER_ROW))) {
      folder.write(numberedName(start, first), row);
    }
  }
}

/** Writes only the rows that differ. */
export function writeRecords(folder: Folder, before: RecordsState, after: RecordsState) {
  if (after.profile !== before.profile) {
    folder.write(PROFILE, after.profile);
  }
  writeList(folder, PERIODS, before.periods, after.periods);
  writeList(folder, MESSAGES, before.messages, after.messages);
  for (const [month, logs] of Object.entries(after.logs)) {
    if (logs !== before.logs[month]) {
      folder.write(LOGS + month, logs);
    }
  }
}
