import { buildChatContext, suggestedQuestions, type ChatMessage } from '@tidewren/core';
import { takeRightWhile } from 'es-toolkit/array';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';
import { useServices } from '../../../hooks/useServices';
import { SPACE } from '../../../theme';
import { dayOf } from '../messages';

interface Props {
  messages: ChatMessage[];
  disabled: boolean;
  onAsk(question: string): void;
}

/** Questions that fit the phase and have not been asked today. */
export function Suggestions({ messages, disabled, onAsk }: Props) {
  const { clock } = useServices();
  const overview = useOverview();
  const saidToday = takeRightWhile(
    messages,
    message => dayOf(message, clock) === overview.history.today,
  );
  // A question gives the phase away, so it is chosen from what the assistant may know.
  const questions = suggestedQuestions(buildChatContext(overview)).filter(
    question => !saidToday.some(({ text }) => text === question),
  );
  const last = saidToday.at(-1);
  const wouldDistract = last?.emergencyKind !== undefined || last?.proposalState === 'pending';
  if (questions.length === 0 || wouldDistract) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {questions.map(question => (
        <Chip key={question} label={question} disabled={disabled} onPress={() => onAsk(question)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
