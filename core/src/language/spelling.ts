import levenshtein from 'damerau-levenshtein';

const SHORTEST_CORRECTED = 4;
/** In a shorter word, one wrong letter usually makes another real word: "fewer", "fever". */
const SHORTEST_WITH_WRONG_LETTER = 6;
const SHORTEST_WITH_TWO_SLIPS = 9;

const sortedLetters = (word: string) => [...word].sort().join('');

function isSlipFor(typed: string, word: string): boolean {
  const slips = typed.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const isWorthMeasuring =
    Math.abs(typed.length - word.length) <= slips &&
    (typed[1] === word[1] || typed[typed.length - 1] === word[word.length - 1]);
  if (!isWorthMeasuring || levenshtein(typed, word).steps > slips) {
    return false;
  }
  const hasWrongLetter =
    typed.length === word.length && sortedLetters(typed) !== sortedLetters(word);
  return !hasWrongLetter || typed.length >= SHORTEST_WITH_WRONG_LETTER;
}

const DISGUISED_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '@': 'a' };

/** Undoes what people do on purpose: "bleeeeding", "soooo", "cuttin", "su1c1de". */
const unstyledForms = (typed: string) => [
  typed.replace(/(.)\1{2,}/g, '$1$1'),
  typed.replace(/(.)\1{2,}/g, '$1'),
  typed.replace(/in$/, 'ing'),
  typed.replace(/[\d@]/g, mark => DISGUISED_LETTERS[mark] ?? mark),
];

/** Gives the known words that an unknown one may be a typo of. The first letter must be right. */
export function createSpeller(known: ReadonlySet<string>): (typed: string) => string[] {
  const words = [...known];
  const byInitial = new Map<string, string[]>();

  function wordsStartingWith(initial: string) {
    const found =
      byInitial.get(initial) ??
      words.filter(word => word[0] === initial && word.length >= SHORTEST_CORRECTED);
    byInitial.set(initial, found);
    return found;
  }

  return typed => {
    if (typed.length < SHORTEST_CORRECTED) {
      return [];
    }
    const unstyled = unstyledForms(typed).find(form => known.has(form));
    return unstyled
      ? [unstyled]
      : wordsStartingWith(typed.charAt(0)).filter(word => isSlipFor(typed, word));
  };
}
