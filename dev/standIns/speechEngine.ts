import type { SpeechEngine } from '../../server/src/speech/speechEngine';
import { CANNED } from '../fakeBackend/cannedAssistant';

/** Hears the same words in every recording. */
export const cannedSpeechEngine: SpeechEngine = {
  transcribe: async () => CANNED.transcript,
};
