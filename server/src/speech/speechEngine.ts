import { z } from 'zod';
import { postToEngine, type EngineSettings } from '../engine';

export interface SpeechEngine {
  transcribe(audio: File, signal: AbortSignal): Promise<string>;
}

const transcriptionSchema = z.object({ text: z.string() });

/** Speaks to whisper.cpp, speaches or any other server of `/v1/audio/transcriptions`. */
export function createSpeechEngine(settings: EngineSettings): SpeechEngine {
  return {
    async transcribe(audio, signal) {
      // No `prompt` is sent: Whisper repeats it back when it hears nothing.
      const body = new FormData();
      body.set('file', audio);
      body.set('language', 'en');
      if (settings.model) {
        body.set('model', settings.model);
      }
      const reply = await postToEngine(settings, { path: 'audio/transcriptions', body, signal });
      return transcriptionSchema.parse(reply).text;
    },
  };
}
