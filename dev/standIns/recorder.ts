import type { Recorder } from '../../src/services/recorder';

export interface ScriptedRecorder extends Recorder {
  allowed: boolean;
  /** Recordings that were made and not yet discarded. */
  filesOnPhone: number;
  /** Acts as sound reaching the microphone. */
  hear(level: number): void;
}

export function scriptedRecorder(): ScriptedRecorder {
  let listener: ((level: number) => void) | undefined;
  const recorder: ScriptedRecorder = {
    allowed: true,
    filesOnPhone: 0,
    hear: level => listener?.(level),
    requestPermission: async () => recorder.allowed,
    async start(onLevel) {
      listener = onLevel;
      recorder.filesOnPhone += 1;
    },
    async stop() {
      listener = undefined;
      return {
        attachTo: (form, field) => form.append(field, 'recorded audio'),
        async discard() {
          recorder.filesOnPhone -= 1;
        },
      };
    },
  };
  return recorder;
}
