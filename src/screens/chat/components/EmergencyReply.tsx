import type { EmergencyKind } from '@tidewren/core';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { HelpLines } from '../../../components/HelpLines';
import { Card, IconTile, Row, Stack, Text } from '../../../components/ui';
import { useColors } from '../../../theme';
import { ReadAloudButton } from './ReadAloudButton';
import { ReplyText } from './ReplyText';

export function EmergencyReply({ text, kind }: { text: string; kind: EmergencyKind }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.help' });
  const borderColor = useColors().danger;
  const isMedical = kind === 'medical';
  // The numbers follow the first paragraph, so that nobody has to scroll for them.
  const [callNow = '', ...advice] = text.split('\n\n');

  return (
    <Card style={{ borderColor }}>
      <Row gap="md">
        <IconTile glyph={isMedical ? Siren : HeartHandshake} tone="danger" />
        <Stack fill>
          <Text variant="subheading" role="heading">
            {t(isMedical ? 'title' : 'notAlone')}
          </Text>
        </Stack>
        <ReadAloudButton text={text} />
      </Row>
      <ReplyText>{callNow}</ReplyText>
      <HelpLines withCrisisLine={!isMedical} />
      {advice.length > 0 && <ReplyText>{advice.join('\n\n')}</ReplyText>}
    </Card>
  );
}
