import { LIMITS, toStorableText } from '@tidewren/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ErrorText, IconButton, Row, Stack, useToast } from '../../../components/ui';
import { useOnline } from '../../../hooks/useStores';
import { SPACE } from '../../../theme';
import type { Conversation } from '../useConversation';
import { useDraft } from '../useDraft';
import { MicButton } from '../voice/MicButton';
import { useDictation } from '../voice/useDictation';
import { VoiceBar } from '../voice/VoiceBar';
import { VoiceHint } from '../voice/VoiceHint';
import { MessageField } from './MessageField';
import { Suggestions } from './Suggestions';

export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.composer' });
  const isOnline = useOnline();
  const toast = useToast();
  const draft = useDraft();
  const dictation = useDictation(draft.addTranscript);
  const text = toStorableText(draft.text).trim();
  const isDictating = dictation.stage !== 'idle';
  const hasText = text !== '';
  const isTooLong = text.length > LIMITS.chatMessageLength;

  function send(message: string) {
    if (conversation.send(message, draft.source)) {
      draft.clear();
      dictation.forgetProblem();
      // Makes room for the reply.
      Keyboard.dismiss();
    } else if (!isTooLong) {
      toast({ message: t('stillAnswering'), isError: true });
    }
  }

  return (
    <Stack gap="sm" style={styles.composer}>
      {isOnline && !hasText && !isDictating && !dictation.problem && (
        <Suggestions
          messages={conversation.messages}
          disabled={conversation.isAnswering}
          onAsk={send}
        />
      )}
      {isTooLong && <ErrorText>{t('tooLong', { limit: LIMITS.chatMessageLength })}</ErrorText>}
      <VoiceHint dictation={dictation} />
      <Row align="flex-end">
        {isDictating ? (
          <VoiceBar dictation={dictation} />
        ) : (
          <MessageField value={draft.text} onChange={draft.type} disabled={!isOnline} />
        )}
        <MicButton dictation={dictation} isMain={!hasText} disabled={!isOnline} />
        {hasText && !isDictating && (
          <IconButton
            kind="primary"
            glyph={ArrowUp}
            label={t('send')}
            disabled={!isOnline}
            onPress={() => send(text)}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
