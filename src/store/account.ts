import type { Profile } from '@tidewren/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../api';
import { openNotices } from '../sync/notices';
import { openReplica } from '../sync/replica';
import { startSync, type SyncState } from '../sync/syncStore';
import { accountPrefix } from './accountKeys';
import { openFolder } from './disk/folder';
import { persistedStores } from './disk/persisted';
import type { Phone } from './phone';
import { recordActions, type RecordActions } from './records/actions';
import { importRecords, type ImportedRecords } from './records/importRecords';
import type { RecordsState } from './records/records';

/** Everything of the signed-in user's that the screens work with. */
export interface Account extends RecordActions, ReturnType<typeof persistedStores> {
  uid: string;
  api: Api;
  records: StoreApi<RecordsState>;
  sync: StoreApi<SyncState>;
  /** `onProgress` gets the share that is done, up to 1. */
  importRecords(records: ImportedRecords, onProgress: (share: number) => void): Promise<void>;
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount(
  phone: Phone,
  api: Api,
  profile: Profile,
  onErased: () => Promise<void>,
) {
  const folder = await openFolder(phone.disk, accountPrefix(profile.uid));
  const notices = openNotices(folder);
  const replica = openReplica(folder, profile);
  const actions = recordActions(replica, phone.clock);
  const sync = startSync({
    phone,
    api,
    folder,
    replica,
    notices,
    saveLog: actions.saveLog,
    onErased,
  });

  const account: Account = {
    ...actions,
    ...persistedStores(folder),
    uid: profile.uid,
    api,
    records: replica.records,
    sync: sync.store,
    importRecords: (records, onProgress) => importRecords(replica, records, onProgress),
  };

  return {
    account,
    requestDeletion: sync.requestDeletion,
    stop() {
      sync.stop();
      folder.close();
    },
  };
}
