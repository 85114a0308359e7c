import { readHistory } from './readHistory';

const read = (...lines) => readHistory(lines.join('\n'), { today: '2026-05-20' });

const THIRD_TO_SEVENTH = [{ startDate: '2026-01-03', endDate: '2026-01-07' }];
const TWO_STARTS = [
  { startDate: '2026-01-03', endDate: null },
  { startDate: '2026-01-31', endDate: null },
];

describe('ranges', () => {
  const oneDayEach = (...values) =>
    read(
      'startDate,endDate,value',
      ...['2026-01-03', '2026-01-04', '2026-01-05'].map(
        (day, index) => `${day},${day},${values[index]}`,
      ),
    );

  it('joins those of one day each, and keeps their flow', () => {
    expect(oneDayEach('heavy', 'medium', 'light')).toMatchObject({
      periods: [{ startDate: '2026-01-03', endDate: '2026-01-05' }],
      logs: [{ flow: 'heavy' }, { flow: 'medium' }, { flow: 'light' }],
    });
  });

  it.each(['spotting', 'none'])('makes no period day of one marked %s', value => {
    expect(oneDayEach('heavy', 'light', value).periods).toMatchObject([{ endDate: '2026-01-04' }]);
  });

  it('takes no flow from numbers under a vague heading', () => {
    expect(oneDayEach(4, 3, 2)).toMatchObject({ logs: [], skipped: [{ value: 'value' }] });
  });

  it('makes no period of another kind of event', () => {
    expect(
      read(
        'Start,End,Type',
        '2026-01-03,2026-01-07,Period',
        '2026-01-13,2026-01-18,Fertile window',
      ),
    ).toMatchObject({
      periods: THIRD_TO_SEVENTH,
      skipped: [{ value: 'Type' }, { value: 'Type: Fertile window' }],
    });
  });

  it('joins two that share a day', () => {
    const { periods } = read('Start,End', '2026-01-05,2026-01-07', '2026-01-03,2026-01-05');

    expect(periods).toMatchObject(THIRD_TO_SEVENTH);
  });

  it.each([
    ['Date,End date,Flow', '2026-01-03,2026-01-07,heavy'],
    ['Date,Duration,Flow', '2026-01-03,5,heavy'],
    ['Timestamp,Start,End,Flow', '2026-01-20 10:15,2026-01-03,2026-01-07,heavy'],
    ['Start,Length,Period length', '2026-01-03,28,5'],
    ['Predicted start,Actual start,End', '2026-01-01,2026-01-03,2026-01-07'],
    ['My periods', '2026-01-03,2026-01-07'],
  ])('reads the whole period under %s', (header, row) => {
    expect(read(header, row).periods).toMatchObject(THIRD_TO_SEVENTH);
  });
});

describe('a list of starts', () => {
  it('needs no header', () => {
    expect(read('2026-01-03', '2026-01-31').periods).toMatchObject(TWO_STARTS);
  });

  it.each([
    'Period',
    'My periods',
    'First day of last period',
    'Period,Notes',
    'First day of last period,Notes',
    'Period date,Notes',
    'Date,Cycle length',
  ])('is read under %s', header => {
    expect(read(header, '2026-01-03', '2026-01-31').periods).toMatchObject(TWO_STARTS);
  });

  it('is not read as one-day periods when each start has a flow', () => {
    const { periods } = read(
      'Date,Flow',
      '2026-01-03,heavy',
      '2026-01-31,light',
      '2026-02-28,heavy',
    );

    expect(periods.map(period => period.endDate)).toEqual([null, null, null]);
  });

  it('joins neighbouring dates into one period', () => {
    const { periods } = read('Date', '2026-01-03', '2026-01-04', '2026-01-07');

    expect(periods).toMatchObject(THIRD_TO_SEVENTH);
  });

  it('keeps the rows above a repeated header', () => {
    const { periods } = read('Start,Notes', '2026-01-03,', 'Start,Notes', '2026-01-31,');

    expect(periods).toMatchObject(TWO_STARTS);
  });
});

describe('a row for each day', () => {
  it.each([
    ['on every row', '2026-01-03', '2026-01-03'],
    ['on its first row', '2026-01-03', ''],
    ['ticked', 'TRUE', 'FALSE'],
  ])('keeps each day’s flow and note with the cycle’s start %s', (_name, first, second) => {
    expect(
      read(
        'Date,Cycle start,Flow,Notes',
        `2026-01-03,${first},heavy,Home`,
        `2026-01-04,${second},light,Swim`,
      ),
    ).toMatchObject({
      periods: [{ startDate: '2026-01-03', endDate: '2026-01-04' }],
      logs: [
        { date: '2026-01-03', flow: 'heavy', note: 'Home' },
        { date: '2026-01-04', flow: 'light', note: 'Swim' },
      ],
      skipped: [],
    });
  });

  it.each([
    ['Date,Period start,Period end', '2026-01-03,x,', '2026-01-07,,x'],
    ['Date,Event', '2026-01-07,Period ended', '2026-01-03,Period started'],
    ['Date,Period', '2026-01-03,start', '2026-01-07,end'],
  ])('pairs a marked start with its end under %s', (...lines) => {
    expect(read(...lines).periods).toMatchObject(THIRD_TO_SEVENTH);
  });

  it('reports a marked end that has no start', () => {
    expect(read('Date,Event', '2026-01-07,Period ended').skipped).toMatchObject([
      { reason: 'endsBeforeStart' },
    ]);
  });

  it('does not take a count of days so far for a length', () => {
    const { periods } = read('Date,Days,Flow', '2026-01-03,1,heavy', '2026-01-04,2,light');

    expect(periods).toMatchObject([{ endDate: '2026-01-04' }]);
  });

  it.each([
    [['1', '2', '3', '4', '5']],
    [['Day 1', 'Day 2', 'Day 3', 'Day 4', 'Day 5']],
    [['8', '9', '5', '3', '1']],
  ])('reads %j as period days, and invents no flow', cells => {
    const rows = cells.map((cell, index) => `2026-01-0${3 + index},${cell}`);

    expect(read('Date,Period', ...rows)).toMatchObject({ periods: THIRD_TO_SEVENTH, logs: [] });
  });

  it('takes no flow from the value of another kind of event', () => {
    const { logs } = read('Date,Type,Value', '2026-01-03,period,heavy', '2026-01-15,energy,high');

    expect(logs).toMatchObject([{ date: '2026-01-03', flow: 'heavy' }]);
  });

  it('reads flow by its first letter', () => {
    expect(read('Date,Flow', '2026-01-03,H').logs).toMatchObject([{ flow: 'heavy' }]);
  });
});
