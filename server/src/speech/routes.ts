import multipart from '@fastify/multipart';
import { LIMITS, type CapabilitiesReply, type TranscriptReply } from '@tidewren/core';
import type { FastifyRequest } from 'fastify';
import { ApiError, invalidField } from '../apiError';
import type { ServerParts } from '../buildServer';
import { callEngine } from '../engine';
import type { Api } from '../http/api';
import { limitPerMinute } from '../http/limitPerMinute';
import { readRecording } from './recording';
import { spokenWords } from './spokenWords';

/** The upload is held in memory for this request, and never written anywhere. */
async function uploadedAudio(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media');
  }
  const refuseBrokenUpload = () => Promise.reject(new ApiError('invalid_input'));
  const upload = await request.file().catch(refuseBrokenUpload);
  if (upload?.fieldname !== 'audio') {
    throw invalidField(['audio'], 'must be a file');
  }
  const bytes = await upload.toBuffer().catch(refuseBrokenUpload);
  if (upload.file.truncated) {
    throw new ApiError('too_large', {
      message: `The recording is larger than ${LIMITS.audioBytes / 1024 ** 2} MB.`,
    });
  }
  return bytes;
}

export function addTranscribeRoute(api: Api, { settings, speechEngine }: ServerParts): void {
  // In a scope of its own, so that no other route takes uploads.
  api.register(async (scope: Api) => {
    await scope.register(multipart, {
      limits: { fileSize: LIMITS.audioBytes, files: 1, fields: 0 },
      throwFileSizeLimit: false,
    });
    scope.addHook('onRequest', limitPerMinute(scope, 'user', settings.chatsPerMinute));

    scope.post('/transcribe', async (request): Promise<TranscriptReply> => {
      if (!speechEngine) {
        throw new ApiError('voice_unavailable');
      }
      const recording = await readRecording(await uploadedAudio(request));
      const transcript = await callEngine(signal => speechEngine.transcribe(recording, signal));
      const text = spokenWords(transcript);
      if (!text) {
        throw new ApiError('no_speech');
      }
      return { text };
    });
  });
}

export function addCapabilitiesRoute(api: Api, { speechEngine }: ServerParts): void {
  api.get('/capabilities', (): CapabilitiesReply => ({ voice: speechEngine !== null }));
}
