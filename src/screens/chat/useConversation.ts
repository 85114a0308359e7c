import { useMutation } from '@tanstack/react-query';
import { buildChatContext, findWarningSign, LIMITS, signInMessage } from '@tidewren/core';
import type { ChatMessage, ChatReply } from '@tidewren/core';
import { useEffect } from 'react';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { useOverview } from '../../hooks/useOverview';
import { useServices } from '../../hooks/useServices';
import { plainText } from './markdown';
import { historyOf, newMessage, partsOfReply, type InputSource } from './messages';
import { useAnnounce } from './useAnnounce';

const WARM_UP_DELAY_MS = 500;

interface Asking {
  question: ChatMessage;
  earlier: ChatMessage[];
  source: InputSource;
}

/** The first check for warning signs builds an index, which no message should have to wait for. */
function useWarmWarningSigns() {
  useEffect(() => {
    const timer = setTimeout(() => findWarningSign('Hello'), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}

export function useConversation() {
  const account = useAccount();
  const announce = useAnnounce();
  const overview = useOverview();
  const { clock } = useServices();
  const messages = useRecords(records => records.messages);
  useWarmWarningSigns();

  function showReply(reply: ChatReply, { question, source }: Asking) {
    // In the meantime the chat may have been cleared, or an emergency may have taken over.
    if (account.records.getState().messages.at(-1)?.id !== question.id) {
      return;
    }
    partsOfReply(reply, source).forEach(part => account.saveMessage(newMessage(part, clock)));
    announce(plainText(reply.text));
  }

  const request = useMutation({
    mutationFn: ({ question, earlier }: Asking) =>
      account.api.assistant.chat({
        message: question.text,
        today: overview.history.today,
        history: historyOf(earlier),
        context: buildChatContext(overview),
      }),
    onSuccess: showReply,
  });

  const last = messages.at(-1);
  const lastAsked = request.variables?.question.id === last?.id ? request.variables : undefined;
  const isAnswering = request.isPending && lastAsked !== undefined;
  const unanswered = last?.role === 'user' && !isAnswering ? last : undefined;

  /** False when the message has to wait or is too long. An emergency is answered all the same. */
  function send(text: string, source: InputSource): boolean {
    const sign = text.length <= LIMITS.replyLength ? signInMessage(text, overview) : null;
    const emergency = sign?.level === 'emergency' ? sign : null;
    if (!emergency && (isAnswering || text.length > LIMITS.chatMessageLength)) {
      return false;
    }

    const question = newMessage({ role: 'user', text }, clock);
    const asking = { question, earlier: messages, source };
    account.saveMessage(question);
    if (emergency) {
      const { advice, kind } = emergency;
      showReply({ text: advice, emergency: true, emergencyKind: kind, proposedLogs: [] }, asking);
    } else {
      request.mutate(asking);
    }
    return true;
  }

  function retry(question: ChatMessage) {
    request.mutate(lastAsked ?? { question, earlier: messages.slice(0, -1), source: 'chat' });
  }

  return { messages, isAnswering, unanswered, send, retry };
}

export type Conversation = ReturnType<typeof useConversation>;
