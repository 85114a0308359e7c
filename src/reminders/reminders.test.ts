import { screen, waitFor } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '../../dev/standIns/links';
import { aPeriod } from '../../dev/testing/factories';
import { tap } from '../../dev/testing/gestures';
import { aPhone, launchSignedIn, restartApp } from '../../dev/testing/renderApp';

const BEFORE_PERIOD = 'Before a period';
const DAILY = 'Daily check-in';
const A_MINUTE_LATER = '2027-03-22T10:01';

/** For a user whose period is due on 29 March. */
async function turnOn(reminder, onPhone = aPhone()) {
  const phone = await launchSignedIn({ periods: [aPeriod('2027-03-01')] }, onPhone);
  await tap('Settings');
  await tap('Reminders');
  await tap(reminder);
  return phone;
}

async function launchWith(reminder, onPhone) {
  const phone = await turnOn(reminder, onPhone);
  await waitFor(() => expect(phone.notifications.scheduled).not.toEqual([]));
  return phone;
}

const timesOn = phone => phone.notifications.scheduled.map(({ at }) => at);

it('says nothing about periods on the lock screen', async () => {
  const phone = await launchWith(BEFORE_PERIOD);
  await tap(DAILY);
  const words = phone.notifications.scheduled.map(({ title, body }) => `${title} ${body}`);
  expect(words.join(' ')).not.toMatch(/period|cycle|bleed|flow|fertil|symptom|due|late/i);
});

it("spells the time by the phone's locale", async () => {
  const locale = { languageTag: 'en-US', region: 'US', firstWeekday: 0 };
  await launchWith(DAILY, { ...aPhone(), locale });
  expect(screen.getByText(/^8:00\sPM$/)).toBeOnTheScreen();
});

describe('rescheduling', () => {
  it('follows a changed lead at once', async () => {
    const phone = await launchWith(BEFORE_PERIOD);
    await tap('Increase: Days before');
    expect(timesOn(phone)).toEqual([new Date('2027-03-26T18:00')]);
  });

  it('follows a period that comes early at once', async () => {
    const phone = await launchWith(BEFORE_PERIOD);
    await tap('Back');
    await tap('Back');
    await tap('Period started');
    expect(timesOn(phone)).toEqual([new Date('2027-04-10T18:00')]);
  });

  it('drops the one before a period when estimates are paused', async () => {
    const phone = await launchWith(BEFORE_PERIOD);
    await tap('Back');
    await tap('Pause estimates');
    await tap('Pregnancy');
    await tap('Pause');
    expect(timesOn(phone)).toEqual([]);
  });

  it('reaches a day further on each new day', async () => {
    const phone = await launchWith(DAILY);
    await phone.returnAt('2027-03-23T10:00');
    expect(timesOn(phone).at(-1)).toEqual(new Date('2027-05-22T20:00'));
  });

  it('follows the phone to another time zone', async () => {
    const traveller = aPhone();
    const { instantAt } = traveller.clock;
    let hoursEast = 0;
    traveller.clock.instantAt = (...time) => new Date(instantAt(...time) - hoursEast * 3_600_000);
    const phone = await launchWith(BEFORE_PERIOD, traveller);
    hoursEast = 5;
    await phone.returnAt(A_MINUTE_LATER);
    expect(timesOn(phone)).toEqual([new Date('2027-03-27T13:00')]);
  });

  it('leaves an unchanged plan alone', async () => {
    const phone = await launchWith(DAILY);
    const { scheduled } = phone.notifications;
    await phone.returnAt(A_MINUTE_LATER);
    expect(phone.notifications.scheduled).toBe(scheduled);
  });

  it('tries again on the next return after the phone failed', async () => {
    const phone = await launchWith(BEFORE_PERIOD);
    jest.spyOn(phone.notifications, 'replaceAll').mockRejectedValueOnce(new Error('No alarms'));
    await tap('Increase: Days before');
    await screen.findByText(/Couldn't update your reminders/);
    await phone.returnAt(A_MINUTE_LATER);
    expect(timesOn(phone)).toEqual([new Date('2027-03-26T18:00')]);
  });
});

describe('ending', () => {
  it('ends on signing out', async () => {
    const phone = await launchWith(DAILY);
    await tap('Back');
    await tap('Sign out');
    await screen.findByText('Welcome');
    expect(timesOn(phone)).toEqual([]);
  });

  it('ends when the server ends the session', async () => {
    const phone = await launchWith(DAILY);
    phone.server.faults.failure = 'unauthorized';
    await phone.returnAt(A_MINUTE_LATER);
    await screen.findByText('Welcome');
    expect(timesOn(phone)).toEqual([]);
  });

  it('ends when the session was lost while the app was closed', async () => {
    const phone = await launchWith(DAILY);
    await phone.keychain.clearToken();
    await restartApp(phone);
    expect(timesOn(phone)).toEqual([]);
  });
});

describe('with notifications denied', () => {
  async function launchDenied() {
    const denying = aPhone();
    denying.notifications.allowed = false;
    const phone = await turnOn(BEFORE_PERIOD, denying);
    await screen.findByText('Notifications are not allowed');
    return phone;
  }

  it("links to the phone's settings", async () => {
    const phone = await launchDenied();
    await tap('Open phone settings');
    expect(phone.links.opened).toEqual([SYSTEM_SETTINGS_URL]);
  });

  it('starts as soon as they are allowed there', async () => {
    const phone = await launchDenied();
    phone.notifications.allowed = true;
    await phone.returnAt(A_MINUTE_LATER);
    await waitFor(() => expect(timesOn(phone)).toEqual([new Date('2027-03-27T18:00')]));
  });
});
