import { anOverview, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { dayOfMonth } from '../days';
import { markMonth } from './calendar';

/** The days of the month under each mark that it has. */
function marksIn(month, today, periods, profile) {
  const days = {};
  const marks = markMonth(month, anOverview(today, { periods, profile }));
  for (const [day, mark] of Object.entries(marks).filter(([, each]) => each)) {
    days[mark] = [...(days[mark] ?? []), dayOfMonth(day)];
  }
  return days;
}

const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const mayFirst = [aPeriod('2026-05-01')];

it('marks the logged period, the fertile window and the next period', () => {
  expect(marksIn('2026-05', '2026-05-07', mayFirst)).toEqual({
    period: range(1, 5),
    fertile: range(10, 16),
    predicted: range(29, 31),
  });
});

it('fills an open period up to today, and outlines its expected rest', () => {
  expect(
    marksIn('2026-05', '2026-05-11', [aPeriod('2026-05-10', { endDate: null })]),
  ).toMatchObject({
    period: [10, 11],
    predicted: [12, 13, 14],
  });
});

it('carries a period from 28 April into May', () => {
  expect(marksIn('2026-05', '2026-05-04', [aPeriod('2026-04-28')])).toMatchObject({
    period: [1, 2],
    predicted: range(26, 30),
  });
});

it('predicts three cycles and no more', () => {
  expect(marksIn('2026-07', '2026-05-07', mayFirst)).toEqual({
    fertile: range(5, 11),
    predicted: range(24, 28),
  });
  expect(marksIn('2026-08', '2026-05-07', mayFirst)).toEqual({});
});

it('leaves no outline on 10 May when that period came on the 12th', () => {
  const marks = marksIn('2026-05', '2026-05-20', [aPeriod('2026-04-12'), aPeriod('2026-05-12')]);

  expect(marks.period).toEqual(range(12, 16));
  expect(marks.predicted).toBeUndefined();
});

it('draws nothing in July when the only start is 10 August', () => {
  expect(marksIn('2026-07', '2026-08-20', [aPeriod('2026-08-10')])).toEqual({});
});

it('opens no fertile window before the first period, however short the cycle', () => {
  expect(marksIn('2026-07', '2026-08-25', periodsUpTo('2026-08-16', [15]))).toEqual({});
});

it('still outlines a period that is expected today', () => {
  expect(marksIn('2026-05', '2026-05-29', mayFirst).predicted).toEqual(range(29, 31));
});

it('draws no predicted days and no new fertile window while late', () => {
  expect(marksIn('2026-05', '2026-05-30', mayFirst).predicted).toBeUndefined();
  expect(marksIn('2026-06', '2026-05-30', mayFirst)).toEqual({});
});

describe('a past cycle’s fertile window', () => {
  it('is counted back from the period that really followed', () => {
    const periods = [...mayFirst, aPeriod('2026-06-17')];

    expect(marksIn('2026-05', '2026-06-25', periods).fertile).toEqual(range(29, 31));
  });

  it('is not drawn for an outlier', () => {
    expect(marksIn('2026-06', '2026-07-20', [...mayFirst, aPeriod('2026-07-10')])).toEqual({});
  });

  it('is not drawn for a cycle that was left out', () => {
    const periods = [aPeriod('2026-05-01', { cycleLeftOut: true }), aPeriod('2026-06-01')];

    expect(marksIn('2026-05', '2026-06-10', periods).fertile).toBeUndefined();
  });
});

it('hides the fertile window when asked, and still predicts periods', () => {
  expect(marksIn('2026-05', '2026-05-07', mayFirst, { hideFertileWindow: true })).toEqual({
    period: range(1, 5),
    predicted: range(29, 31),
  });
});

it('marks only logged periods while estimates are paused', () => {
  const periods = [...mayFirst, aPeriod('2026-05-27', { endDate: null })];

  expect(marksIn('2026-05', '2026-05-28', periods, { pauseReason: 'afterBirth' })).toEqual({
    period: [...range(1, 5), 27, 28],
  });
});
