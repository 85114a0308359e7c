import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { Deferred, IconButton, ScreenFrame, Stack, useOpenSheet } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { Banner } from './components/Banner';
import { ChatMenu } from './components/ChatMenu';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { useConversation } from './useConversation';
import { useCycleEyebrow } from './useCycleEyebrow';
import { useOnLeave } from './useOnLeave';

export function ChatScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const eyebrow = useCycleEyebrow();
  const conversation = useConversation();
  const { speaker } = useServices();
  useOnLeave(speaker.stop);

  return (
    <ScreenFrame
      eyebrow={eyebrow}
      title={t('common.tabs.Chat')}
      action={
        <IconButton
          glyph={Ellipsis}
          label={t('chat.menu.title')}
          onPress={() => openSheet(<ChatMenu />)}
        />
      }
    >
      <Banner />
      <Stack fill>
        <Deferred>
          <MessageList conversation={conversation} />
        </Deferred>
      </Stack>
      <Composer conversation={conversation} />
    </ScreenFrame>
  );
}
