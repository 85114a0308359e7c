export type { SyncNotice } from '../sync/notices';
export type { SyncState } from '../sync/syncStore';
export type { Write } from '../sync/writes';
export type { Account } from './account';
export { createStores, type Stores } from './createStores';
export { buildExport } from './records/buildExport';
export { allLogs, logOn, logsBetween, type RecordsState } from './records/records';
export type { SessionState } from './session/sessionStore';
