// prettier-ignore
const NUMBER_WORDS = new Map(Object.entries({
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, dozen: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
  seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fourty: 40,
  fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100,
}));

/** The value of one word such as "12", "39.5" or "twelve". */
export function numberOf(word: string): number | null {
  const value = NUMBER_WORDS.get(word) ?? Number(word);
  return Number.isFinite(value) ? value : null;
}
