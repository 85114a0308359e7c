import { CYCLE_PHASES, symptomQuestion } from '@tidewren/core';
import type { CyclePhase, PhaseShare, SymptomShares } from '@tidewren/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EstimateReminder } from '../../../components/EstimateReminder';
import {
  Badge,
  Button,
  Card,
  PercentBar,
  Row,
  Sheet,
  Stack,
  Text,
  useSheet,
} from '../../../components/ui';
import { useAskInChat } from '../../../hooks/useAskInChat';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { useColors } from '../../../theme';

/** The counts behind a row of the heatmap, and a question for Chat. */
export function SymptomSheet({
  symptom,
  cycleCount,
}: {
  symptom: SymptomShares;
  cycleCount: number;
}) {
  const { t } = useTranslation();
  const { close } = useSheet();
  const askInChat = useAskInChat();
  const question = symptomQuestion(symptom.id);

  function ask() {
    close();
    askInChat(question);
  }

  return (
    <Sheet
      title={t(`catalog.symptoms.${symptom.id}`)}
      footer={<Button glyph={MessageCircle} label={question} onPress={ask} />}
    >
      <Card>
        <Stack gap="lg">
          {CYCLE_PHASES.map(phase => (
            <PhaseCount key={phase} phase={phase} share={symptom.shares[phase]} />
          ))}
        </Stack>
        <EstimateReminder />
      </Card>
      <Text variant="caption" color="muted">
        {t('insights.symptom.basis', { count: cycleCount })}
      </Text>
    </Sheet>
  );
}

function PhaseCount({ phase, share }: { phase: CyclePhase; share: PhaseShare }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.symptom' });
  const phaseName = usePhaseName();
  const { shape, tint } = useColors().tones[phase];
  const { days, phaseDays, percent, isTypical } = share;
  return (
    <Stack gap="xs" accessible>
      <Row spread wrap>
        <Row wrap style={styles.name}>
          <Text weight="semibold">{phaseName(phase)}</Text>
          {isTypical && <Badge tone={phase} label={t('typical')} />}
        </Row>
        <Text variant="label" color="muted">
          {t('count', { days, count: phaseDays })}
        </Text>
      </Row>
      <PercentBar percent={percent} color={shape} trackColor={tint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
});
