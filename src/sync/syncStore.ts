import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Api } from '../api';
import type { Folder } from '../store/disk/folder';
import { keepSaved } from '../store/disk/persisted';
import type { Phone } from '../store/phone';
import type { RecordActions } from '../store/records/actions';
import { createEngine } from './engine';
import { noticeAnswers, type NoticeAnswers } from './noticeAnswers';
import type { Notices, SyncNotice } from './notices';
import type { Replica } from './replica';
import { createScheduler } from './scheduler';

export const DELETION = 'deletion';
const DISK_NOTICE: SyncNotice = { id: 'disk', kind: 'diskFailing' };

interface SyncFacts {
  status: 'synced' | 'waiting' | 'offline';
  unsentCount: number;
  /** The first download has finished. */
  hasPulled: boolean;
  notices: SyncNotice[];
  /** Pending until the server confirms it. Meanwhile nothing else is sent or pulled. */
  deletion: 'none' | 'pending';
}

export interface SyncState extends SyncFacts, NoticeAnswers {
  /** Tries all that is waiting now: the disk, unsent writes, a pull, a deletion. Never rejects. */
  retry(): Promise<void>;
}

interface SyncParts {
  phone: Phone;
  api: Api;
  folder: Folder;
  replica: Replica;
  notices: Notices;
  saveLog: RecordActions['saveLog'];
  onErased(): Promise<void>;
}

/** Keeps an account in step with the server, and tells the screens how that is going. */
export function startSync({ phone, api, folder, replica, notices, saveLog, onErased }: SyncParts) {
  const { device, disk, lifecycle, timer } = phone;

  const deletion = createStore(() => ({ isPending: false }));
  keepSaved(deletion, folder, DELETION, z.object({ isPending: z.boolean() }));
  const isDeleting = () => deletion.getState().isPending;

  const engine = createEngine({
    api,
    replica,
    notices,
    timer,
    disk,
    maySend: () => !isDeleting(),
    onDue: () => scheduler.request(),
  });
  const scheduler = createScheduler({
    round: (): Promise<void> =>
      isDeleting() ? api.account.erase().then(onErased) : engine.round(),
    isOnline: () => device.getState().online,
    timer,
  });

  function facts(): SyncFacts {
    const unsentCount = replica.unsent.getState().count;
    const { hasPulled } = replica.progress.getState();
    const isBehind = unsentCount > 0 || !hasPulled || scheduler.health.getState().isFailing;
    const onlineStatus = isBehind ? 'waiting' : 'synced';
    return {
      status: device.getState().online ? onlineStatus : 'offline',
      unsentCount,
      hasPulled,
      notices: notices.store.getState().all,
      deletion: isDeleting() ? 'pending' : 'none',
    };
  }

  async function retry() {
    await disk.flush();
    engine.endWaits();
    scheduler.endBackoff();
    await scheduler.request();
  }

  const store = createStore<SyncState>(() => ({
    ...facts(),
    retry,
    ...noticeAnswers(notices, replica, saveLog),
  }));

  function refresh() {
    const next = { ...store.getState(), ...facts() };
    if (!shallow(next, store.getState())) {
      store.setState(next);
    }
  }

  function reportDisk({ failures }: { failures: number }) {
    if (failures === 0) {
      notices.remove(DISK_NOTICE.id);
    } else if (failures === 1) {
      notices.add(DISK_NOTICE);
    }
  }

  const sources = [
    device,
    deletion,
    notices.store,
    replica.unsent,
    replica.progress,
    scheduler.health,
  ];
  const watchers = [
    ...sources.map(source => source.subscribe(refresh)),
    replica.unsent.subscribe((now, before) => now.count > before.count && scheduler.request()),
    // A discarded write may have held others up.
    notices.store.subscribe(
      (now, before) => now.all.length < before.all.length && scheduler.request(),
    ),
    device.subscribe((now, before) => now.online && !before.online && retry()),
    lifecycle.watch(activity => activity === 'active' && retry()),
    disk.health.subscribe(reportDisk),
  ];
  void retry();

  return {
    store,

    requestDeletion(): Promise<void> {
      deletion.setState({ isPending: true });
      return retry();
    },

    stop() {
      watchers.forEach(stopWatching => stopWatching());
      scheduler.stop();
      engine.endWaits();
    },
  };
}
