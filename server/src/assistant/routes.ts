import { chatRequestSchema } from '@tidewren/core';
import type { ServerParts } from '../buildServer';
import type { Api } from '../http/api';
import { limitPerMinute } from '../http/limitPerMinute';
import { answerChat } from './answerChat';

export function addChatRoute(api: Api, { settings, languageModel }: ServerParts): void {
  api.post(
    '/chat',
    {
      schema: { body: chatRequestSchema },
      onRequest: limitPerMinute(api, 'user', settings.chatsPerMinute),
    },
    // The session is not handed on, so nothing in the pipeline can know who is asking.
    ({ body }) => answerChat(body, languageModel),
  );
}
