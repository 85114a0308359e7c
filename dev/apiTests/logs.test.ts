import { pull, putLog, refusal, withOneKey } from '../testing/apiCalls';
import { aLog } from '../testing/factories';
import { onBothBackends } from './backends';

const DAY = '2026-03-01';

onBothBackends(({ signUp }) => {
  let http;
  beforeEach(async () => {
    http = await signUp();
  });

  const storedLogs = async () => (await pull(http)).logs;

  test('a log is stored as it was sent, emoji and any script included', async () => {
    const log = aLog(DAY, {
      flow: 'heavy',
      symptomIds: ['cramps', 'bloating'],
      exercise: [{ type: 'ヨガ', minutes: 20 }],
      meals: ['شوربة عدس'],
      note: '🩸👩🏽‍🔬 Болит "\\u0000"\n\'; --',
      updatedAt: '2026-03-01T23:30:00-05:00',
    });

    expect((await putLog(http, log)).data).toEqual(log);
    expect(await storedLogs()).toEqual([log]);
  });

  test('an edit can take entries out', async () => {
    const first = aLog(DAY, { flow: 'light', symptomIds: ['cramps', 'tired'], note: 'Old' });
    const edited = { ...first, flow: null, symptomIds: ['tired'], note: '' };
    await putLog(http, first);

    await putLog(http, edited, first);

    expect(await storedLogs()).toEqual([edited]);
  });

  test('a day saved under two ids is one log, with the first id', async () => {
    const first = aLog(DAY, { symptomIds: ['cramps'] });
    await putLog(http, first);

    await putLog(http, aLog(DAY, { symptomIds: ['cramps', 'tired'] }), first);

    expect(await storedLogs()).toEqual([{ ...first, symptomIds: ['cramps', 'tired'] }]);
  });

  test("two phones' edits to one day both survive", async () => {
    const base = aLog(DAY, { symptomIds: ['cramps', 'tired'] });
    await putLog(http, base);
    await putLog(http, { ...base, symptomIds: ['tired'], flow: 'light' }, base);

    const second = { ...base, symptomIds: ['cramps', 'tired', 'acne'], stress: 2 };
    const { data } = await putLog(http, second, base);

    expect(data).toMatchObject({ symptomIds: ['tired', 'acne'], flow: 'light', stress: 2 });
  });

  test('on a single value the later arrival wins, whatever its clock says', async () => {
    await putLog(http, aLog(DAY, { flow: 'light', updatedAt: '2030-01-01T00:00:00Z' }));

    expect((await putLog(http, aLog(DAY, { flow: 'heavy' }))).data.flow).toBe('heavy');
  });

  test('two new notes are joined', async () => {
    await putLog(http, aLog(DAY, { note: 'Morning' }));

    expect((await putLog(http, aLog(DAY, { note: 'Evening' }))).data.note).toBe('Morning\nEvening');
  });

  test('a note that is too long once joined is refused', async () => {
    const first = aLog(DAY, { note: 'a'.repeat(600) });
    await putLog(http, first);

    const response = await putLog(http, aLog(DAY, { note: 'b'.repeat(600), travel: true }));

    expect(response).toMatchObject(refusal(409, 'note_too_long'));
    expect(await storedLogs()).toEqual([first]);
  });

  test('a list that is too long once merged is refused by name', async () => {
    await putLog(http, aLog(DAY, { meals: Array(30).fill('Soup') }));

    const { data } = await putLog(http, aLog(DAY, { meals: Array(30).fill('Rice') }));

    expect(data).toEqual({ code: 'invalid_input', message: expect.stringMatching(/^meals: /) });
  });

  test('an id used again for another day makes a second log with an id of its own', async () => {
    const first = aLog(DAY, { note: 'First' });
    await putLog(http, first);

    const { data: second } = await putLog(http, aLog('2026-03-02', { id: first.id, note: 'Next' }));

    expect(second).toMatchObject({ date: '2026-03-02', note: 'Next' });
    expect(second.id).not.toBe(first.id);
    expect(await storedLogs()).toEqual([first, second]);
  });

  test('a retried write answers with the present log and does not undo a later edit', async () => {
    const withCramps = aLog(DAY, { symptomIds: ['cramps'] });
    const emptied = { ...withCramps, symptomIds: [] };
    await putLog(withOneKey(http), withCramps);
    await putLog(http, emptied, withCramps);

    expect((await putLog(withOneKey(http), withCramps)).data).toEqual(emptied);
    expect(await storedLogs()).toEqual([emptied]);
  });

  test('a refused write does not spend its key', async () => {
    const long = aLog(DAY, { note: 'a'.repeat(600) });
    const refused = aLog(DAY, { note: 'b'.repeat(600) });
    await putLog(http, long);
    await putLog(withOneKey(http), refused);
    await putLog(http, { ...long, note: '' }, long);

    expect((await putLog(withOneKey(http), refused)).data.note).toBe(refused.note);
  });

  test('a key sent again for another log does not swallow that write', async () => {
    await putLog(withOneKey(http), aLog(DAY));
    await putLog(withOneKey(http), aLog('2026-03-02'));

    expect(await storedLogs()).toHaveLength(2);
  });

  test('saves that arrive at the same moment all survive', async () => {
    const meals = Array.from({ length: 20 }, (_, index) => `Meal ${index}`);

    await Promise.all(meals.map(meal => putLog(http, aLog(DAY, { id: 'same', meals: [meal] }))));

    expect((await storedLogs())[0].meals.sort()).toEqual(meals.sort());
  });
});
