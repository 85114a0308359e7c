import { NO_ENTRIES } from '@tidewren/core';
import { sampleHistory, steadyHabits } from '../../dev/logins/sampleHistory';
import { idle } from '../../dev/simulation/headlessPhone';
import { editLog, signedInPhone, TODAY } from '../../dev/simulation/signedInPhone';
import { aMessage, aPeriod } from '../../dev/testing/factories';
import { allLogs, logOn } from '../store';

/** `phone` is offline; `other` is online. */
async function twoPhones(seed) {
  const setUp = await signedInPhone(seed);
  await setUp.phone.setOnline(false);
  return { ...setUp, other: await setUp.anotherPhone() };
}

const textsOn = phone => phone.records().messages.map(message => message.text);

describe('a new phone', () => {
  const history = sampleHistory(TODAY, steadyHabits(60));

  test('gets the whole history', async () => {
    const { phone } = await signedInPhone(history);

    expect(allLogs(phone.records())).toEqual(history.logs);
    expect(phone.records().periods).toEqual(history.periods);
  });

  test('goes on with a download that broke off', async () => {
    const { anotherPhone, backend, fail } = await signedInPhone(history);
    fail('unreachable', request => request.query.since > 0);
    const phone = await anotherPhone();
    expect(phone.sync().hasPulled).toBe(false);
    fail(null);

    await phone.restart();

    expect(phone.sync().hasPulled).toBe(true);
    expect(allLogs(phone.records())).toHaveLength(history.logs.length);
    expect(backend.requests.filter(request => request.query.since === 0)).toHaveLength(1);
  });
});

describe('logs', () => {
  test('edits to one day from both phones survive', async () => {
    const { phone, other } = await twoPhones();
    await editLog(phone, { symptomIds: ['cramps'] });
    await editLog(other, { symptomIds: ['tired'], flow: 'light' });

    await phone.setOnline(true);
    await other.returnToForeground();

    expect(logOn(phone.records(), TODAY)).toMatchObject({
      symptomIds: ['tired', 'cramps'],
      flow: 'light',
    });
    expect(other.records()).toEqual(phone.records());
  });

  test('a pull does not overwrite an unsent edit', async () => {
    const { phone, other, fail } = await twoPhones();
    await editLog(phone, { flow: 'heavy' });
    await editLog(other, { flow: 'light', travel: true });
    fail('serverError', request => request.method === 'PUT');

    await phone.setOnline(true);

    expect(logOn(phone.records(), TODAY)).toMatchObject({ flow: 'heavy', travel: true });
  });

  test('saving a form keeps what was pulled while it was open', async () => {
    const { phone, other, onServer } = await twoPhones();
    await editLog(other, { travel: true });
    await phone.setOnline(true);

    phone.account().saveLog(TODAY, { ...NO_ENTRIES, stress: 2 }, 'manual', NO_ENTRIES);
    expect(logOn(phone.records(), TODAY)).toMatchObject({ travel: true, stress: 2 });

    await idle();
    expect(onServer().logs).toMatchObject([{ travel: true, stress: 2 }]);
  });
});

describe('two notes too long to join', () => {
  const NOTES = { mine: 'm'.repeat(600), theirs: 't'.repeat(600) };

  async function withClashingNotes() {
    const setUp = await twoPhones();
    await editLog(setUp.phone, { note: NOTES.mine, symptomIds: ['cramps'] });
    await editLog(setUp.other, { note: NOTES.theirs });
    return setUp;
  }

  test('are both kept in a notice that lasts across a restart', async () => {
    const { phone } = await withClashingNotes();

    await phone.setOnline(true);
    await phone.restart();

    expect(phone.sync().notices).toMatchObject([{ kind: 'notesTooLong', date: TODAY, ...NOTES }]);
  });

  test('do not cost the rest of the edit', async () => {
    const { phone, onServer } = await withClashingNotes();

    await phone.setOnline(true);

    expect(onServer().logs).toMatchObject([{ note: NOTES.theirs, symptomIds: ['cramps'] }]);
  });

  test('are asked about once, however often the note was saved', async () => {
    const { phone } = await withClashingNotes();
    await editLog(phone, { note: `${NOTES.mine} and more` });

    await phone.setOnline(true);

    expect(phone.sync().notices).toMatchObject([{ mine: `${NOTES.mine} and more` }]);
  });

  test.each(['mine', 'theirs'])('end as the one that the user picks: %s', async choice => {
    const { phone, onServer } = await withClashingNotes();
    await phone.setOnline(true);

    phone.sync().keepNote(phone.sync().notices[0].id, choice);
    await idle();

    expect(onServer().logs).toMatchObject([{ note: NOTES[choice] }]);
    expect(phone.sync().notices).toEqual([]);
  });
});

describe('periods', () => {
  const april = aPeriod('2026-04-01');

  test('a deletion reaches the other phone', async () => {
    const { phone, other } = await twoPhones({ periods: [april] });
    other.account().deletePeriod(april.id);
    await idle();

    await phone.setOnline(true);

    expect(phone.records().periods).toEqual([]);
  });

  test('one that overlaps on the server is taken back, with a notice of its dates', async () => {
    const { phone, other } = await twoPhones();
    const mine = aPeriod('2026-04-03');
    phone.account().savePeriod(mine);
    other.account().savePeriod(april);
    await idle();

    await phone.setOnline(true);
    await phone.restart();

    expect(phone.records().periods).toEqual([april]);
    expect(phone.sync().notices).toMatchObject([
      { kind: 'periodsTakenBack', reason: 'overlap', periods: [mine] },
    ]);
  });

  test('a refused correction brings the earlier dates back', async () => {
    const { phone, other } = await twoPhones({ periods: [april] });
    const theirs = aPeriod('2026-04-08');
    phone.account().savePeriod({ ...april, endDate: '2026-04-09' });
    other.account().savePeriod(theirs);
    await idle();

    await phone.setOnline(true);

    expect(phone.records().periods).toEqual([april, theirs]);
  });

  test('an overlap that the user has already mended gives no notice', async () => {
    const { phone, other } = await twoPhones();
    const mine = aPeriod('2026-03-25');
    phone.account().savePeriod({ ...mine, endDate: null });
    phone.account().savePeriod(mine);
    other.account().savePeriod(april);
    await idle();

    await phone.setOnline(true);

    expect(phone.records().periods).toEqual([mine, april]);
    expect(phone.sync().notices).toEqual([]);
  });

  test('a correction does not bring back a deleted one, and the user is told', async () => {
    const { phone, other } = await twoPhones({ periods: [april] });
    phone.account().savePeriod({ ...april, endDate: '2026-04-07' });
    other.account().deletePeriod(april.id);
    await idle();

    await phone.setOnline(true);

    expect(phone.records().periods).toEqual([]);
    expect(phone.sync().notices).toMatchObject([{ kind: 'periodsTakenBack', reason: 'deleted' }]);
  });
});

test('different settings changed on both phones survive', async () => {
  const { phone, other } = await twoPhones();
  phone.account().changeSettings({ defaultCycleLength: 32 });
  other.account().changeSettings({ hideFertileWindow: true });
  await idle();

  await phone.setOnline(true);

  expect(phone.records().profile).toMatchObject({
    defaultCycleLength: 32,
    hideFertileWindow: true,
  });
});

describe('messages', () => {
  test("keep their order on every phone when one's clock is years behind", async () => {
    const { phone, other } = await twoPhones({ messages: [aMessage('First')] });
    phone.account().saveMessage(aMessage('Second', { createdAt: '2020-01-01T00:00:00.000Z' }));
    phone.account().saveMessage(aMessage('Third', { createdAt: '2020-01-01T00:00:00.000Z' }));

    await phone.setOnline(true);
    await other.returnToForeground();

    expect(textsOn(other)).toEqual(['First', 'Second', 'Third']);
  });

  test('cleared on one phone go from the other', async () => {
    const { phone, other } = await twoPhones({ messages: [aMessage('Old')] });
    phone.account().clearMessages();
    phone.account().saveMessage(aMessage('New'));

    await phone.setOnline(true);
    await other.returnToForeground();

    expect(textsOn(other)).toEqual(['New']);
  });

  test('sent after a clearing survive its retry', async () => {
    const { phone, other, fail } = await twoPhones({ messages: [aMessage('Old')] });
    fail('lostReply', request => request.method === 'DELETE');
    phone.account().clearMessages();
    await phone.setOnline(true);
    other.account().saveMessage(aMessage('New'));
    await idle();
    await phone.returnToForeground();

    fail(null);
    await phone.returnToForeground();

    expect(textsOn(phone)).toEqual(['New']);
  });
});
