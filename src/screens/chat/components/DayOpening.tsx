import { phaseInsight, type Day } from '@tidewren/core';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Notice, Row, Stack, Text } from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { useToday } from '../../../hooks/useStores';
import { SPACE } from '../../../theme';
import { HealthPeriodsOffer } from './HealthPeriodsOffer';
import { Reply } from './Reply';

/** The day's name. Today also opens with the insight for this point in the cycle. */
export function DayOpening({ day }: { day: Day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const isToday = day === useToday();
  return (
    <Stack gap="md">
      <Text variant="caption" weight="semibold" color="muted" role="heading" centered>
        {isToday ? t('common.today') : dates.full(day)}
      </Text>
      {isToday && <Insight />}
      {isToday && <HealthPeriodsOffer />}
    </Stack>
  );
}

/** It can rest on Apple Health data, so it is never stored as a message, synced or sent. */
function Insight() {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.downloading' });
  const hasPulled = useSync(sync => sync.hasPulled);
  const { title, text, articleId } = phaseInsight(useOverview());
  if (!hasPulled) {
    return <Notice glyph={CloudDownload} title={t('title')} message={t('message')} />;
  }
  return (
    <Reply
      text={text}
      articleId={articleId}
      heading={
        <Row style={styles.heading}>
          <Icon glyph={Sparkles} size={18} color="brand" />
          <Text weight="bold" color="brand" role="heading">
            {title}
          </Text>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.xs },
});
