import { sampleHistory, steadyHabits, type Habits } from '../../dev/logins/sampleHistory';
import type { AccountSeed } from '../../dev/logins/seedAccount';
import { anEmail } from '../../dev/testing/factories';
import { TODAY } from '../../dev/testing/today';
import type { Phone } from '../support/phone';
import type { PhoneOptions, Stage } from '../support/stage';

/** One state of one screen. Each is checked for accessibility, and can be photographed. */
export interface Scene {
  user: AccountSeed | 'signedOut' | 'signingUp';
  /** Gets from the first screen to the state. */
  steps?(phone: Phone, stage: Stage): Promise<unknown>;
}

export type Scenes = Record<string, Scene>;

/** Regular cycles with logs, and today as day 22 unless told otherwise. */
export const historyOf = (cycleCount: number, habits?: Partial<Habits>) =>
  sampleHistory(TODAY, { ...steadyHabits(cycleCount), ...habits });

/** Steps that tap these controls in turn. */
export const taps =
  (...names: (string | RegExp)[]) =>
  async (phone: Phone) => {
    for (const name of names) {
      await phone.tap(name);
    }
  };

function phoneFor({ user }: Scene, stage: Stage, options: PhoneOptions): Promise<Phone> {
  if (user === 'signedOut') {
    return stage.newPhone(options);
  }
  return user === 'signingUp'
    ? stage.phoneOf(anEmail(), options)
    : stage.signedInPhone(user, options);
}

/** Waits until fonts have loaded and what the last change set off has been drawn. */
export const settle = ({ page }: Phone) =>
  page.evaluate(() =>
    document.fonts.ready.then(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestIdleCallback(() => resolve(null), { timeout: 2000 })),
        ),
    ),
  );

export async function reachScene(scene: Scene, stage: Stage, options: PhoneOptions = {}) {
  const phone = await phoneFor(scene, stage, options);
  await scene.steps?.(phone, stage);
  await settle(phone);
  return phone;
}
