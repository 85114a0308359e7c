import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, Stack, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { SPACE } from '../../../theme';
import type { Dictation } from './useDictation';

/** Above the text box: how to end the recording, or why the last one came to nothing. */
export function VoiceHint({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.voice' });
  const { stage, grip, problem, forgetProblem } = dictation;
  if (stage === 'recording') {
    return (
      <Text variant="label" color={grip === 'slidAway' ? 'danger' : 'muted'} centered>
        {t(`grips.${grip}`)}
      </Text>
    );
  }
  return problem && <Problem problem={problem} onHide={forgetProblem} />;
}

interface ProblemProps {
  problem: NonNullable<Dictation['problem']>;
  onHide(): void;
}

function Problem({ problem, onHide }: ProblemProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const message = t(`chat.voice.problems.${problem}`);
  useAnnouncement(message);

  function openSettings() {
    onHide();
    void links.openSystemSettings();
  }

  return (
    <Card role="alert" style={styles.card}>
      <Row gap="xs" style={styles.message}>
        <Stack fill>
          <Text variant="label">{message}</Text>
        </Stack>
        <IconButton kind="plain" glyph={X} label={t('common.hideMessage')} onPress={onHide} />
      </Row>
      {problem === 'denied' && (
        <Button
          compact
          kind="outline"
          label={t('chat.voice.openSettings')}
          onPress={openSettings}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  message: { marginRight: -SPACE.md },
});
