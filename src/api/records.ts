import type { BatchReply, BatchRequest, LogWrite, SyncReply } from '@tidewren/core';
import type { ChatMessage, DailyLog, Period } from '@tidewren/core';
import type { Client } from './client';
import { appliedOnce } from './idempotency';

const put = (path: string, record: { id: string }, key: string) => ({
  method: 'PUT',
  url: `${path}/${record.id}`,
  data: record,
  headers: appliedOnce(key),
});

export const recordsApi = (client: Client) => ({
  changesSince: (since: number) =>
    client.reply<SyncReply>('cursor', { method: 'GET', url: '/sync', params: { since } }),

  putLog: (log: LogWrite, key: string) =>
    client.reply<DailyLog>('symptomIds', put('/logs', log, key)),

  /** Null when the period was deleted before. */
  putPeriod: (period: Period, key: string) =>
    client.replyOrNull<Period>('startDate', put('/periods', period, key)),

  deletePeriod: (id: string, key: string) =>
    client.noContent({ method: 'DELETE', url: `/periods/${id}`, headers: appliedOnce(key) }),

  /** Null when the message was deleted before. */
  putMessage: (message: ChatMessage, key: string) =>
    client.replyOrNull<ChatMessage>('proposalState', put('/messages', message, key)),

  deleteMessages: (key: string) =>
    client.noContent({ method: 'DELETE', url: '/messages', headers: appliedOnce(key) }),

  addBatch: (data: BatchRequest, key: string) =>
    client.reply<BatchReply>('periods', {
      method: 'POST',
      url: '/batch',
      data,
      headers: appliedOnce(key),
    }),
});
