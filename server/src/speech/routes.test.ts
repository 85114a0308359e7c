import { LIMITS } from '@tidewren/core';
import { mediaFile, silentWav } from '../../../dev/testing/audio';
import { withToken } from '../../../dev/testing/apiCalls';
import { startTestServer } from '../../../dev/testing/testServer';

const speechEngine = { transcribe: jest.fn() };
let server;
let user;

beforeAll(async () => {
  server = await startTestServer({ speechEngine });
});
beforeEach(async () => {
  speechEngine.transcribe.mockReset().mockResolvedValue(' Cramps today.\n');
  user = await server.signUp();
});
afterAll(() => server.close());

function upload(bytes, { http = user.http, field = 'audio' } = {}) {
  const form = new FormData();
  form.set(field, new Blob([bytes], { type: 'audio/mp4' }), 'sam-jones.m4a');
  return http.post('/transcribe', form);
}

test.each(['tone.m4a', 'tone.webm'])('transcribes %s', async name => {
  const { data } = await upload(mediaFile(name));

  expect(data).toEqual({ text: 'Cramps today.' });
});

test('hands the engine the same bytes, named for what they are', async () => {
  await upload(mediaFile('tone.webm'));

  const [file] = speechEngine.transcribe.mock.lastCall;
  expect([file.name, file.type]).toEqual(['recording.webm', 'audio/webm']);
  expect(Buffer.from(await file.arrayBuffer())).toEqual(mediaFile('tone.webm'));
});

test('allows a recording that ran a moment past the limit', async () => {
  expect((await upload(await silentWav(61))).status).toBe(200);
});

test('refuses an overlong recording before the engine hears it', async () => {
  const { data } = await upload(await silentWav(63));

  expect(data).toEqual({ code: 'too_large', message: 'The recording is longer than 60 seconds.' });
  expect(speechEngine.transcribe).not.toHaveBeenCalled();
});

test('refuses an oversized upload', async () => {
  const { data } = await upload(Buffer.alloc(LIMITS.audioBytes + 1));

  expect(data).toEqual({ code: 'too_large', message: 'The recording is larger than 5 MB.' });
});

test.each([
  ['text', Buffer.from('not audio at all')],
  ['an empty file', Buffer.alloc(0)],
  ['a video', mediaFile('video.mp4')],
  ['a recording that was cut off', mediaFile('tone.m4a').subarray(0, 200)],
])('refuses %s, whatever type it claims', async (_, bytes) => {
  expect((await upload(bytes)).data.code).toBe('unsupported_media');
});

test('refuses a body that is not a form', async () => {
  expect((await user.http.post('/transcribe', { audio: '' })).data.code).toBe('unsupported_media');
});

test('refuses a form that is broken', async () => {
  const { data } = await user.http.post('/transcribe', Buffer.from('--edge\r\nnonsense'), {
    headers: { 'content-type': 'multipart/form-data; boundary=edge' },
  });

  expect(data.code).toBe('invalid_input');
});

test('names the field when the audio is missing', async () => {
  const { data } = await upload(mediaFile('tone.m4a'), { field: 'file' });

  expect(data).toEqual({ code: 'invalid_input', message: 'audio: must be a file' });
});

test('answers no_speech for silence', async () => {
  speechEngine.transcribe.mockResolvedValue('[BLANK_AUDIO]');

  expect((await upload(await silentWav(1))).data.code).toBe('no_speech');
});

test('answers engine_failed when the engine fails', async () => {
  speechEngine.transcribe.mockRejectedValue(new Error('down'));

  expect((await upload(mediaFile('tone.m4a'))).data.code).toBe('engine_failed');
});

test('needs a session', async () => {
  expect((await upload(mediaFile('tone.m4a'), { http: server.http })).status).toBe(401);
});

test('says that voice is on when an engine is set', async () => {
  expect((await server.http.get('/capabilities')).data).toEqual({ voice: true });
});

describe('with no engine', () => {
  let mute;
  beforeAll(async () => {
    mute = await server.startCopy({ speechEngine: null });
  });

  test('says that voice is off', async () => {
    expect((await mute.http.get('/capabilities')).data).toEqual({ voice: false });
  });

  test('answers voice_unavailable', async () => {
    const { data } = await upload(mediaFile('tone.m4a'), {
      http: withToken(mute.http, user.token),
    });

    expect(data.code).toBe('voice_unavailable');
  });
});
