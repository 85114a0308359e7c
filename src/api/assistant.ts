import type { CapabilitiesReply, ChatReply, ChatRequest, TranscriptReply } from '@tidewren/core';
import type { Client } from './client';

const timeout = 30_000;

export const assistantApi = (client: Client) => ({
  chat: (data: ChatRequest) =>
    client.reply<ChatReply>('proposedLogs', { method: 'POST', url: '/chat', data, timeout }),

  /** The form holds the recording in its `audio` field. */
  transcribe: (form: FormData) =>
    client.reply<TranscriptReply>('text', {
      method: 'POST',
      url: '/transcribe',
      data: form,
      // Otherwise axios calls a form URL-encoded, and Android refuses to send it.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout,
    }),

  capabilities: () =>
    client.reply<CapabilitiesReply>('voice', { method: 'GET', url: '/capabilities' }),
});
