import { stemmer } from 'stemmer';

/**
 * The known words of which this one is a form: "ache" for "aching", "dizzy" for "dizziness".
 * Working back from the stem spares us from stemming a whole vocabulary on the phone.
 */
export function baseFormsOf(word: string, known: ReadonlySet<string>): string[] {
  const stem = stemmer(word);
  // Adverbs drift from their stems: "lately" is not "late", nor "hardly" "hard".
  if (stem === word || word.endsWith('ly')) {
    return [];
  }
  const guesses = new Set([stem, stem.replace(/i$/, 'y'), word.replace(/s$/, '')]);
  const withE = `${stem}e`;
  if (known.has(withE) && stemmer(withE) === stem) {
    guesses.add(withE);
  }
  return [...guesses].filter(guess => guess !== word && known.has(guess));
}
