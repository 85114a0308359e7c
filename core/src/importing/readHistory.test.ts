import { LIMITS } from '../limits';
import { ImportError } from './importError';
import { readHistory } from './readHistory';

const today = '2026-05-20';

it.each([
  ['nothing', '', 'empty', 'empty'],
  ['only white space', '\uFEFF \r\n', 'empty', 'empty'],
  ['a header with no rows', 'Date,Flow\n', 'empty', 'empty'],
  ['a zip', 'PK\x03\x04\0\0measurements.json', 'zip', 'Unzip'],
  ['more than 20 MB', ' '.repeat(LIMITS.importBytes + 1), 'tooLarge', 'over 20 MB'],
  ['a picture', '\uFFFDPNG\r\n\0\0\0', 'notText', 'not a text file'],
  ['a PDF', '%PDF-1.7\n', 'notText', 'not a text file'],
  ['UTF-16', 'D\0a\0t\0e\0', 'notText', 'UTF-8'],
  ['JSON that is cut short', '{"data": [{"day": "2025-', 'brokenJson', 'cut short'],
  ['a JSON list that is cut short', '[\n  {"type": "per', 'brokenJson', 'cut short'],
  ['a JSON object of an unknown shape', '{"data": [{"steps": 4}]}', 'unknownJson', 'unknown shape'],
  ['another program’s schemaVersion 1', '{"schemaVersion": 1}', 'unknownJson', 'unknown shape'],
  ['a JSON list of an unknown shape', '[1, null]', 'unknownJson', 'unknown shape'],
  ['a bare JSON value', 'null', 'unknownJson', 'unknown shape'],
  ['a table of something else', 'Item,Price\nTea,3', 'noDateColumn', 'No date column'],
  [
    'dates under unknown headings',
    'Ordered,Sent\n2025-03-04,2025-03-06',
    'noDateColumn',
    'under a heading',
  ],
  ['a date column with no readable date', 'Date\n4 März', 'noDateColumn', 'written like'],
  ['an unclosed quote', 'Date,Note\n2025-03-04,"ouch\n2025-03-05,', 'brokenCsv', 'near “ouch”'],
])('names the cause when given %s', (_name, text, cause, words) => {
  expect(() => readHistory(text, { today })).toThrow(
    expect.objectContaining({ cause, message: expect.stringContaining(words) }),
  );
});

describe('dates that can be read two ways', () => {
  const text = 'Start\n04/03/2025';

  it('make it ask', () => {
    expect(() => readHistory(text, { today })).toThrow(ImportError);
    expect(() => readHistory(text, { today })).toThrow('In 04/03/2025, does the day or the month');
  });

  it.each([
    ['dayFirst', '2025-03-04'],
    ['monthFirst', '2025-04-03'],
  ])('are read by the answer %s', (dayOrder, startDate) => {
    expect(readHistory(text, { today, dayOrder }).periods).toMatchObject([{ startDate }]);
  });
});

describe('one day-first date among rows that look month-first', () => {
  const text = [
    'Start,End',
    '01/03/2026,01/07/2026',
    '02/01/2026,02/05/2026',
    '03/02/2026,03/06/2026',
    '30/03/2026,04/03/2026',
  ].join('\n');

  it('makes it ask', () => {
    expect(() => readHistory(text, { today })).toThrow('In 01/03/2026, does the day or the month');
  });

  it('costs only its own row once answered', () => {
    expect(readHistory(text, { today, dayOrder: 'monthFirst' })).toMatchObject({
      periods: [
        { startDate: '2026-01-03' },
        { startDate: '2026-02-01' },
        { startDate: '2026-03-02' },
      ],
      skipped: [{ reason: 'badDate', value: '30/03/2026' }],
    });
  });
});

it('reads JSON after a byte-order mark', () => {
  const text = '\uFEFF{"data": [{"day": "2025-03-04", "period": "light"}]}';

  expect(readHistory(text, { today }).periods).toHaveLength(1);
});
