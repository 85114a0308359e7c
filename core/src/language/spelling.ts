import levenshtein from 'damerau-levenshtein';

const SHORTEST_TYPO = 4;
const LONGEST_TYPO = 18;

/** How many letters a word needs before it may hold each kind of slip. */
interface Tolerance {
  wrongLetter: number;
  twoSlips: number;
}

/** With no dictionary, an unknown word may well be a real one: "fewer" is no typo of "fever". */
const CAUTIOUS: Tolerance = { wrongLetter: 6, twoSlips: 9 };
const BOLD: Tolerance = { wrongLetter: 4, twoSlips: 6 };

const sortedLetters = (word: string) => [...word].sort().join('');
const distinctLetters = (word: string) => [...new Set(word)].sort().join('');
/** Roughly how a word sounds: "nausious" and "nauseous" are both "ns". */
const consonants = (word: string) => word.replace(/[aeiouyh]/g, '').replace(/(.)\1+/g, '$1');

/** Each takes a slip to explain, and counting them is far cheaper than measuring the distance. */
function lettersMissingFrom(word: string, other: string): number {
  let count = 0;
  for (const letter of other) {
    count += word.includes(letter) ? 0 : 1;
  }
  return count;
}

function isSlipFor(typed: string, word: string, tolerance: Tolerance): boolean {
  const mostSlips = typed.length < tolerance.twoSlips ? 1 : 2;
  const isWorthMeasuring =
    Math.abs(typed.length - word.length) <= mostSlips &&
    (typed[1] === word[1] || typed[typed.length - 1] === word[word.length - 1]) &&
    lettersMissingFrom(word, typed) <= mostSlips &&
    lettersMissingFrom(typed, word) <= mostSlips;
  const slips = isWorthMeasuring ? levenshtein(typed, word).steps : Infinity;
  if (slips > mostSlips) {
    return false;
  }
  if (slips === 2) {
    return typed.length >= CAUTIOUS.twoSlips || consonants(typed) === consonants(word);
  }
  const hasWrongLetter =
    typed.length === word.length && sortedLetters(typed) !== sortedLetters(word);
  return !hasWrongLetter || typed.length >= tolerance.wrongLetter;
}

/** Among equally near words, a swapped or undoubled letter is the likeliest slip. */
const likelihood = (typed: string, word: string) =>
  levenshtein(typed, word).similarity +
  (distinctLetters(typed) === distinctLetters(word) ? 0.1 : 0);

const DISGUISED_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '@': 'a' };

/** Undoes what people do on purpose: "bleeeeding", "soooo", "cuttin", "su1c1de". */
const unstyledForms = (typed: string) => [
  typed.replace(/(.)\1{2,}/g, '$1$1'),
  typed.replace(/(.)\1{2,}/g, '$1'),
  typed.replace(/in$/, 'ing'),
  typed.replace(/[\d@]/g, mark => DISGUISED_LETTERS[mark] ?? mark),
];

/** Guesses that would spoil real words, as "the rapist" does: "soo", "rcamps", "backpain". */
function boldGuesses(typed: string): string[] {
  const splits = [...typed]
    .map((_, at) => [typed.slice(0, at), typed.slice(at)])
    .filter(parts => parts.every(part => part.length > 2));
  return [
    typed.replace(/(.)\1+$/, '$1'),
    typed.replace(/^(.)(.)(?=..)/, '$2$1'),
    ...splits.map(parts => parts.join(' ')),
  ];
}

/**
 * Gives what may have been meant by a word that is not `known`, likeliest first. With a
 * `dictionary` of real words, which are left alone, it dares more, and may give two words as one.
 */
export function createSpeller(
  known: ReadonlySet<string>,
  dictionary?: ReadonlySet<string>,
): (typed: string) => string[] {
  const words = [...known].filter(word => word.length >= SHORTEST_TYPO);
  const byInitial = new Map<string, string[]>();

  // People seldom get the first letter wrong, and "Spain" is not "pain".
  function wordsNear(typed: string): string[] {
    const initial = typed.charAt(0);
    const candidates = byInitial.get(initial) ?? words.filter(word => word[0] === initial);
    byInitial.set(initial, candidates);
    return candidates
      .filter(word => isSlipFor(typed, word, dictionary ? BOLD : CAUTIOUS))
      .sort((a, b) => likelihood(typed, b) - likelihood(typed, a));
  }

  function mend(typed: string): string[] {
    const unstyled = unstyledForms(typed).find(form => known.has(form));
    return unstyled ? [unstyled] : wordsNear(typed);
  }

  return typed => {
    if (known.has(typed) || dictionary?.has(typed) || typed.length > LONGEST_TYPO) {
      return [];
    }
    const guesses = dictionary ? boldGuesses(typed) : [];
    return [
      ...(typed.length >= SHORTEST_TYPO ? mend(typed) : []),
      ...guesses.filter(guess => guess.split(' ').every(word => known.has(word))),
    ];
  };
}
