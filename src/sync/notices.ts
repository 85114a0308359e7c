import type { Day, Period } from '@tidewren/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Folder } from '../store/disk/folder';
import { RECORDS } from '../store/records/recordRows';
import type { Write } from './writes';

export const NOTICES = 'notices/';

/** Something that the user has to know, or decide. */
export type SyncNotice = { id: string } & (
  | /** The server had an overlapping period, or another phone had deleted this one. */
    { kind: 'periodsTakenBack'; reason: 'overlap' | 'deleted'; periods: Period[] }
    /** Still tried now and then. The notice goes when the write is sent or discarded. */
  | { kind: 'writeFailing'; write: Write }
  /** The day holds `theirs` and the rest of the edit. `mine` is kept only here. */
  | { kind: 'notesTooLong'; date: Day; mine: string; theirs: string }
  /** Without `isOnServer`, the row held something that only this phone had. */
  | { kind: 'unreadable'; isOnServer: boolean }
  /** Changes stay in memory and still sync. The notice goes when a retry stores them. */
  | { kind: 'diskFailing' }
);

const noticeSchema = z.custom<SyncNotice>(
  notice => typeof notice === 'object' && notice !== null && 'kind' in notice,
);

export type Notices = ReturnType<typeof openNotices>;

/** Open these before anything else is read from the folder, so that no unreadable row is missed. */
export function openNotices(folder: Folder) {
  const store = createStore<{ all: SyncNotice[] }>(() => ({ all: [] }));
  const find = (id: string) => store.getState().all.find(notice => notice.id === id);

  function show(notice: SyncNotice) {
    store.setState(({ all }) => ({ all: [...all.filter(({ id }) => id !== notice.id), notice] }));
  }

  function add(notice: SyncNotice) {
    if (!find(notice.id)) {
      folder.write(NOTICES + notice.id, notice);
      show(notice);
    }
  }

  function remove(id: string) {
    if (find(id)) {
      folder.remove(NOTICES + id);
      store.setState(({ all }) => ({ all: all.filter(notice => notice.id !== id) }));
    }
  }

  folder.onUnreadable(name => {
    const isOnServer = name.startsWith(RECORDS);
    add({
      id: isOnServer ? 'unreadable-records' : 'unreadable-local',
      kind: 'unreadable',
      isOnServer,
    });
  });
  folder
    .names(NOTICES)
    .flatMap(name => folder.read(name, noticeSchema) ?? [])
    .forEach(show);

  return { store, find, add, remove };
}
