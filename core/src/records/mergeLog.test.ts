import { LIMITS } from '../limits';
import { NO_ENTRIES } from './dailyLog';
import { addEntries, addMissingEntries, mergeLogEdit } from './mergeLog';

const entries = changes => ({ ...NO_ENTRIES, ...changes });
const WALK = { type: 'Walk', minutes: 20 };

describe('merging an edit into a log that another phone changed', () => {
  const merge = ({ base, stored, edited }) =>
    mergeLogEdit(entries(stored), base ? entries(base) : null, entries(edited));

  it('keeps changes to different fields', () => {
    const merged = merge({ stored: { flow: 'heavy' }, edited: { stress: 0 } });

    expect(merged).toEqual(entries({ flow: 'heavy', stress: 0 }));
  });

  it('lets the later change to one value win', () => {
    expect(merge({ stored: { flow: 'heavy' }, edited: { flow: 'light' } }).flow).toBe('light');
  });

  it('clears what the edit cleared', () => {
    const base = { flow: 'light', travel: true, note: 'Long day' };

    expect(merge({ base, stored: base, edited: {} })).toEqual(NO_ENTRIES);
  });

  it('keeps the symptoms that each added', () => {
    const merged = merge({ stored: { symptomIds: ['acne'] }, edited: { symptomIds: ['sad'] } });

    expect(merged.symptomIds).toEqual(['acne', 'sad']);
  });

  it('removes the symptoms that each removed', () => {
    const merged = merge({
      base: { symptomIds: ['acne', 'sad', 'gas'] },
      stored: { symptomIds: ['sad', 'gas'] },
      edited: { symptomIds: ['acne', 'gas'] },
    });

    expect(merged.symptomIds).toEqual(['gas']);
  });

  it('counts a walk that both added once', () => {
    expect(merge({ stored: { exercise: [WALK] }, edited: { exercise: [WALK] } }).exercise).toEqual([
      WALK,
    ]);
  });

  it('keeps a second walk that is just like the first', () => {
    const base = { exercise: [WALK] };

    const merged = merge({ base, stored: base, edited: { exercise: [WALK, WALK] } });

    expect(merged.exercise).toEqual([WALK, WALK]);
  });

  it('leaves one of two walks when both removed one', () => {
    const one = { exercise: [WALK] };

    const merged = merge({ base: { exercise: [WALK, WALK] }, stored: one, edited: one });

    expect(merged.exercise).toEqual([WALK]);
  });

  it.each([
    ['joins two new notes', '', 'Dentist', 'Swim', 'Dentist\nSwim'],
    ['replaces a note that only the edit changed', 'Dentsit', 'Dentsit', 'Dentist', 'Dentist'],
    ['keeps a note that only the other changed', 'Dentsit', 'Dentist', 'Dentsit', 'Dentist'],
    ['keeps a rewritten note that the edit cleared', 'Old', 'New', '', 'New'],
    ['does not join a note twice', '', 'Dentist\nSwim', 'Swim', 'Dentist\nSwim'],
    ['joins a note that is only part of a line', '', 'not tired', 'tired', 'not tired\ntired'],
  ])('%s', (_name, base, stored, edited, note) => {
    const merged = merge({
      base: { note: base },
      stored: { note: stored },
      edited: { note: edited },
    });

    expect(merged.note).toBe(note);
  });
});

describe('adding confirmed entries', () => {
  it('keeps what the day holds', () => {
    const log = entries({ flow: 'light', symptomIds: ['acne'], travel: true, note: 'Dentist' });

    expect(addEntries(log, { symptomIds: ['sad'], travel: false })).toEqual({
      ...log,
      symptomIds: ['acne', 'sad'],
    });
  });

  it('replaces the flow and the stress level', () => {
    const added = { flow: 'heavy', stress: 0 };

    expect(addEntries(entries({ flow: 'light', stress: 3 }), added)).toMatchObject(added);
  });

  it('names each method of contraception once', () => {
    const log = entries({ contraception: 'Pill' });

    expect(addEntries(log, { contraception: 'Condom, Pill' }).contraception).toBe('Pill, Condom');
  });
});

describe('adding imported entries', () => {
  it('keeps the day’s own values', () => {
    const log = entries({ flow: 'light', stress: 0, contraception: 'Missed pill' });
    const imported = entries({ flow: 'heavy', stress: 2, contraception: 'Pill' });

    expect(addMissingEntries(log, imported)).toEqual(log);
  });

  it('fills in what the day lacks', () => {
    const imported = entries({ flow: 'heavy', symptomIds: ['sad'], note: 'Swim' });

    expect(addMissingEntries(entries({ symptomIds: ['acne'], note: 'Dentist' }), imported)).toEqual(
      entries({ flow: 'heavy', symptomIds: ['acne', 'sad'], note: 'Dentist\nSwim' }),
    );
  });

  it('leaves out a note that would not fit', () => {
    const log = entries({ note: 'a'.repeat(LIMITS.noteLength - 4) });

    expect(addMissingEntries(log, entries({ note: 'Swim' }))).toEqual(log);
  });

  it('fills a list only up to its limit', () => {
    const meals = Array(LIMITS.itemsPerDay - 1).fill('Toast');

    const merged = addMissingEntries(entries({ meals }), entries({ meals: ['Soup', 'Rice'] }));

    expect(merged.meals).toEqual([...meals, 'Soup']);
  });
});
