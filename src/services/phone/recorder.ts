import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import Sound, { type AudioSet } from 'react-native-nitro-sound';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as uuid } from 'uuid';
import { oneAtATime } from '../../store/oneAtATime';
import type { Recorder, Recording } from '../recorder';
import { createCacheFolder, removeCached } from './cacheFolder';
import { loudness } from './loudness';

const MICROPHONE =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

/** On both platforms this preset is mono AAC in MP4, at 22 kHz and 64 kbit/s: 480 kB a minute. */
const SPEECH_QUALITY: AudioSet = { AudioQuality: 'low' };
const WITH_METERING = true;
const SECONDS_BETWEEN_LEVELS = 0.1;

const recordingAt = (path: string): Recording => ({
  attachTo: (form, field) =>
    form.append(field, { uri: `file://${path}`, name: 'voice.m4a', type: 'audio/mp4' }),
  discard: () => removeCached(path),
});

async function removeIfItFails(path: string, step: Promise<unknown>) {
  try {
    await step;
  } catch (error) {
    await removeCached(path);
    throw error;
  }
}

export function createRecorder(): Recorder {
  const folder = createCacheFolder('recordings');
  // A quick tap asks to stop while the microphone is still starting.
  const inTurn = oneAtATime();
  let pathInUse: string | null = null;

  async function start(onLevel: (level: number) => void) {
    if (pathInUse) {
      throw new Error('The recorder is already running');
    }
    const path = await folder.pathFor(`${uuid()}.m4a`);
    Sound.setSubscriptionDuration(SECONDS_BETWEEN_LEVELS);
    await removeIfItFails(path, Sound.startRecorder(path, SPEECH_QUALITY, WITH_METERING));
    Sound.addRecordBackListener(({ currentMetering }) => onLevel(loudness(currentMetering)));
    pathInUse = path;
    // Auto-lock can come sooner than the longest recording, and would end it.
    activateKeepAwake();
  }

  async function stop() {
    const path = pathInUse;
    if (!path) {
      throw new Error('The recorder is not running');
    }
    pathInUse = null;
    deactivateKeepAwake();
    Sound.removeRecordBackListener();
    await removeIfItFails(path, Sound.stopRecorder());
    return recordingAt(path);
  }

  return {
    requestPermission: async () => (await request(MICROPHONE)) === RESULTS.GRANTED,
    start: onLevel => inTurn(() => start(onLevel)),
    stop: () => inTurn(stop),
  };
}
