import { act } from '@testing-library/react-native';
import axios from 'axios';
import { delay } from 'es-toolkit/promise';
import type { Faults } from '../fakeBackend/transport';
import type { TestPhone } from './renderApp';

export const bodiesSentTo = (path: string, { server }: TestPhone) =>
  server.requests.filter(request => request.path === path).map(request => request.body);

export function failOn(path: string, { server }: TestPhone, failure: Faults['failure']) {
  server.faults.failure = failure;
  server.faults.appliesTo = request => request.path === path;
}

/** Has the backend give this reply on a route, in place of its own. */
export function replaceReply(path: string, { backend }: TestPhone, data: unknown, status = 200) {
  backend.interceptors.response.use(response =>
    response.config.url === path ? { ...response, data, status } : response,
  );
}

/** Keeps the replies on a route from arriving, and returns how to let them through. */
export function holdReplies(path: string, { backend }: TestPhone) {
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  const send = axios.getAdapter(backend.defaults.adapter);
  backend.defaults.adapter = async request => {
    const response = await send(request);
    if (request.url === path) {
      await released;
    }
    return response;
  };
  return () =>
    act(async () => {
      release();
      await delay(0);
    });
}
