import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import { getLocales } from 'react-native-localize';
import { oneAtATime } from '../../store/oneAtATime';
import type { Speaker } from '../speaker';

/** Replies are in English whatever the phone's language, and another voice would garble them. */
const englishVoice = () =>
  getLocales().find(({ languageCode }) => languageCode === 'en')?.languageTag ?? 'en-US';

async function startSaying(text: string) {
  await Speech.stop();
  return Speech.speak(text, { language: englishVoice(), ducking: true });
}

const endOf = (utteranceId: string) =>
  new Promise<void>((resolve, reject) => {
    const settleBy = (settle: () => void) => (event: EventProps) => {
      if (event.id === utteranceId) {
        subscriptions.forEach(subscription => subscription.remove());
        settle();
      }
    };
    const subscriptions = [
      Speech.onFinish(settleBy(resolve)),
      Speech.onStopped(settleBy(resolve)),
      Speech.onError(settleBy(() => reject(new Error('The phone could not speak')))),
    ];
  });

export function createSpeaker(): Speaker {
  const inTurn = oneAtATime();

  return {
    speak: async text => endOf(await inTurn(() => startSaying(text))),
    stop: () => inTurn(() => Speech.stop()),
  };
}
