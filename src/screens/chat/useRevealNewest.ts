import type { ChatMessage } from '@tidewren/core';
import { useRef } from 'react';
import type { FlatList } from 'react-native';

/** Props that scroll an inverted list to each new message, and a long reply to its first line. */
export function useRevealNewest(newestFirst: ChatMessage[]) {
  const ref = useRef<FlatList<ChatMessage>>(null);
  const newest = newestFirst.find(message => !message.proposedLog);
  const revealedId = useRef(newest?.id);

  const scrollToBottom = () => ref.current?.scrollToOffset({ offset: 0, animated: false });

  function onContentSizeChange() {
    if (!newest || newest.id === revealedId.current) {
      return;
    }
    revealedId.current = newest.id;
    if (newest.role === 'user') {
      scrollToBottom();
    } else {
      // By the next frame the reply has been measured.
      requestAnimationFrame(() =>
        ref.current?.scrollToItem({ item: newest, viewPosition: 1, animated: false }),
      );
    }
  }

  return { ref, onContentSizeChange, onScrollToIndexFailed: scrollToBottom };
}
