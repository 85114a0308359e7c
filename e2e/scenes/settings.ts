import { NO_ENTRIES } from '@tidewren/core';
import type { SwitchName } from '../../dev/preview/phone/switches';
import { aLog, aPeriod } from '../../dev/testing/factories';
import { TODAY } from '../../dev/testing/today';
import { NOTICES, type SyncNotice } from '../../src/sync/notices';
import type { Phone } from '../support/phone';
import { historyOf, taps, type Scenes } from './scene';

type Step = (phone: Phone) => Promise<unknown>;

const user = { periods: historyOf(3).periods, profile: { region: 'GB' } };

const after = (...steps: Step[]) => ({
  user,
  async steps(phone: Phone) {
    for (const step of steps) {
      await step(phone);
    }
  },
});

const turnOn = (name: SwitchName) => (phone: Phone) => phone.setSwitch(name, true);
const see = (words: string) => (phone: Phone) => phone.shows(words);

/** Stores the notices as the app would have, since each takes a different fault to cause. */
const restartWith =
  (...notices: SyncNotice[]) =>
  async (phone: Phone) => {
    const keys = await phone.page.evaluate(() => window.phone.storage.getAllKeys());
    const account = keys.join().match(/accounts\/[^/]+\//)?.[0];
    const rows = Object.fromEntries(
      notices.map(notice => [account + NOTICES + notice.id, JSON.stringify(notice)]),
    );
    await phone.page.evaluate(added => window.phone.storage.setMany(added), rows);
    await phone.restart();
    await phone.offers('Settings');
  };

async function lockOut(phone: Phone) {
  await taps('Settings', 'App lock')(phone);
  await phone.setSwitch('unlockFails', true);
  await phone.leaveFor(60);
  await phone.shows("didn't confirm it's you");
}

const TWO_NOTES: SyncNotice = {
  id: 'notes',
  kind: 'notesTooLong',
  date: TODAY,
  mine: 'Slept badly, and the cramps came back after lunch. '.repeat(10),
  theirs: 'A long walk helped, and so did a hot-water bottle. '.repeat(10),
};

export const settingsScenes: Scenes = {
  'settings-top': after(taps('Settings')),
  'settings-defaults': after(taps('Settings', 'Cycle defaults')),
  'settings-pause': after(taps('Settings', 'Pause estimates', 'After birth')),
  'settings-unsent': after(
    turnOn('offline'),
    taps('Settings', 'Hide the fertile window', 'Sign out'),
  ),
  'settings-delete': after(taps('Settings', 'Delete everything')),
  'settings-deleting': after(
    turnOn('offline'),
    taps('Settings', 'Delete everything', 'Delete account'),
  ),
  'reminders-on': after(taps('Settings', 'Reminders', 'Before a period', 'Daily check-in')),
  'reminders-time': after(taps('Settings', 'Reminders', 'Daily check-in', 'Check-in time')),
  'reminders-denied': after(
    turnOn('notificationsDenied'),
    taps('Settings', 'Reminders', 'Daily check-in'),
    see('Open phone settings'),
  ),
  'lock-no-passcode': after(turnOn('noPasscode'), taps('Settings', 'App lock')),
  'lock-refused': after(lockOut),
  'lock-way-out': after(lockOut, taps("Can't unlock?")),
  'lock-cover': after(taps('Settings', 'App lock'), turnOn('background')),
  'sync-offline': after(turnOn('offline')),
  'sync-conflicts': after(
    restartWith(
      { id: 'a', kind: 'periodsTakenBack', reason: 'overlap', periods: [aPeriod('2027-03-03')] },
      {
        id: 'b',
        kind: 'writeFailing',
        write: { kind: 'saveLog', log: aLog(TODAY), base: NO_ENTRIES },
      },
      { id: 'c', kind: 'periodsTakenBack', reason: 'deleted', periods: [aPeriod('2027-01-20')] },
      TWO_NOTES,
    ),
  ),
  'sync-storage': after(
    restartWith(
      { id: 'a', kind: 'diskFailing' },
      { id: 'b', kind: 'unreadable', isOnServer: true },
      { id: 'c', kind: 'unreadable', isOnServer: false },
    ),
  ),
  'sync-two-notes': after(restartWith(TWO_NOTES), taps('Choose a note')),
};
