import { buildChatContext, phaseInsight, suggestedQuestions } from '@tidewren/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Card, Chip, Icon, Row, Text } from '../../../components/ui';
import { useAskInChat } from '../../../hooks/useAskInChat';
import { useOverview } from '../../../hooks/useOverview';

const QUESTIONS_SHOWN = 3;

/** What is typical for this user in this phase, and questions that lead on to Chat. */
export function InsightCard() {
  const askInChat = useAskInChat();
  const overview = useOverview();
  if (overview.estimate?.status === 'outOfDate') {
    // The prompt to add a period already says all that can be said.
    return null;
  }
  const { title, text } = phaseInsight(overview);
  // A question gets sent, so it must not rest on Health data.
  const questions = suggestedQuestions(buildChatContext(overview)).slice(0, QUESTIONS_SHOWN);

  return (
    <Card>
      <Row>
        <Icon glyph={Sparkles} color="brand" />
        <Text weight="bold" color="brand" role="heading">
          {title}
        </Text>
      </Row>
      <Text>{text}</Text>
      <Row wrap>
        {questions.map(question => (
          <Chip
            key={question}
            label={question}
            glyph={MessageCircle}
            onPress={() => askInChat(question)}
          />
        ))}
      </Row>
    </Card>
  );
}
