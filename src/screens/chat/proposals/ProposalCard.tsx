import { daysBetween, type ProposedLog } from '@tidewren/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button, Columns, Icon, IconButton, Row, Stack, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useToday } from '../../../hooks/useStores';
import { SPACE, themedStyles } from '../../../theme';
import { Bubble } from '../components/Bubble';
import { ProposedEntries } from './ProposedEntries';
import { useProposal, type ProposalMessage } from './useProposal';

const NEAR_DAYS = ['today', 'yesterday'] as const;

/** "today's log", "yesterday's log" or "the log for Friday 19 March". */
function useLogName({ date }: ProposedLog): string {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.proposal.logs' });
  const dates = useDates();
  const name = NEAR_DAYS[daysBetween(date, useToday())];
  return name ? t(name) : t('other', { day: dates.full(date) });
}

export function ProposalCard({ message }: { message: ProposalMessage }) {
  return message.proposalState === 'pending' ? (
    <Pending message={message} />
  ) : (
    <Settled message={message} />
  );
}

function Pending({ message }: { message: ProposalMessage }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.proposal' });
  const styles = useStyles();
  const log = useLogName(message.proposedLog);
  const { confirm, edit, dismiss } = useProposal(message);
  return (
    <Bubble from="assistant" style={styles.pending}>
      <Row style={styles.title}>
        <Stack fill>
          <Text weight="bold" role="heading">
            {t('pending', { log })}
          </Text>
        </Stack>
        <IconButton kind="plain" glyph={X} label={t('dismiss')} onPress={dismiss} />
      </Row>
      <ProposedEntries proposal={message.proposedLog} />
      <Columns>
        <Button compact label={t('confirm')} onPress={confirm} />
        <Button compact kind="outline" label={t('edit')} onPress={edit} />
      </Columns>
    </Bubble>
  );
}

function Settled({ message }: { message: ProposalMessage }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.proposal' });
  const styles = useStyles();
  const log = useLogName(message.proposedLog);
  const isConfirmed = message.proposalState === 'confirmed';
  const color = isConfirmed ? 'brand' : 'muted';
  return (
    <Bubble from="assistant" style={[styles.settled, !isConfirmed && styles.dismissed]}>
      <Row>
        <Icon glyph={isConfirmed ? CircleCheck : CircleSlash} size={18} color={color} />
        <Text variant="label" weight="bold" color={color}>
          {t(isConfirmed ? 'confirmed' : 'dismissed', { log })}
        </Text>
      </Row>
      <ProposedEntries proposal={message.proposedLog} isSettled />
    </Bubble>
  );
}

const useStyles = themedStyles(colors => ({
  pending: { width: '100%', gap: SPACE.md, paddingBottom: SPACE.lg, borderColor: colors.brand },
  title: { marginVertical: -SPACE.xs, marginRight: -SPACE.md },
  settled: { gap: SPACE.sm },
  dismissed: { backgroundColor: colors.page },
}));
