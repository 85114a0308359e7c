import fc from 'fast-check';
import { anyEntries, forAll } from '../../../dev/testing/arbitraries';
import { logEntriesSchema } from './dailyLog';
import { addEntries, addMissingEntries, mergeLogEdit } from './mergeLog';

const twoLogs = fc.tuple(anyEntries, anyEntries);
const threeLogs = fc.tuple(anyEntries, anyEntries, anyEntries);

const sortedLists = ({ symptomIds, meals, exercise }) => ({
  symptomIds: symptomIds.toSorted(),
  meals: meals.toSorted(),
  exercise: exercise.map(({ type }) => type).sort(),
});

it('stores an edit as it is when nobody else changed the log', () => {
  forAll(twoLogs, ([base, edited]) => {
    const merged = mergeLogEdit(base, base, edited);

    expect({ ...merged, ...sortedLists(merged) }).toEqual({ ...edited, ...sortedLists(edited) });
  });
});

it('changes nothing for a save that changed nothing', () => {
  forAll(twoLogs, ([stored, base]) => {
    expect(mergeLogEdit(stored, base, base)).toEqual(stored);
  });
});

it('ends with the same lists whichever phone’s edit arrives first', () => {
  forAll(threeLogs, ([base, one, other]) => {
    expect(sortedLists(mergeLogEdit(one, base, other))).toEqual(
      sortedLists(mergeLogEdit(other, base, one)),
    );
  });
});

it('adds nothing when the same entries are confirmed again', () => {
  forAll(twoLogs, ([log, added]) => {
    const once = addEntries(log, added);

    expect(addEntries(once, added)).toEqual(once);
  });
});

it('stays within the limits when imported entries are added', () => {
  forAll(twoLogs, ([log, imported]) => {
    expect(logEntriesSchema.safeParse(addMissingEntries(log, imported)).error).toBeUndefined();
  });
});
