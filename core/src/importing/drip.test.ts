import { unparse } from 'papaparse';
import { readHistory } from './readHistory';

/** A row for each set of cells, on the days from 11 March. */
function read(...days) {
  const rows = days.map((cells, index) => ({ date: `2025-03-${11 + index}`, ...cells }));
  const columns = [...new Set(['bleeding.value', ...rows.flatMap(Object.keys)])];
  return readHistory(unparse(rows, { columns }), { today: '2026-05-20' });
}

const bleeding = value => ({ 'bleeding.value': value });

it('counts bleeding from 0 for spotting, which starts no period', () => {
  expect(read(bleeding(0), bleeding(1), bleeding(2), bleeding(3))).toMatchObject({
    format: 'drip',
    periods: [{ startDate: '2025-03-12', endDate: '2025-03-14' }],
    logs: [{ flow: 'spotting' }, { flow: 'light' }, { flow: 'medium' }, { flow: 'heavy' }],
  });
});

it.each(['true', 'TRUE'])('logs bleeding whose exclude is %s, but makes no period of it', yes => {
  expect(read({ ...bleeding(3), 'bleeding.exclude': yes })).toMatchObject({
    periods: [],
    logs: [{ flow: 'heavy' }],
  });
});

it.each([
  [{ 'pain.ovulationPain': 'true', 'pain.cramps': 'false' }, { symptomIds: ['ovulation_pain'] }],
  [{ 'MOOD.FATIGUE': 'TRUE', 'MOOD.SAD': 'FALSE' }, { symptomIds: ['tired'] }],
  [{ 'mood.stressed': 'true' }, { stress: 2 }],
  [{ 'sex.condom': 'true', 'sex.iud': 'true' }, { contraception: 'Condom, IUD' }],
  [{ 'mucus.feeling': 0, 'desire.value': 0 }, { symptomIds: ['discharge_dry', 'low_libido'] }],
  [{ 'mucus.feeling': 1, 'mucus.texture': 1 }, { symptomIds: ['discharge_creamy'] }],
  [{ 'note.value': 'One,\r\ntwo', 'pain.note': 'Left side' }, { note: 'One,\ntwo\nLeft side' }],
])('reads %j', (cells, entries) => {
  expect(read(cells)).toMatchObject({ logs: [entries], skipped: [] });
});

it('reports temperature once, with its number of days', () => {
  const reading = { 'temperature.value': 36.6, 'temperature.time': '06:30' };

  expect(read(reading, reading).skipped).toEqual([
    { reason: 'unknownField', where: { row: 2 }, value: 'temperature', count: 2 },
  ]);
});

it.each([
  [{ 'sex.solo': 'true' }, 'unknownField', 'sex.solo'],
  [bleeding(7), 'unknownValue', 'bleeding.value: 7'],
  [{ 'desire.value': 3 }, 'unknownValue', 'desire.value: 3'],
])('reports %j', (cells, reason, value) => {
  expect(read(cells)).toMatchObject({ logs: [], skipped: [{ reason, value }] });
});
