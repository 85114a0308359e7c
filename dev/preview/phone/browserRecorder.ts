import { loudness } from '../../../src/services/phone/loudness';
import type { Recorder, Recording } from '../../../src/services/recorder';

const MS_BETWEEN_LEVELS = 100;

/** A tone that swells and fades, so that the level meter moves. It is never played aloud. */
function swellingTone(audio: AudioContext): MediaStream {
  const tone = new OscillatorNode(audio, { frequency: 220 });
  const swell = new OscillatorNode(audio, { frequency: 0.7 });
  const volume = new GainNode(audio, { gain: 0 });
  const output = audio.createMediaStreamDestination();
  swell.connect(new GainNode(audio, { gain: 0.2 })).connect(volume.gain);
  tone.connect(volume).connect(output);
  tone.start();
  swell.start();
  return output.stream;
}

const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });

const release = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

async function browserAllowsMicrophone() {
  try {
    release(await openMicrophone());
    return true;
  } catch {
    return false;
  }
}

function levelIn(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return loudness(20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

/** Starts recording the stream, and returns how to stop. */
function record(stream: MediaStream, audio: AudioContext, onLevel: (level: number) => void) {
  const analyser = new AnalyserNode(audio, { fftSize: 256 });
  audio.createMediaStreamSource(stream).connect(analyser);
  const meter = setInterval(() => onLevel(levelIn(analyser)), MS_BETWEEN_LEVELS);
  const media = new MediaRecorder(stream);
  const recorded = new Promise<BlobEvent>(resolve => (media.ondataavailable = resolve));
  media.start();

  return async (): Promise<Recording> => {
    clearInterval(meter);
    media.stop();
    const { data } = await recorded;
    release(stream);
    await audio.close();
    return {
      attachTo: (form, field) => form.append(field, data),
      // The audio is only ever in memory.
      discard: async () => {},
    };
  };
}

/** Records from the microphone when a real engine will listen, and otherwise needs none. */
export function browserRecorder(): Recorder & { allowed: boolean } {
  const usesMicrophone = Boolean(import.meta.env.SPEECH_URL);
  let stop = (): Promise<Recording> => Promise.reject(new Error('The recorder is not running'));

  return {
    allowed: true,
    async requestPermission() {
      return this.allowed && (!usesMicrophone || browserAllowsMicrophone());
    },
    async start(onLevel) {
      const audio = new AudioContext();
      stop = record(usesMicrophone ? await openMicrophone() : swellingTone(audio), audio, onLevel);
    },
    stop: () => stop(),
  };
}
