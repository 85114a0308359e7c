import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  LinkRow,
  ListCard,
  Sheet,
  useOpenSheet,
  useSheet,
} from '../../../components/ui';
import { useAccount, useRecords } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { HelpSheet } from './HelpSheet';
import { WhatItSeesSheet } from './WhatItSeesSheet';

export function ChatMenu() {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat' });
  const openSheet = useOpenSheet();
  const { close } = useSheet();
  const hasMessages = useRecords(records => records.messages.length > 0);

  function goTo(sheet: ReactNode) {
    close();
    openSheet(sheet);
  }

  return (
    <Sheet title={t('menu.title')}>
      <ListCard>
        <LinkRow
          glyph={Eye}
          label={t('sees.title')}
          hint={t('menu.seesHint')}
          onPress={() => goTo(<WhatItSeesSheet />)}
        />
        <LinkRow
          glyph={Phone}
          label={t('help.title')}
          hint={t('menu.helpHint')}
          onPress={() => goTo(<HelpSheet />)}
        />
        {hasMessages && (
          <LinkRow
            glyph={Trash}
            tone="danger"
            label={t('menu.clear')}
            onPress={() => goTo(<ClearHistorySheet />)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

function ClearHistorySheet() {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.clear' });
  const account = useAccount();
  const { speaker } = useServices();

  function clear() {
    account.clearMessages();
    // Its stop button goes with the reply that is being read.
    void speaker.stop();
  }

  return (
    <ConfirmSheet
      destructive
      glyph={Trash}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={clear}
    />
  );
}
