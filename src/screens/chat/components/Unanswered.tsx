import { signInMessage } from '@tidewren/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOverview } from '../../../hooks/useOverview';
import { useOnline } from '../../../hooks/useStores';
import { Bubble } from './Bubble';
import { Reply } from './Reply';

/** Follows a message that got no reply. Advice to see someone does not wait for one. */
export function Unanswered({ text, onRetry }: { text: string; onRetry(): void }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { pauseReason } = useOverview();
  const sign = useMemo(() => signInMessage(text, { pauseReason }), [text, pauseReason]);
  const label = `${t('chat.noAnswer')} ${t('common.tryAgain')}`;
  useAnnouncement(label);

  return (
    <Stack gap="md">
      {sign && <Reply text={sign.advice} />}
      <Touchable label={label} disabled={!isOnline} onPress={onRetry}>
        <Bubble from="assistant">
          <Row>
            <Icon glyph={RotateCw} size={16} color="danger" />
            <Text variant="label">
              {t('chat.noAnswer')}{' '}
              <Text variant="label" weight="bold" color="brand">
                {t('common.tryAgain')}
              </Text>
            </Text>
          </Row>
        </Bubble>
      </Touchable>
    </Stack>
  );
}
