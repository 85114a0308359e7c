import { aLog, aMessage, aPeriod, aProfile } from '../../../dev/testing/factories';
import { LIMITS } from '../limits';
import { chatMessageSchema } from './chatMessage';
import { dailyLogSchema, hasEntries } from './dailyLog';
import { toStorableText } from './fields';
import { periodSchema } from './period';
import { profileSchema } from './profile';

const DAY = '2026-05-01';
const EMOJI = '\u{1F30A}';

const fieldsAtFault = (schema, record) =>
  schema.safeParse(record).error?.issues.map(issue => issue.path[0]) ?? [];

describe('a log', () => {
  it('takes a note of exactly the limit', () => {
    const note = EMOJI.repeat(LIMITS.noteLength / 2);

    expect(fieldsAtFault(dailyLogSchema, aLog(DAY, { note }))).toEqual([]);
  });

  it.each([
    ['a note past the limit', { note: 'a'.repeat(LIMITS.noteLength + 1) }],
    ['more emoji than a text field holds', { note: EMOJI.repeat(LIMITS.noteLength / 2 + 1) }],
    ['a NUL in a note', { note: 'a\0b' }],
    ['half an emoji', { meals: [EMOJI.slice(0, 1)] }],
    ['a symptom outside the catalog', { symptomIds: ['hiccups'] }],
    ['stress above 3', { stress: 4 }],
    ['a workout longer than a day', { exercise: [{ type: 'Walk', minutes: 1441 }] }],
    ['an id with a slash', { id: '../x' }],
  ])('refuses %s', (_name, changes) => {
    expect(fieldsAtFault(dailyLogSchema, aLog(DAY, changes))).toEqual(Object.keys(changes));
  });

  it('has an entry when it says “no stress”', () => {
    expect(hasEntries(aLog(DAY))).toBe(false);
    expect(hasEntries(aLog(DAY, { stress: 0 }))).toBe(true);
  });
});

it('makes text storable without touching whole emoji', () => {
  expect(toStorableText(`a\0${EMOJI}${EMOJI.slice(0, 1)}`)).toBe(`a${EMOJI}`);
});

it('refuses a period that ends before it starts', () => {
  expect(fieldsAtFault(periodSchema, aPeriod(DAY, { endDate: '2026-04-30' }))).toEqual(['endDate']);
});

it.each([
  { defaultCycleLength: 20 },
  { defaultCycleLength: 46 },
  { defaultPeriodLength: 1 },
  { defaultPeriodLength: 11 },
  { region: 'de' },
])('refuses a profile with %j', changes => {
  expect(fieldsAtFault(profileSchema, aProfile(changes))).toEqual(Object.keys(changes));
});

it('refuses a proposal that names no day', () => {
  const message = aMessage('Log this?', { proposedLog: { flow: 'light' } });

  expect(fieldsAtFault(chatMessageSchema, message)).toEqual(['proposedLog']);
});
