import { monthOf, spellDay, type Day } from '../days';

/** "1 day", "3 days". */
export const spellCount = (count: number, unit: string): string =>
  `${count} ${unit}${count === 1 ? '' : 's'}`;

/** "cramps, bloating and tiredness". Hermes has no `Intl.ListFormat`. */
export const spellList = (items: string[]): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

/** "27 to 31 March", or "30 March to 3 April". */
export function spellRange(first: Day, last: Day): string {
  const from = spellDay(first, monthOf(first) === monthOf(last) ? 'D' : 'D MMMM');
  return `${from} to ${spellDay(last, 'D MMMM')}`;
}

/** Joins the sentences that apply into one paragraph. */
export const sentences = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' ');
