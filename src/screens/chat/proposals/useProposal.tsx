import { addEntries, entriesOf, hasEntries, logEntriesSchema, NO_ENTRIES } from '@tidewren/core';
import type { ChatMessage, LogEntries, ProposedLog } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useOpenSheet, useToast } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { logOn } from '../../../store';
import { LogSheet } from '../../log/LogSheet';
import { useFlowOffer } from '../../periods/useFlowOffer';
import { useProposedPeriod } from './useProposedPeriod';

export type ProposalMessage = ChatMessage & { proposedLog: ProposedLog };

/** What the user can do with a pending proposal. */
export function useProposal(message: ProposalMessage) {
  const { t } = useTranslation();
  const account = useAccount();
  const offerPeriod = useFlowOffer();
  const openSheet = useOpenSheet();
  const savePeriod = useProposedPeriod();
  const toast = useToast();
  const { haptics } = useServices();
  const { date, period, source = 'chat', ...entries } = message.proposedLog;

  const storedLog = (): LogEntries => logOn(account.records.getState(), date) ?? NO_ENTRIES;

  /** Says so when the day cannot hold any more. */
  function checkRoomFor(added: Partial<LogEntries>): boolean {
    const hasRoom = logEntriesSchema.safeParse(addEntries(storedLog(), added)).success;
    if (!hasRoom) {
      const openLog = () => openSheet(<LogSheet date={date} />);
      toast({
        message: t('chat.proposal.noRoom'),
        isError: true,
        actions: [{ label: t('chat.proposal.openLog'), onPress: openLog }],
      });
    }
    return hasRoom;
  }

  /** The card keeps what was really saved. If that is nothing, it stays open. */
  function settle(saved: Partial<LogEntries>) {
    const savedPeriod = period && savePeriod(period, date) ? period : undefined;
    if (savedPeriod || hasEntries(addEntries(NO_ENTRIES, saved))) {
      const proposedLog = { ...saved, date, source, period: savedPeriod };
      account.saveMessage({ ...message, proposedLog, proposalState: 'confirmed' });
    }
  }

  function confirm() {
    if (!checkRoomFor(entries)) {
      return;
    }
    account.saveLog(date, addEntries(storedLog(), entries), source);
    haptics.tap();
    settle(entries);
    if (!period) {
      offerPeriod(date, entries.flow ?? null);
    }
  }

  function onSaved() {
    const log = entriesOf(storedLog());
    // The day's own note is never copied into the chat.
    settle({ ...log, note: log.note && entries.note });
  }

  function edit() {
    // A note that is too long can be shortened in the sheet.
    if (checkRoomFor({ ...entries, note: '' })) {
      openSheet(<LogSheet date={date} proposal={{ entries, source, onSaved }} />);
    }
  }

  const dismiss = () => account.saveMessage({ ...message, proposalState: 'dismissed' });

  return { confirm, edit, dismiss };
}
