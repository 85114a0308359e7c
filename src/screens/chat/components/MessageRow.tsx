import type { ChatMessage, Day } from '@tidewren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../../components/ui';
import { ProposalCard } from '../proposals/ProposalCard';
import { Bubble } from './Bubble';
import { DayOpening } from './DayOpening';
import { EmergencyReply } from './EmergencyReply';
import { Reply } from './Reply';

interface Props {
  message: ChatMessage;
  /** Given for the first message of a day. */
  opensDay?: Day;
}

export const MessageRow = memo(({ message, opensDay }: Props) => (
  <Stack gap="md">
    {opensDay && <DayOpening day={opensDay} />}
    <Message message={message} />
  </Stack>
));

function Message({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const { role, text, proposedLog, emergencyKind, articleId } = message;
  if (proposedLog) {
    return <ProposalCard message={{ ...message, proposedLog }} />;
  }
  if (role === 'user') {
    return (
      <Bubble from="user" accessible role="group" aria-label={t('chat.youSaid', { text })}>
        <Text color="onBrand">{text}</Text>
      </Bubble>
    );
  }
  return emergencyKind ? (
    <EmergencyReply text={text} kind={emergencyKind} />
  ) : (
    <Reply text={text} articleId={articleId} />
  );
}
