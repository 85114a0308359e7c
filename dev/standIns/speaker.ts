import type { Speaker } from '../../src/services/speaker';

export interface SilentSpeaker extends Speaker {
  spoken: string[];
}

/** Keeps "speaking" until it is stopped. */
export function silentSpeaker(): SilentSpeaker {
  const spoken: string[] = [];
  let finish: (() => void) | undefined;
  return {
    spoken,
    speak(text) {
      finish?.();
      spoken.push(text);
      return new Promise(resolve => (finish = resolve));
    },
    stop: async () => finish?.(),
  };
}
