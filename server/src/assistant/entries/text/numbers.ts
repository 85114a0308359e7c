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

export const NUMBER_WORDS = [...DIGITS.keys()];

/** "five" is "5". Every ordinal ends in "th", so "second" and "2nd" are both "2th". */
export const toDigits = (word: string): string =>
  DIGITS.get(word) ?? word.replace(/(?<=\d)(st|nd|rd)$/, 'th');

/** The digits of a number that is said in two words, such as "forty five" or "twenty first". */
export function compoundDigits(first: string, second: string): string | undefined {
  const isCompound = TENS.includes(first) && DIGITS.has(second) && numberIn(toDigits(second)) < 10;
  return isCompound ? toDigits(first).slice(0, 1) + toDigits(second) : undefined;
}

/** NaN for a word that does not begin with a number. */
export const numberIn = (word: string): number => Number.parseFloat(word);

const isFeverish = (degrees: number) =>
  (degrees >= 37.8 && degrees < 43) || (degrees >= 100 && degrees < 109);

/** The placeholders that stand for this word in a phrase. */
export function placeholdersOf(word: string): string[] {
  if (Number.isNaN(numberIn(word))) {
    return [];
  }
  if (/^\d+\/10$/.test(word)) {
    return ['#/10'];
  }
  if (Number.isNaN(Number(word))) {
    return [word.endsWith('th') ? '#th' : '#date'];
  }
  if (/^\d{4}$/.test(word)) {
    return ['#', '#year'];
  }
  return isFeverish(Number(word)) ? ['#', '#fever'] : ['#'];
}
