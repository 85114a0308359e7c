import { phaseSpans } from './phase';

const start = '2026-05-01';

it('splits a 28-day cycle into four phases', () => {
  expect(phaseSpans({ start, length: 28, periodLength: 5 })).toEqual([
    { phase: 'menstrual', first: '2026-05-01', last: '2026-05-05', length: 5 },
    { phase: 'follicular', first: '2026-05-06', last: '2026-05-13', length: 8 },
    { phase: 'ovulatory', first: '2026-05-14', last: '2026-05-16', length: 3 },
    { phase: 'luteal', first: '2026-05-17', last: '2026-05-28', length: 12 },
  ]);
});

it('lets period days win over the phases that they reach', () => {
  expect(phaseSpans({ start, length: 21, periodLength: 8 })).toMatchObject([
    { phase: 'menstrual', length: 8 },
    { phase: 'ovulatory', length: 1 },
    { phase: 'luteal', length: 12 },
  ]);
});
