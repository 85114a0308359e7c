import fc from 'fast-check';
import { anyEntries, anyHistory, forAll } from '../../../dev/testing/arbitraries';
import { aLog, aPeriod } from '../../../dev/testing/factories';
import { checkPeriod } from '../cycle/periodEdits';
import { dailyLogSchema } from '../records/dailyLog';
import { periodSchema } from '../records/period';
import { planImport } from './planImport';
import { readHistory } from './readHistory';

const today = '2028-01-01';
const NO_RECORDS = { periods: [], logs: [] };

const anyAccount = fc
  .tuple(anyHistory, fc.array(fc.boolean()), fc.array(anyEntries, { maxLength: 5 }))
  .map(([{ periods }, isFromHealth, days]) => ({
    periods: periods.map((period, index) =>
      isFromHealth[index] ? { ...period, source: 'health' } : period,
    ),
    logs: days.map((entries, index) => aLog(`2024-03-1${index}`, entries)),
  }));

const anyCell = fc.constantFrom(
  ...['2024-03-10', '2024-03-12', '18/03/2024', '2027-12-30', today, '2028-01-03', '2024-02-30'],
  ...['', 'heavy', 'spotting', 'TRUE', '0', '3', '-1', 'cramps', 'constructor', 'a'.repeat(999)],
);

const anyMessyTable = fc
  .tuple(
    fc.constantFrom(
      'Date,Flow,Notes,Mood',
      'Start,End,Days,Notes',
      'date,bleeding.value,note.value',
    ),
    fc.array(fc.array(anyCell, { maxLength: 5 }), { size: 'medium' }),
  )
  .map(([header, rows]) => [header, '2024-01-01', ...rows.map(String)].join('\n'));

const anyValue = fc.oneof(anyCell, fc.jsonValue({ maxDepth: 2 }));
const anyRecords = (...fields) =>
  fc.array(fc.record(Object.fromEntries(fields.map(field => [field, anyValue]))), { minLength: 1 });

const anyMessyJson = fc.oneof(
  anyRecords('type', 'date', 'value'),
  fc.record({ data: anyRecords('day', 'period', 'notes') }),
  fc.record({
    operationalData: fc.record({ cycles: anyRecords('period_start_date', 'period_end_date') }),
  }),
);

const anyFile = fc.oneof(
  anyAccount.map(account => JSON.stringify({ schemaVersion: 1, ...account })),
  anyMessyTable,
  anyMessyJson.map(json => JSON.stringify(json)),
);

const anyImport = fc.tuple(anyFile, fc.oneof(fc.constant(NO_RECORDS), anyAccount));

const planFor = (text, { periods, logs }) =>
  planImport(
    readHistory(text, { today }),
    { periods, logOn: day => logs.find(log => log.date === day), messages: [] },
    { today },
  );

/** The account once the plan is saved. A day's newest log comes first. */
function afterImport(text, account) {
  const plan = planFor(text, account);
  return {
    periods: [
      ...plan.periods.map(period => aPeriod(period.startDate, period)),
      ...account.periods.filter(period => !plan.replacedPeriods.includes(period)),
    ],
    logs: [...plan.logs.map(log => aLog(log.date, log)), ...account.logs],
  };
}

it('adds nothing the second time', () => {
  forAll(anyImport, ([text, account]) => {
    expect(planFor(text, afterImport(text, account))).toMatchObject(NO_RECORDS);
  });
});

it('leaves only records that pass their schemas', () => {
  forAll(anyImport, ([text, account]) => {
    const { periods, logs } = afterImport(text, account);

    expect(periodSchema.array().parse(periods)).toEqual(periods);
    expect(dailyLogSchema.array().parse(logs)).toEqual(logs);
  });
});

it('leaves no period that overlaps another or lies in the future', () => {
  forAll(anyImport, ([text, account]) => {
    const { periods } = afterImport(text, account);

    expect(periods.filter(period => checkPeriod(period, { periods, today }))).toEqual([]);
  });
});
