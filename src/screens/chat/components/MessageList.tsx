import type { ChatMessage } from '@tidewren/core';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useStores';
import { SPACE } from '../../../theme';
import { dayOf } from '../messages';
import type { Conversation } from '../useConversation';
import { useRevealNewest } from '../useRevealNewest';
import { DayOpening } from './DayOpening';
import { MessageRow } from './MessageRow';
import { TypingIndicator } from './TypingIndicator';
import { Unanswered } from './Unanswered';
import { Welcome } from './Welcome';

const spaced = (row: ReactNode) => <View style={styles.row}>{row}</View>;

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { messages, isAnswering, unanswered, retry } = conversation;
  const { clock } = useServices();
  const today = useToday();
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const revealing = useRevealNewest(newestFirst);
  const [newest] = newestFirst;
  const hasTalkedToday = newest !== undefined && dayOf(newest, clock) >= today;

  function renderMessage({ item, index }: ListRenderItemInfo<ChatMessage>) {
    const day = dayOf(item, clock);
    const previous = newestFirst[index + 1];
    const isSameDay = previous && dayOf(previous, clock) === day;
    return spaced(<MessageRow message={item} opensDay={isSameDay ? undefined : day} />);
  }

  // The list is upside down: its header comes after the newest message, and its footer on top.
  return (
    <FlatList
      {...revealing}
      inverted
      tabIndex={0}
      data={newestFirst}
      renderItem={renderMessage}
      windowSize={7}
      // Clipping an inverted list's rows can crash Android when the screen is left.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {isAnswering && spaced(<TypingIndicator />)}
          {unanswered &&
            spaced(<Unanswered text={unanswered.text} onRetry={() => retry(unanswered)} />)}
          {!hasTalkedToday && spaced(<DayOpening day={today} />)}
        </>
      }
      ListFooterComponent={newest ? null : <Welcome />}
      ListFooterComponentStyle={styles.welcome}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACE.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  row: { paddingBottom: SPACE.md },
  welcome: { flexGrow: 1, justifyContent: 'center' },
});
