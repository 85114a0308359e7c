import type { AxiosInstance } from 'axios';
import { createFakeBackend } from '../fakeBackend';
import { withToken } from '../testing/apiCalls';
import { anEmail, aProfileRequest } from '../testing/factories';
import { startTestServer } from '../testing/testServer';

interface Backend {
  /** Signed out. Resolves whatever the status. */
  http: AxiosInstance;
  mailedCode(email: string): string | undefined;
  close?(): Promise<void>;
}

const STARTERS: Record<string, () => Promise<Backend>> = {
  'the real server': async () => {
    const { http, mail, close } = await startTestServer();
    return { http, mailedCode: email => mail.lastTo(email).code, close };
  },
  'the fake': async () => {
    const { http, mailedCode } = createFakeBackend();
    return { http: http.create({ validateStatus: null }), mailedCode };
  },
};

function stepsOn(backend: () => Backend) {
  const verify = (email: string, code?: string) =>
    backend().http.post('/auth/verify', { email, code });
  const askForMail = (email: string) => backend().http.post('/auth/email', { email });

  async function getCode(email: string) {
    await askForMail(email);
    return backend().mailedCode(email);
  }

  async function signIn(email = anEmail()) {
    const { data } = await verify(email, await getCode(email));
    return withToken(backend().http, data.token);
  }

  async function signUp(email?: string) {
    const http = await signIn(email);
    await http.put('/profile', aProfileRequest());
    return http;
  }

  return { signedOut: () => backend().http, askForMail, getCode, verify, signIn, signUp };
}

/** Runs the tests that `define` declares against the real server, and again against the fake. */
export function onBothBackends(define: (steps: ReturnType<typeof stepsOn>) => void): void {
  describe.each(Object.entries(STARTERS))('%s', (_name, start) => {
    let backend: Backend;
    beforeAll(async () => {
      backend = await start();
    });
    afterAll(() => backend.close?.());
    define(stepsOn(() => backend));
  });
}
