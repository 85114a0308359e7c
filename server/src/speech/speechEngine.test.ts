import { startLoopbackEngine } from '../../../dev/testing/loopbackEngine';
import { createSpeechEngine } from './speechEngine';

let engine;
beforeEach(async () => {
  engine = await startLoopbackEngine();
  engine.respondWith({ text: 'Cramps today.' });
});
afterEach(() => engine.close());

const transcribe = () =>
  createSpeechEngine({ url: engine.url, model: 'whisper' }).transcribe(
    new File(['sound'], 'recording.m4a'),
    new AbortController().signal,
  );

test('uploads the audio with the model and the language', async () => {
  await transcribe();

  const [{ path, headers, body }] = engine.requests;
  const { file, ...fields } = Object.fromEntries(await new Response(body, { headers }).formData());
  expect(path).toBe('/v1/audio/transcriptions');
  expect(await file.text()).toBe('sound');
  expect(fields).toEqual({ model: 'whisper', language: 'en' });
});

test("gives the engine's text", async () => {
  expect(await transcribe()).toBe('Cramps today.');
});

test('fails when the engine reports an error with status 200, as whisper.cpp can', async () => {
  engine.respondWith({ error: 'failed to read audio data' });

  await expect(transcribe()).rejects.toThrow();
});
