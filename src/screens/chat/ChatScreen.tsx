import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenFrame, useOpenSheet } from '../../components/ui';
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
      <MessageList conversation={conversation} />
      <Composer conversation={conversation} />
    </ScreenFrame>
  );
}
