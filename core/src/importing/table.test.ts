import { readHistory } from './readHistory';

const read = text => readHistory(text, { today: '2026-05-20' });

const ROWS = [
  ['Date', 'Flow', 'Notes'],
  ['2025-03-14', 'heavy', '"Tired; said, ""no"" to the gym"'],
  ['2025-03-15', 'light', ''],
];

const saved = ({ rows = ROWS, separator = ',', lineEnd = '\n' } = {}) =>
  rows.map(cells => cells.join(separator)).join(lineEnd);

const withHeader = (...headings) => saved({ rows: [headings, ...ROWS.slice(1)] });

it('reads a clean table', () => {
  expect(read(saved())).toMatchObject({
    format: 'spreadsheet',
    periods: [{ startDate: '2025-03-14', endDate: '2025-03-15' }],
    logs: [
      { date: '2025-03-14', flow: 'heavy', note: 'Tired; said, "no" to the gym' },
      { date: '2025-03-15', flow: 'light', note: '' },
    ],
    skipped: [],
  });
});

it.each([
  ['semicolons', saved({ separator: ';' })],
  ['tabs', saved({ separator: '\t' })],
  ['bars', saved({ separator: '|' })],
  ['padding around the separators', saved({ separator: '  ,  ' })],
  ['a sep= line', `sep=;\r\n${saved({ separator: ';' })}`],
  ['a byte-order mark', `\uFEFF${saved()}`],
  ['Windows line ends', saved({ lineEnd: '\r\n' })],
  ['old Mac line ends', saved({ lineEnd: '\r' })],
  ['a separator after each row', saved({ lineEnd: ',\n' })],
  ['blank rows', saved({ lineEnd: '\n,,\n  \n' })],
  ['title rows', `Period dates\nDate:;01/04/2025\nMine, all mine\n\n${saved({ separator: ';' })}`],
  ['a title in brackets', `[My periods]\n${saved()}`],
  ['the columns in another order', saved({ rows: ROWS.map(cells => cells.toReversed()) })],
  ['capitals', withHeader('DATE', 'FLOW', 'NOTES').replace('heavy', 'HEAVY')],
  ['other headings', withHeader('Day', 'Bleeding', 'Comment')],
  ['longer headings', withHeader('Date (yyyy-mm-dd)', 'menstrual_flow', 'My notes:')],
  ['N/A for an empty cell', `${saved()}N/A`],
])('gives the same result with %s', (_name, text) => {
  expect(read(text)).toEqual(read(saved()));
});

it('numbers rows as a spreadsheet does', () => {
  const { skipped } = read('Title\n\nDate,Notes\n2025-03-14,"two\nlines"\n\nTotal,1');

  expect(skipped).toEqual([{ reason: 'badDate', where: { row: 6 }, value: 'Total', count: 1 }]);
});

it('reports a cell under no heading', () => {
  const { skipped } = read('Date,Notes\n2025-03-14,Tired, but fine');

  expect(skipped).toMatchObject([{ reason: 'unknownValue', value: 'but fine' }]);
});

it('keeps a date with a comma whole in a lone column', () => {
  expect(read('Start\nMarch 14, 2025').periods).toMatchObject([{ startDate: '2025-03-14' }]);
});
