import { LIMITS } from '@tidewren/core';
import { BufferSource, Input, MP4, WAVE, WEBM } from 'mediabunny';
import { ApiError } from '../apiError';

/** A phone stops recording a moment after its timer does. */
const GRACE_SECONDS = 2;

const FILE_KINDS = [
  { format: MP4, name: 'recording.m4a', type: 'audio/mp4' },
  { format: WEBM, name: 'recording.webm', type: 'audio/webm' },
  { format: WAVE, name: 'recording.wav', type: 'audio/wav' },
];

async function inspect(bytes: Buffer) {
  const formats = FILE_KINDS.map(kind => kind.format);
  const input = new Input({ formats, source: new BufferSource(bytes) });
  const format = await input.getFormat();
  const tracks = await input.getTracks();
  return {
    kind: FILE_KINDS.find(kind => kind.format === format),
    isAudio: tracks.length > 0 && tracks.every(track => track.isAudioTrack()),
    seconds: await input.computeDuration(),
  };
}

/** Judges an upload by its bytes. The name and type that it came with are never passed on. */
export async function readRecording(bytes: Buffer): Promise<File> {
  const media = await inspect(bytes).catch(() => null);
  if (!media?.kind || !media.isAudio) {
    throw new ApiError('unsupported_media', {
      message: 'The recording must be audio in m4a, WebM or WAV.',
    });
  }
  if (media.seconds > LIMITS.recordingSeconds + GRACE_SECONDS) {
    throw new ApiError('too_large', {
      message: `The recording is longer than ${LIMITS.recordingSeconds} seconds.`,
    });
  }
  return new File([new Uint8Array(bytes)], media.kind.name, { type: media.kind.type });
}
