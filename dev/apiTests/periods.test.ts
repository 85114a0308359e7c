import { pull, putPeriod, withOneKey } from '../testing/apiCalls';
import { aPeriod } from '../testing/factories';
import { onBothBackends } from './backends';

onBothBackends(({ signUp }) => {
  let http;
  beforeEach(async () => {
    http = await signUp();
  });

  const storedPeriods = async () => (await pull(http)).periods;

  test('a period is stored with all of its fields', async () => {
    const period = aPeriod('2026-03-01', {
      endDate: null,
      stillBleedingOn: '2026-03-11',
      cycleLeftOut: true,
    });

    expect((await putPeriod(http, period)).data).toEqual(period);
    expect(await storedPeriods()).toEqual([period]);
  });

  test('a period can be corrected across its own days', async () => {
    const period = aPeriod('2026-03-01');
    await putPeriod(http, period);

    await putPeriod(http, { ...period, startDate: '2026-03-02' });

    expect(await storedPeriods()).toEqual([{ ...period, startDate: '2026-03-02' }]);
  });

  test('a correction that overlaps is refused, and both periods stay as they were', async () => {
    const [first, second] = [aPeriod('2026-03-01'), aPeriod('2026-03-29')];
    await putPeriod(http, first);
    await putPeriod(http, second);

    expect(await putPeriod(http, { ...second, startDate: '2026-03-04' })).toMatchObject({
      status: 409,
      data: { code: 'period_overlap', message: 'Overlaps an existing period.' },
    });
    expect(await storedPeriods()).toEqual([first, second]);
  });

  test.each([
    ['that ended', { endDate: '2026-03-05' }, '2026-03-05', '2026-03-06'],
    ['that is open', { endDate: null }, '2026-03-10', '2026-03-11'],
    ['still going', { endDate: null, stillBleedingOn: '2026-03-12' }, '2026-03-14', '2026-03-15'],
  ])('a period %s holds its last day and not the next', async (_kind, dates, held, free) => {
    await putPeriod(http, aPeriod('2026-03-01', dates));

    expect((await putPeriod(http, aPeriod(held))).status).toBe(409);
    expect((await putPeriod(http, aPeriod(free))).status).toBe(200);
  });

  test('of overlapping periods sent at the same moment, one is stored', async () => {
    const starts = ['2026-03-01', '2026-03-02', '2026-03-03', '2026-03-04'];

    const responses = await Promise.all(starts.map(start => putPeriod(http, aPeriod(start))));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('a deleted period frees its days', async () => {
    const period = aPeriod('2026-03-01');
    await putPeriod(http, period);

    expect((await http.delete(`/periods/${period.id}`)).status).toBe(204);
    expect((await putPeriod(http, aPeriod('2026-03-01'))).status).toBe(200);
  });

  test('a deleted period stays deleted', async () => {
    const period = aPeriod('2026-03-01');
    await putPeriod(http, period);
    await http.delete(`/periods/${period.id}`);

    expect((await putPeriod(http, period)).status).toBe(204);
    expect(await storedPeriods()).toEqual([]);
  });

  test('a deletion that overtakes its period still holds', async () => {
    const period = aPeriod('2026-03-01');
    await http.delete(`/periods/${period.id}`);

    await putPeriod(http, period);

    expect(await storedPeriods()).toEqual([]);
  });

  test('a retried start does not reopen a period that has ended since', async () => {
    const started = aPeriod('2026-03-01', { endDate: null });
    const ended = { ...started, endDate: '2026-03-04' };
    await putPeriod(withOneKey(http), started);
    await putPeriod(http, ended);

    expect((await putPeriod(withOneKey(http), started)).data).toEqual(ended);
  });
});
