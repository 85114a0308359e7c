import { readHistory } from './readHistory';

const read = json => readHistory(JSON.stringify(json), { today: '2026-05-20' });
const readCycles = (...cycles) => read({ operationalData: { cycles } });
const readEvents = (...events) => read({ operationalData: { point_events_manual_v2: events } });

const cycle = (start, end, fields) => ({
  period_start_date: `${start} 00:00:00.0`,
  period_end_date: end && `${end} 00:00:00.0`,
  pregnant: false,
  ...fields,
});

const event = (category, subcategory, fields) => ({
  category,
  subcategory,
  date: '2025-03-14 23:10:00.0',
  ...fields,
});

it('reads unsorted cycles as periods, oldest first', () => {
  expect(readCycles(cycle('2025-04-11', null), cycle('2025-03-14', '2025-03-18'))).toMatchObject({
    format: 'flo',
    periods: [
      { startDate: '2025-03-14', endDate: '2025-03-18' },
      { startDate: '2025-04-11', endDate: null },
    ],
    skipped: [],
  });
});

it('skips a future cycle, which is a prediction', () => {
  expect(readCycles(cycle('2026-06-10', '2026-06-14'))).toMatchObject({
    periods: [],
    skipped: [{ reason: 'future', where: { path: 'operationalData.cycles[0]' } }],
  });
});

it('leaves a cycle with a pregnancy out of the estimates', () => {
  const { periods } = readCycles(cycle('2025-03-14', '2025-03-18', { pregnant: true }));

  expect(periods).toMatchObject([{ cycleLeftOut: true }]);
});

it('reports period_intensity, and guesses no flow from it', () => {
  expect(
    readCycles(cycle('2025-03-14', '2025-03-18', { period_intensity: { 0: 3 } })),
  ).toMatchObject({
    logs: [],
    skipped: [{ reason: 'unknownField', value: 'period_intensity' }],
  });
});

it.each([
  ['Symptom', 'DrawingPain', { symptomIds: ['cramps'] }],
  ['Symptom', 'TenderBreasts', { symptomIds: ['tender_breasts'] }],
  ['Symptom', 'Backache', { symptomIds: ['back_pain'] }],
  ['Mood', 'Swings', { symptomIds: ['mood_swings'] }],
  ['Mood', 'Panic', { symptomIds: ['anxious'] }],
  ['Fluid', 'Eggwhite', { symptomIds: ['discharge_egg_white'] }],
  ['Disturber', 'Stress', { stress: 2 }],
  ['Disturber', 'Travel', { travel: true }],
])('reads %s: %s', (category, subcategory, entries) => {
  expect(readEvents(event(category, subcategory))).toMatchObject({ logs: [entries], skipped: [] });
});

it('prefers an event’s local date', () => {
  const { logs } = readEvents(event('Mood', 'Sad', { local_date: '2025-03-15 08:10:00.0' }));

  expect(logs).toMatchObject([{ date: '2025-03-15' }]);
});

it('skips what the user deleted', () => {
  expect(readEvents(event('Mood', 'Sad', { deleted: true }))).toMatchObject({
    logs: [],
    skipped: [{ reason: 'deleted' }],
  });
});

it('finds events and notes in either section', () => {
  const { logs } = read({
    operationalData: { notes: [{ date: '2025-03-14 09:00:00.0', text: 'Slept badly' }] },
    pointEventsManualData: { point_events_manual_v2: [event('Symptom', 'Acne')] },
  });

  expect(logs).toMatchObject([{ symptomIds: ['acne'], note: 'Slept badly' }]);
});

it('reports a list that it does not read, with its length', () => {
  const { skipped } = read({ operationalData: { repeatable_child_point_events: [{}, {}, {}] } });

  expect(skipped).toMatchObject([{ value: 'repeatable_child_point_events', count: 3 }]);
});
