/**
 * Named lists of phrases, separated by commas. A phrase is a row of terms:
 *
 *     hurt        a word that can be read as this
 *     @pain       any phrase of the list named `pain`
 *     <stop>      the start or end of a sentence; <pause> is a comma
 *     leg|@arm    one of these
 *     my?         an optional term
 *     !back       what comes next is not this
 *     ..          up to three words, with no `barrier` among them
 *     ...         up to ten words of any sort
 *
 * A phrase starts with none of the last three. Words are written as `splitWords` gives them
 * ("do not", "cannot"), and any `filler` may stand between two terms. A gap never ends where a
 * `denial` ends, so `leg ... swollen` does not find "my leg is sore but not swollen".
 */
export type Lexicon<Name extends string> = Record<Name | 'filler', string>;

export interface Term {
  text: string;
  choices: string[];
}

export interface Phrase {
  /** The list that it belongs to, as other phrases refer to it: "@pain". */
  list: string;
  text: string;
  laterTerms?: Term[];
}

const choicesOf = (term: string) => term.replace(/[?!]/, '').split('|');

/** The terms after the first. They are read on first use, as most phrases are never tried. */
export function laterTermsOf(phrase: Phrase): Term[] {
  phrase.laterTerms ??= phrase.text
    .split(' ')
    .slice(1)
    .map(text => ({ text, choices: choicesOf(text) }));
  return phrase.laterTerms;
}

/** The phrases, under each word or list that they can start with. */
export function groupByOpening(lexicon: Lexicon<string>): Map<string, Phrase[]> {
  const groups = new Map<string, Phrase[]>();

  function add(phrase: Phrase): void {
    const [firstTerm = ''] = phrase.text.split(' ', 1);
    for (const opening of choicesOf(firstTerm)) {
      const group = groups.get(opening) ?? [];
      group.push(phrase);
      groups.set(opening, group);
    }
    if (firstTerm.endsWith('?')) {
      add({ ...phrase, text: phrase.text.slice(firstTerm.length + 1) });
    }
  }

  for (const [name, phrases] of Object.entries(lexicon)) {
    phrases.split(',').forEach(text => add({ list: `@${name}`, text: text.trim() }));
  }
  return groups;
}
