import { baseFormsOf } from './baseForms';
import { numberOf } from './numbers';
import { createSpeller } from './spelling';

/**
 * Named lists of phrases, separated by commas. A phrase is a row of terms:
 *
 *     hurt        this word, its forms ("hurts", "hurting") and its typos
 *     @pain       any phrase of the list named `pain`
 *     #39-43      a number in this range, in digits or as a word
 *     <stop>      the start or end of a sentence; <pause> is a comma
 *     leg|@arm    one of these
 *     my?         an optional term
 *     !back       what comes next is not this
 *     ..          up to three words, with no `barrier` among them
 *     ...         up to ten words of any sort
 *
 * A phrase starts with one of the first five. Words are written as `splitWords` gives them
 * ("do not", "cannot"), and any `filler` may stand between two terms. A gap never ends where a
 * `denial` ends, so `leg ... swollen` does not find "my leg is sore but not swollen".
 */
export type Lexicon<Name extends string> = Record<Name | 'filler' | 'barrier' | 'denial', string>;

export interface Phrase {
  /** The list that it belongs to, as other phrases refer to it: "@pain". */
  list: string;
  text: string;
}

export interface LexiconIndex {
  /** Keyed by each word, range or list that a phrase can start with. */
  phrasesByOpening: ReadonlyMap<string, Phrase[]>;
  /** The words and ranges of the lexicon that a word of a message can stand for. */
  readingsOf(word: string): string[];
}

function groupByOpening(lexicon: Lexicon<string>): Map<string, Phrase[]> {
  const groups = new Map<string, Phrase[]>();
  for (const [name, phrases] of Object.entries(lexicon)) {
    const list = `@${name}`;
    for (const text of phrases.split(',')) {
      const phrase = { list, text: text.trim() };
      const firstTerm = phrase.text.split(' ', 1).join();
      firstTerm.split('|').forEach(opening => {
        const group = groups.get(opening);
        if (group) {
          group.push(phrase);
        } else {
          groups.set(opening, [phrase]);
        }
      });
    }
  }
  return groups;
}

function isInRange(value: number, range: string): boolean {
  const [min, max] = range.slice(1).split('-');
  return value >= Number(min) && value <= Number(max);
}

export function indexLexicon(
  lexicon: Lexicon<string>,
  realWords?: ReadonlySet<string>,
): LexiconIndex {
  const source = Object.values(lexicon).join();
  const known = new Set(source.split(/[\s,|?!]+/));
  const ranges = [...new Set(source.match(/#[\d.-]+/g))];
  const correctionsOf = createSpeller(known);
  const withBaseForms = (word: string) => [word, ...baseFormsOf(word, known)];

  function readingsOf(word: string): string[] {
    const value = numberOf(word);
    if (value !== null) {
      return [word, ...ranges.filter(range => isInRange(value, range))];
    }
    const forms = withBaseForms(word);
    const isSpelledRight = realWords?.has(word) || forms.some(form => known.has(form));
    return isSpelledRight ? forms : correctionsOf(word).flatMap(withBaseForms);
  }

  return { phrasesByOpening: groupByOpening(lexicon), readingsOf };
}
