import { act, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { CANNED } from '../../../../dev/fakeBackend';
import { SYSTEM_SETTINGS_URL } from '../../../../dev/standIns/links';
import { openChat } from '../../../../dev/testing/chatScreen';
import { tap, type } from '../../../../dev/testing/gestures';
import { aPhone } from '../../../../dev/testing/renderApp';
import { bodiesSentTo, replaceReply } from '../../../../dev/testing/routeControls';

/** Presses the microphone button and keeps it down. Returns how to let go. */
async function hold() {
  const finger = createGestureController('hold-to-talk');
  await act(async () => {
    finger.begin();
    finger.activate();
  });
  return (translationX = 0) => act(async () => finger.end({ translationX }));
}

async function tapAndTalk() {
  await tap('Talk');
  await tap('Finish recording');
}

const recordingStarted = () => screen.findByLabelText('Finish recording');

/** What is left of a recording once the text box is back. */
async function traces(phone) {
  await screen.findByLabelText('Message');
  return { files: phone.recorder.filesOnPhone, uploads: bodiesSentTo('/transcribe', phone).length };
}

it('gives its haptic tap before the microphone is on', async () => {
  const phone = await openChat();
  phone.recorder.start = () => new Promise(() => {});
  await tap('Talk');
  await waitFor(() => expect(phone.haptics.felt).toEqual(['tap']));
});

describe('holding the button', () => {
  it('puts the transcript in the box, unsent', async () => {
    const phone = await openChat();
    const letGo = await hold();
    await recordingStarted();
    await letGo();
    expect(await screen.findByDisplayValue(CANNED.transcript)).toBeOnTheScreen();
    expect(bodiesSentTo('/chat', phone)).toEqual([]);
  });

  it('and sliding away cancels', async () => {
    const phone = await openChat();
    const letGo = await hold();
    await recordingStarted();
    await letGo(-120);
    expect(await traces(phone)).toEqual({ files: 0, uploads: 0 });
  });

  it('records nothing when it was let go for the permission prompt', async () => {
    const phone = await openChat();
    let answerPrompt;
    phone.recorder.requestPermission = () => new Promise(resolve => (answerPrompt = resolve));
    const letGo = await hold();
    await letGo();
    answerPrompt(true);
    await screen.findByText(/The microphone is ready/);
    expect(await traces(phone)).toEqual({ files: 0, uploads: 0 });
  });
});

describe('a transcript', () => {
  it('follows what was already typed', async () => {
    await openChat();
    await type('Message', 'Cramps, ');
    await tapAndTalk();
    expect(await screen.findByDisplayValue(`Cramps,\n${CANNED.transcript}`)).toBeOnTheScreen();
  });

  it('is logged with the source "voice", even after editing', async () => {
    const phone = await openChat();
    await tapAndTalk();
    await type('Message', 'headache today');
    await tap('Send');
    await tap('Confirm');
    await waitFor(() => expect(phone.onServer().logs).toMatchObject([{ source: 'voice' }]));
  });
});

describe('a recording', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  it('is deleted once it is transcribed', async () => {
    const phone = await openChat();
    await tapAndTalk();
    expect(await traces(phone)).toEqual({ files: 0, uploads: 1 });
  });

  it('is deleted when the upload fails', async () => {
    const phone = await openChat();
    phone.server.faults.failure = 'timeout';
    await tapAndTalk();
    await screen.findByText(/Couldn't turn that into text/);
    expect(phone.recorder.filesOnPhone).toBe(0);
  });

  it('counts down and finishes by itself at 60 seconds', async () => {
    await openChat();
    jest.useFakeTimers();
    await tap('Talk');
    await act(() => jest.advanceTimersByTimeAsync(59_000));
    expect(screen.getByText('1 s left')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByDisplayValue(CANNED.transcript)).toBeOnTheScreen();
  });

  it.each([
    ['on Cancel', () => tap('Cancel recording')],
    ['on leaving the tab', () => tap('Today').then(() => tap('Chat'))],
    ['in the background', phone => phone.lifecycle.setActivity('background')],
  ])('is thrown away %s', async (_when, interrupt) => {
    const phone = await openChat();
    await tap('Talk');
    await recordingStarted();
    await interrupt(phone);
    expect(await traces(phone)).toEqual({ files: 0, uploads: 0 });
  });

  it('is thrown away when the screen closes, as on being signed out', async () => {
    const phone = await openChat();
    await tap('Talk');
    await recordingStarted();
    await screen.unmountAsync();
    expect(phone.recorder.filesOnPhone).toBe(0);
  });
});

it('says so when it heard only silence', async () => {
  replaceReply('/transcribe', await openChat(), { code: 'no_speech', message: '' }, 422);
  await tapAndTalk();
  expect(await screen.findByText(/Didn't hear anything/)).toBeOnTheScreen();
});

it("leads to the phone's settings when the microphone is denied", async () => {
  const phone = await openChat();
  phone.recorder.allowed = false;
  await tap('Talk');
  await tap('Open settings');
  expect(phone.links.opened).toEqual([SYSTEM_SETTINGS_URL]);
});

it('records nothing when the server has no speech engine', async () => {
  const phone = aPhone();
  replaceReply('/capabilities', phone, { voice: false });
  await openChat({}, phone);
  await tap('Talk');
  expect(await screen.findByText(/Voice is not available/)).toBeOnTheScreen();
  expect(await traces(phone)).toEqual({ files: 0, uploads: 0 });
});
