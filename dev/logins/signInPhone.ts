import type { VerifyRequest } from '@tidewren/core';
import type { Services } from '../../src/services';
import { createStores } from '../../src/store';

/** Leaves the phone as if its user had signed in, synced and closed the app. */
export async function signInPhone(services: Services, request: VerifyRequest): Promise<void> {
  const { session, start, stop } = createStores(services);
  await start();
  await session.getState().signOut();
  await session.getState().signInWithCode(request);
  await session.getState().account?.sync.getState().retry();
  await stop();
}
