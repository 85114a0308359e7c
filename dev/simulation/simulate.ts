import { HEALTH_OFF, type ExportFile } from '@tidewren/core';
import { dequal } from 'dequal';
import { buildExport } from '../../src/store';
import { withToken } from '../testing/apiCalls';
import type { TestServer } from '../testing/testServer';
import { seededDice } from './dice';
import { headlessPhone, idle, MINUTE, type HeadlessPhone } from './headlessPhone';
import { createLedger } from './ledger';
import { createUser } from './user';
import { createWire, type Fate } from './wire';

const STEPS = 300;
const MOST_CALM_ROUNDS = 20;
const CLOCKS = [
  '2026-05-10T12:00:00Z',
  '2026-05-10T11:53:00Z',
  '2021-01-01T00:00:00Z',
  '2035-12-31T23:59:00Z',
];

const FATES: [number, Fate][] = [
  [30, 'delivered'],
  [6, 'slowReply'],
  [3, 'lostRequest'],
  [4, 'lostReply'],
  [2, 'lateRequest'],
  [2, 'errorBefore'],
  [1, 'errorAfter'],
  [1, 'rateLimited'],
  [1, 'captivePortal'],
];

export interface Outcome {
  /** Empty when the phones end equal and no edit is missing. */
  problems: string[];
  /** What happened, in order. */
  events: string[];
}

const isSignedIn = (phone: HeadlessPhone) => phone.session().status === 'signedIn';

const isAtRest = (phone: HeadlessPhone) =>
  isSignedIn(phone) && phone.sync().status === 'synced' && phone.sync().notices.length === 0;

function disagreements(phones: HeadlessPhone[], onServer: ExportFile): string[] {
  const files = phones.map(phone =>
    buildExport(phone.records(), { settings: HEALTH_OFF, samples: [] }),
  );
  // The server lists messages of the same millisecond in any order.
  const unordered = (file: ExportFile) => ({ ...file, messages: new Set(file.messages) });
  const checks = {
    'a phone never finished syncing': phones.every(isAtRest),
    'the phones differ': files.every(file => dequal(file, files[0])),
    'a phone differs from the server': files.every(file =>
      dequal(unordered(file), unordered(onServer)),
    ),
  };
  return Object.entries(checks).flatMap(([problem, passes]) => (passes ? [] : problem));
}

/** Three phones of one new account edit through faults, then sync in peace. The seed decides all. */
export async function simulate(server: TestServer, seed: number): Promise<Outcome> {
  const dice = seededDice(seed);
  const ledger = createLedger();
  const user = createUser(dice, ledger);
  const { email, http } = await server.signUp();
  const wire = createWire(server, email, user.onMessagesCleared);
  const phones = [1, 2, 3].map(() => headlessPhone(wire.backend, dice.pick(CLOCKS)));
  const events: string[] = [];

  async function signInIfNeeded(phone: HeadlessPhone) {
    if (!isSignedIn(phone)) {
      await phone.session().signInWithCode({ email, code: 'any' });
    }
  }

  async function edit(phone: HeadlessPhone) {
    await signInIfNeeded(phone);
    await user.edit(phone);
  }

  async function answerNotices(phone: HeadlessPhone) {
    await signInIfNeeded(phone);
    events.push(...user.answerNotices(phone));
  }

  async function movePacket() {
    if (wire.packetCount() > 0) {
      const fate = dice.weighted(FATES);
      events.push(fate);
      await wire.move(dice.between(0, wire.packetCount() - 1), fate);
    }
  }

  async function expireToken(phone: HeadlessPhone) {
    await withToken(server.http, (await phone.keychain.readToken()) ?? '').post(
      '/auth/sign-out',
      {},
    );
  }

  /** The app dies after it hears from the server, and before it has stored what it heard. */
  async function crash(phone: HeadlessPhone) {
    phone.storage.setFull(true);
    await movePacket();
    await idle();
    await phone.kill();
    phone.storage.setFull(false);
    await phone.launch();
  }

  const steps: [number, [string, (phone: HeadlessPhone) => unknown]][] = [
    [110, ['network', movePacket]],
    [45, ['edit', edit]],
    [20, ['wait', phone => phone.pass(MINUTE)]],
    [6, ['foreground', phone => phone.returnToForeground()]],
    [6, ['connection', phone => phone.setOnline(dice.chance(60))]],
    [5, ['notices', answerNotices]],
    [3, ['restart', phone => phone.restart()]],
    [3, ['crash', crash]],
    [2, ['clock', phone => phone.setClock(dice.pick(CLOCKS))]],
    [2, ['expiry', expireToken]],
  ];

  async function calmRound() {
    for (const phone of phones) {
      await answerNotices(phone);
      await phone.setOnline(true);
      await phone.pass(MINUTE);
      await phone.returnToForeground();
    }
    while (wire.packetCount() > 0) {
      await wire.move(0, 'delivered');
      await idle();
    }
  }

  for (const phone of phones) {
    await phone.launch();
  }
  for (let count = 0; count < STEPS; count++) {
    const [name, step] = dice.weighted(steps);
    events.push(name);
    await step(dice.pick(phones));
    await idle();
  }
  let rounds = 0;
  do {
    await calmRound();
  } while (!phones.every(isAtRest) && ++rounds < MOST_CALM_ROUNDS);
  // Each phone has sent all; now each pulls what the others sent last.
  await calmRound();

  const { data: end } = await http.get<ExportFile>('/export');
  return { problems: [...disagreements(phones, end), ...ledger.problemsIn(end)], events };
}
