import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useToast } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { plainText } from '../markdown';

export function ReadAloudButton({ text }: { text: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.readAloud' });
  const toast = useToast();
  const { speaker } = useServices();
  const [isSpeaking, setSpeaking] = useState(false);

  function speak() {
    setSpeaking(true);
    speaker
      .speak(plainText(text))
      .catch(() => toast({ message: t('failed'), isError: true }))
      .finally(() => setSpeaking(false));
  }

  return isSpeaking ? (
    <IconButton kind="plain" glyph={CircleStop} label={t('stop')} onPress={speaker.stop} />
  ) : (
    <IconButton kind="plain" glyph={Volume2} label={t('start')} onPress={speak} />
  );
}
