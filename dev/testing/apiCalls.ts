import type { BatchRequest, ChatMessage, DailyLog, LogEntries } from '@tidewren/core';
import type { Period, SyncReply } from '@tidewren/core';
import type { AxiosInstance } from 'axios';

export const putLog = (http: AxiosInstance, log: DailyLog, base: LogEntries | null = null) =>
  http.put(`/logs/${log.id}`, { ...log, base });

export const putPeriod = (http: AxiosInstance, period: Period) =>
  http.put(`/periods/${period.id}`, period);

export const putMessage = (http: AxiosInstance, message: ChatMessage) =>
  http.put(`/messages/${message.id}`, message);

export const postBatch = (http: AxiosInstance, records: Partial<BatchRequest>) =>
  http.post('/batch', { periods: [], logs: [], ...records });

export const pull = async (http: AxiosInstance, since?: number) =>
  (await http.get<SyncReply>('/sync', { params: { since } })).data;

export const withToken = (http: AxiosInstance, token: string): AxiosInstance =>
  http.create({ headers: { Authorization: `Bearer ${token}` } });

/** Sending a request twice with this client is a retry. */
export const withOneKey = (http: AxiosInstance): AxiosInstance =>
  http.create({ headers: { 'Idempotency-Key': 'one-key' } });

/** For `toMatchObject` on a response. */
export const refusal = (status: number, code: string) => ({ status, data: { code } });
