import { daysFromTo } from '../days';
import { LIMITS } from '../limits';
import { readHistory } from './readHistory';

const TODAY = '2026-05-20';
const read = (...lines) => readHistory(lines.join('\n'), { today: TODAY });
const period = (startDate, endDate) => ({ startDate, endDate, source: 'manual' });

describe('a row for each period', () => {
  it.each([
    'Start,End',
    'Period start,Period end',
    'period_start_date,period_end_date',
    'StartDate,EndDate',
    'Date started,Date ended',
    'First day of period,Last day of period',
    'From,To',
    'Date,End date',
  ])('reads the header %s', header => {
    expect(read(header, '2025-03-14,2025-03-18').periods).toEqual([
      period('2025-03-14', '2025-03-18'),
    ]);
  });

  it('lets an end date settle the order of day and month', () => {
    expect(read('Start,End', '10/03/25,14/03/25').periods).toEqual([
      period('2025-03-10', '2025-03-14'),
    ]);
  });

  it('takes a lone column of dates for starts, and invents no ends', () => {
    expect(read('Date', '2025-04-11', '2025-03-14').periods).toEqual([
      period('2025-03-14', null),
      period('2025-04-11', null),
    ]);
  });

  it('works out the end from a length', () => {
    expect(read('Start,Period length', '2025-03-14,5 days').periods[0].endDate).toBe('2025-03-18');
  });

  it('does not take a cycle’s length for the period’s', () => {
    expect(read('Start,Length', '2025-03-14,28')).toMatchObject({
      periods: [period('2025-03-14', null)],
      skipped: [{ reason: 'unknownValue', value: 'Length: 28' }],
    });
  });

  it('puts a note on the first day', () => {
    const { logs } = read('Start,End,Notes', '2025-03-14,2025-03-18,On holiday');

    expect(logs).toMatchObject([{ date: '2025-03-14', note: 'On holiday' }]);
  });

  it('keeps the start when the end cannot be read', () => {
    expect(read('Start,End', '2025-03-14,forgot')).toMatchObject({
      periods: [period('2025-03-14', null)],
      skipped: [{ reason: 'badDate', value: 'forgot' }],
    });
  });

  it('leaves a period open when its end has not come', () => {
    expect(read('Start,End', '2026-05-19,2026-05-23').periods).toEqual([
      period('2026-05-19', null),
    ]);
  });

  it.each([
    ['2026-05-21,2026-05-25', 'future'],
    ['2025-03-14,2025-03-11', 'endsBeforeStart'],
    ['2025-03-14,2026-03-18', 'periodTooLong'],
    ['2025-03-14,2025-04-18', 'periodTooLong'],
    [',2025-03-18', 'badDate'],
  ])('skips %s as %s, and keeps the other rows', (row, reason) => {
    expect(read('Start,End', row, '2025-04-11,2025-04-15')).toMatchObject({
      periods: [period('2025-04-11', '2025-04-15')],
      skipped: [{ reason, where: { row: 2 } }],
    });
  });
});

describe('a row for each day', () => {
  const heavyOn = days => read('Date,Flow', ...days.map(day => `${day},heavy`));

  it('joins bleeding on 13, 14 and 17 October into one period', () => {
    expect(heavyOn(['2025-10-13', '2025-10-14', '2025-10-17']).periods).toEqual([
      period('2025-10-13', '2025-10-17'),
    ]);
  });

  it('logs spotting, but makes no period of it', () => {
    expect(read('Date,Flow', '2025-03-14,spotting')).toMatchObject({
      periods: [],
      logs: [{ flow: 'spotting' }],
    });
  });

  it('leaves a period open that is still going today', () => {
    expect(heavyOn(['2026-05-19', TODAY]).periods).toEqual([period('2026-05-19', null)]);
  });

  it('keeps it open past its tenth day', () => {
    expect(heavyOn(daysFromTo('2026-05-08', TODAY)).periods).toEqual([
      { ...period('2026-05-08', null), stillBleedingOn: TODAY },
    ]);
  });

  it('reads flow on a scale from 0 for none', () => {
    const { logs } = read(
      'Date,Flow',
      '2025-03-13,0',
      '2025-03-14,1',
      '2025-03-15,2.0',
      '2025-03-16,3',
    );

    expect(logs.map(log => log.flow)).toEqual(['light', 'medium', 'heavy']);
  });

  it.each([
    ['TRUE', 'FALSE'],
    ['Yes', 'No'],
    ['x', ''],
    ['1', '0'],
  ])('reads %p and %p as period days or not, and invents no flow', (yes, no) => {
    expect(read('Date,Period?', `2025-03-14,${yes}`, `2025-03-15,${no}`)).toMatchObject({
      periods: [period('2025-03-14', '2025-03-14')],
      logs: [],
      skipped: [],
    });
  });

  it('reports a flow that it does not know, and keeps the row’s note', () => {
    expect(read('Date,Flow,Notes', '2025-03-14,lots,Dentist')).toMatchObject({
      periods: [],
      logs: [{ flow: null, note: 'Dentist' }],
      skipped: [{ reason: 'unknownValue', value: 'lots' }],
    });
  });

  it('reads a list of symptoms, and reports those that it does not know', () => {
    expect(read('Date,Symptoms', '2025-03-14,"Cramps, hiccups and fatigue"')).toMatchObject({
      logs: [{ symptomIds: ['cramps', 'tired'] }],
      skipped: [{ reason: 'unknownValue', value: 'Symptoms: hiccups' }],
    });
  });

  it('reads a column for each symptom', () => {
    expect(read('Date,Acne,Headache,Cramps (0-3)', '2025-03-14,TRUE,FALSE,2')).toMatchObject({
      logs: [{ symptomIds: ['acne', 'cramps'] }],
      skipped: [],
    });
  });

  it('takes the dates, not the weekdays, when both are there', () => {
    expect(read('Day,Date,Flow', 'Friday,2025-03-14,light').periods).toHaveLength(1);
  });

  it('reports an unknown column once, with a count', () => {
    const { skipped } = read(
      'Date,Flow,Weight',
      '2025-03-14,,',
      '2025-03-15,,61',
      '2025-03-16,,62',
    );

    expect(skipped).toEqual([
      { reason: 'unknownField', where: { row: 3 }, value: 'Weight', count: 2 },
    ]);
  });

  it('reports dates that say nothing in a table with no flow column', () => {
    const { skipped } = read('Date,Notes', '2025-03-14,', '2025-04-11,');

    expect(skipped).toMatchObject([{ reason: 'dateAlone', count: 2 }]);
  });

  it('makes one log of two rows for a day, with the heavier flow', () => {
    const { logs } = read('Date,Flow,Notes', '2025-03-14,heavy,Morning', '2025-03-14,light,Night');

    expect(logs).toMatchObject([{ flow: 'heavy', note: 'Morning\nNight' }]);
  });

  it('cuts a long note between characters, and says so', () => {
    const fitting = 'a'.repeat(LIMITS.noteLength - 1);

    expect(read('Date,Notes', `2025-03-14,${fitting}\u{1F30A}`)).toMatchObject({
      logs: [{ note: fitting }],
      skipped: [{ reason: 'overLimit', value: 'note' }],
    });
  });

  it('keeps a note whose accents were lost in saving, and says so', () => {
    expect(read('Date,Notes', '2025-03-14,Caf\uFFFD')).toMatchObject({
      logs: [{ note: 'Caf\uFFFD' }],
      skipped: [{ reason: 'damagedText' }],
    });
  });
});
