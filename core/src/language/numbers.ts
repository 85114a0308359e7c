const list = (words: string) => words.split(/\s+/);

const CARDINALS = list(`one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`);
const TENS = list('twenty thirty forty fifty sixty seventy eighty ninety');
const ORDINALS = list(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`);

const DIGITS = new Map([
  ...CARDINALS.map((word, index) => [word, `${index + 1}`] as const),
  ...TENS.map((word, index) => [word, `${index + 2}0`] as const),
  ...ORDINALS.map((word, index) => [word, `${index + 1}th`] as const),
  ['thirtieth', '30th'],
]);

/** Often only "many", as in "a dozen times", so they are never turned into digits. */
const ROUND_NUMBERS = new Map([
  ['dozen', 12],
  ['hundred', 100],
]);

export const NUMBER_WORDS = [...DIGITS.keys()];

/** "five" is "5". Every ordinal ends in "th", so "second" and "2nd" are both "2th". */
export const toDigits = (word: string): string =>
  DIGITS.get(word) ?? word.replace(/^(\d+)(st|nd|rd)$/, '$1th');

/** The digits of a number that is said in two words, such as "forty five" or "twenty first". */
export function compoundDigits(first: string, second: string): string | undefined {
  const units = DIGITS.get(second) ?? '';
  const isCompound = TENS.includes(first) && Number.parseInt(units, 10) < 10;
  return isCompound ? toDigits(first).slice(0, 1) + units : undefined;
}

/** The value of one word such as "12", "12th", "39.5" or "twelve". */
export function numberOf(word: string): number | null {
  const digits = DIGITS.get(word) ?? word.replace(/^(\d+)(st|nd|rd|th)$/, '$1');
  const value = ROUND_NUMBERS.get(word) ?? Number(digits);
  return Number.isFinite(value) ? value : null;
}
