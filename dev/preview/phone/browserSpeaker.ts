import type { Speaker } from '../../../src/services/speaker';

/** The browser reports a speech that was stopped as one of these errors. */
const STOPPED: SpeechSynthesisErrorCode[] = ['canceled', 'interrupted'];

export const browserSpeaker: Speaker = {
  speak: text =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en';
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        STOPPED.includes(error) ? resolve() : reject(new Error(error));
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    }),

  stop: async () => speechSynthesis.cancel(),
};
