import { LIMITS } from '@tidewren/core';
import type { ChatMessage, ChatReply, ChatRequest, Day } from '@tidewren/core';
import { v4 as uuid } from 'uuid';
import type { Clock } from '../../services/clock';

/** How a message was put in. What it logs gets the same source. */
export type InputSource = 'chat' | 'voice';

type MessageContent = Pick<ChatMessage, 'role' | 'text'> & Partial<ChatMessage>;

export const newMessage = (content: MessageContent, clock: Clock): ChatMessage => ({
  id: uuid(),
  createdAt: clock.now().toISOString(),
  proposedLog: null,
  proposalState: 'none',
  ...content,
});

/** The reply's words, then a message for each day that it proposes to log. */
export const partsOfReply = (
  { text, emergencyKind, articleId, proposedLogs }: ChatReply,
  source: InputSource,
): MessageContent[] => [
  { role: 'assistant', text, emergencyKind, articleId },
  ...proposedLogs.map((log): MessageContent => ({
    role: 'assistant',
    text: '',
    proposedLog: { ...log, source },
    proposalState: 'pending',
  })),
];

export const historyOf = (earlier: ChatMessage[]): ChatRequest['history'] =>
  earlier
    .slice(-LIMITS.chatHistoryMessages)
    .filter(message => !message.proposedLog)
    .map(({ role, text }) => ({ role, text }));

export const dayOf = ({ createdAt }: ChatMessage, clock: Clock): Day =>
  clock.localTimestamp(new Date(createdAt)).slice(0, 10);
