import { stemmer } from 'stemmer';
import { bySpelling } from './respellings';

// prettier-ignore
const IRREGULAR_VERBS = bySpelling({
  bite: 'bitten', bleed: 'bled', blow: 'blew blown', burn: 'burnt', choose: 'chose chosen',
  come: 'came', fall: 'fell fallen', find: 'found', give: 'gave given', hold: 'held', keep: 'kept',
  lose: 'lost', make: 'made', say: 'said', sleep: 'slept', slide: 'slid', speak: 'spoke spoken',
  stand: 'stood', take: 'took taken', tear: 'tore torn', tell: 'told', think: 'thought',
  throw: 'threw thrown', wake: 'woke woken', write: 'wrote written',
});

/**
 * The known words of which this one is a form: "ache" for "aching", "wake" for "woken".
 * Working back from the stem spares us from stemming a whole vocabulary on the phone.
 */
export function baseFormsOf(word: string, known: ReadonlySet<string>): string[] {
  const stem = IRREGULAR_VERBS.get(word) ?? stemmer(word);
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
