import { ERROR_STATUS, type ErrorCode } from '@tidewren/core';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { signInByEmail } from '../../server/src/auth/sessions';
import type { TestServer } from '../testing/testServer';

export type Fate =
  | 'delivered'
  | 'slowReply'
  | 'lostRequest'
  | 'lostReply'
  | 'lateRequest'
  | 'errorBefore'
  | 'errorAfter'
  | 'rateLimited'
  | 'captivePortal';

type Request = InternalAxiosRequestConfig;
type Reply = Pick<AxiosResponse, 'status' | 'data'>;

/** A request or a reply on its way. Only a request that a phone still waits for heeds the fate. */
type Packet = (fate: Fate) => Promise<unknown>;

const errorReply = (code: ErrorCode): Reply => ({
  status: ERROR_STATUS[code],
  data: { code, message: code },
});

export type Wire = ReturnType<typeof createWire>;

/** The network between the phones and the real server. Nothing moves until it is told to. */
export function createWire(server: TestServer, email: string, onMessagesCleared: () => void) {
  const packets: Packet[] = [];
  const keysSeen = new Set<unknown>();

  async function reachServer({ method, url, params, data, headers }: Request): Promise<Reply> {
    const reply = await server.http.request({ method, url, params, data, headers });
    const key = headers.get('Idempotency-Key');
    if (url === '/messages' && reply.status === 204 && !keysSeen.has(key)) {
      keysSeen.add(key);
      onMessagesCleared();
    }
    return { status: reply.status, data: reply.data };
  }

  /** What the phone hears back. Null is a network failure. */
  async function outcome(request: Request, fate: Fate): Promise<Reply | null> {
    switch (fate) {
      case 'delivered':
      case 'slowReply':
        return reachServer(request);
      case 'lostRequest':
        return null;
      case 'lostReply':
        await reachServer(request);
        return null;
      case 'lateRequest':
        packets.push(() => reachServer(request));
        return null;
      case 'errorBefore':
        return errorReply('internal');
      case 'errorAfter':
        await reachServer(request);
        return errorReply('internal');
      case 'rateLimited':
        return errorReply('rate_limited');
      case 'captivePortal':
        return { status: 200, data: '<html>Sign in to this Wi-Fi</html>' };
    }
  }

  const travel = (request: Request) =>
    new Promise<Reply | null>(resolve => {
      packets.push(async fate => {
        const reply = await outcome(request, fate);
        return fate === 'slowReply' ? packets.push(async () => resolve(reply)) : resolve(reply);
      });
    });

  async function adapter(config: Request): Promise<AxiosResponse> {
    // A run signs in more often than the server would mail one address.
    const reply =
      config.url === '/auth/verify'
        ? { status: 200, data: await signInByEmail(server.database, email) }
        : await travel(config);
    if (!reply) {
      throw new Error('Network Error');
    }
    return { ...reply, statusText: '', headers: {}, config };
  }

  return {
    backend: axios.create({ adapter }),
    packetCount: () => packets.length,
    async move(index: number, fate: Fate) {
      const [packet] = packets.splice(index, 1);
      await packet?.(fate);
    },
  };
}
