import { readHistory } from './readHistory';

const read = json => readHistory(JSON.stringify(json), { today: '2026-05-20' });

describe('measurements.json', () => {
  const measurement = (type, option, date = '2025-03-14') => ({ type, date, value: { option } });

  it('makes a period, with no id, of the days with flow', () => {
    const found = read([
      measurement('period', 'light', '2025-03-15'),
      measurement('period', 'medium'),
    ]);

    expect(found.format).toBe('clue');
    expect(found.periods).toEqual([
      { startDate: '2025-03-14', endDate: '2025-03-15', source: 'manual' },
    ]);
  });

  it.each([
    ['period', 'very_heavy', { flow: 'heavy' }],
    ['pain', 'period_cramps', { symptomIds: ['cramps'] }],
    ['pain', 'lower_back', { symptomIds: ['back_pain'] }],
    ['pain', 'breast_tenderness', { symptomIds: ['tender_breasts'] }],
    ['pain', 'ovulation', { symptomIds: ['ovulation_pain'] }],
    ['energy', 'fully_energized', { symptomIds: ['energetic'] }],
    ['craving', 'salty', { symptomIds: ['craving_salty'] }],
    ['skin', 'dry', { symptomIds: ['dry_skin'] }],
    ['discharge', 'dry', { symptomIds: ['discharge_dry'] }],
    ['sex_life', 'unprotected', { symptomIds: ['sex_unprotected'] }],
    ['birth_control_pill', 'taken', { contraception: 'Pill' }],
    ['birth_control_pill', 'missed', { contraception: 'Missed pill' }],
    ['tags', 'exam week', { note: 'exam week' }],
  ])('reads %s: %s', (type, option, entries) => {
    expect(read([measurement(type, option)])).toMatchObject({ logs: [entries], skipped: [] });
  });

  it('gathers a day’s lists and notes into one log', () => {
    const { logs } = read([
      { type: 'feelings', date: '2025-03-14', value: [{ option: 'happy' }, { option: 'anxious' }] },
      { type: 'notes', date: '2025-03-14', value: { text: 'First day at work' } },
    ]);

    expect(logs).toMatchObject([{ symptomIds: ['happy', 'anxious'], note: 'First day at work' }]);
  });

  it('makes no period of spotting', () => {
    expect(read([measurement('spotting', 'brown')])).toMatchObject({
      periods: [],
      logs: [{ flow: 'spotting' }],
    });
  });

  it('finds nothing to log in pain_free', () => {
    expect(read([measurement('pain', 'pain_free')])).toMatchObject({ logs: [], skipped: [] });
  });

  it('reports an option that it has no match for', () => {
    expect(read([measurement('hair', 'dry')])).toMatchObject({
      logs: [],
      skipped: [{ reason: 'unknownValue', value: 'hair: dry' }],
    });
  });

  it('reports temperatures once, with a count', () => {
    const { skipped } = read([
      { type: 'bbt', date: '2025-03-14', value: { celsius: 36.4 } },
      { type: 'bbt', date: '2025-03-15', value: { celsius: 36.7 } },
    ]);

    expect(skipped).toEqual([
      { reason: 'unknownField', where: { path: '[0]' }, value: 'bbt', count: 2 },
    ]);
  });

  it('reports damaged records, and keeps the rest', () => {
    const found = read([null, measurement('period', 'light', '?'), measurement('period', 'light')]);

    expect(found.periods).toHaveLength(1);
    expect(found.skipped).toMatchObject([
      { reason: 'invalidRecord', where: { path: '[0]' } },
      { reason: 'badDate', where: { path: '[1]' }, value: '?' },
    ]);
  });
});

describe('the older .cluedata', () => {
  it('reads midnight UTC as a calendar day', () => {
    const { periods } = read({ data: [{ day: '2021-01-01T00:00:00Z', period: 'heavy' }] });

    expect(periods).toMatchObject([{ startDate: '2021-01-01' }]);
  });

  it('reads lists and single values alike', () => {
    const { logs } = read({
      data: [{ day: '2021-01-14', pain: ['tender_breasts'], mood: 'sad', fluid: 'egg_white' }],
    });

    expect(logs[0].symptomIds).toEqual(['tender_breasts', 'sad', 'discharge_egg_white']);
  });
});
