import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createClock } from '../../../src/services/clock';
import { firstWeekdayIn } from '../../../src/services/phone/firstWeekday';
import { sampleHealth } from '../../logins/sampleHealth';
import { createStandIns } from '../../standIns';
import { scriptedAppleSignIn } from '../../standIns/appleSignIn';
import { fixedHealth } from '../../standIns/health';
import { recordingLinks } from '../../standIns/links';
import { browserFiles } from './browserFiles';
import { browserKeychain } from './browserKeychain';
import { browserRecorder } from './browserRecorder';
import { browserSpeaker } from './browserSpeaker';
import { faultyBackend } from './faultyBackend';
import type { LaunchOptions } from './launchOptions';

function browserLocale() {
  const { region = 'US' } = new Intl.Locale(navigator.language).maximize();
  return { languageTag: navigator.language, region, firstWeekday: firstWeekdayIn(region) };
}

/** The in-memory phone, with the browser doing what it can for real. */
export function createBrowserPhone({ now, link }: LaunchOptions) {
  const clockShift = now ? new Date(now).getTime() - Date.now() : 0;
  const clock = createClock(() => new Date(Date.now() + clockShift));
  const faults = { offline: false, slow: false, failing: false, tokenExpired: false };
  return {
    ...createStandIns(),
    faults,
    // Only Apple can sign a token, so the server refuses this one.
    appleSignIn: scriptedAppleSignIn({ identityToken: '-', nonce: '-', authorizationCode: '-' }),
    backend: faultyBackend(faults),
    clock,
    files: browserFiles,
    health: fixedHealth(sampleHealth(clock.today())),
    keychain: browserKeychain,
    links: recordingLinks(link),
    locale: browserLocale(),
    recorder: browserRecorder(),
    speaker: browserSpeaker,
    storage: createAsyncStorage('tidewren'),
  };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;
