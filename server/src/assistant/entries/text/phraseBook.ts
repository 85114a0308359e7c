import { stemmer } from 'stemmer';
import type { Phrases } from '../vocabulary/wording';
import type { Word } from './words';

/** How many padding words may stand inside one phrase: "feel *just a little bit* sick". */
const MOST_PADDING = 4;

interface Branch<Tag> {
  next: Map<string, Branch<Tag>>;
  /** The tags of the phrases that end here. */
  tags: Tag[];
}

interface Match<Tag> {
  length: number;
  tags: Tag[];
}

type Forms = 'anyForm' | 'asWritten';

const newBranch = <Tag>(): Branch<Tag> => ({ next: new Map(), tags: [] });

function keyOf(word: string, forms: Forms): string {
  if (word.startsWith('=') || word.startsWith('#')) {
    return word;
  }
  return forms === 'anyForm' ? stemmer(word) : `=${word}`;
}

function grow<Tag>(branch: Branch<Tag>, key: string): Branch<Tag> {
  const next = branch.next.get(key) ?? newBranch();
  branch.next.set(key, next);
  return next;
}

/** Tagged phrases in a trie, so that a look-up costs the same however many there are. */
export class PhraseBook<Tag> {
  /** Every word that the phrases use. */
  readonly words = new Set<string>();
  private readonly root = newBranch<Tag>();

  constructor(private readonly padding: Set<string>) {}

  add(phrases: Phrases, tag: Tag, forms: Forms): void {
    for (const phrase of phrases.split(',')) {
      let ends = [this.root];
      for (const slot of phrase.trim().split(/\s+/)) {
        const choices = slot.replace('?', '').split('|');
        const keys = [...new Set(choices.map(choice => keyOf(choice, forms)))];
        const grown = ends.flatMap(branch => keys.map(key => grow(branch, key)));
        ends = slot.endsWith('?') ? [...ends, ...grown] : grown;
        choices.forEach(choice => this.words.add(choice.replace('=', '')));
      }
      ends.forEach(branch => branch.tags.push(tag));
    }
  }

  /** Cuts the words into phrases. An unknown word is a phrase with no tags. */
  split(words: Word[]): { words: Word[]; tags: Tag[] }[] {
    const phrases = [];
    let start = 0;
    while (start < words.length) {
      const { length, tags } = this.bestAt(words, start);
      phrases.push({ words: words.slice(start, start + length), tags });
      start += length;
    }
    return phrases;
  }

  /** A phrase gives way to a longer one that begins inside it: "no interest", "interest in sex". */
  private bestAt(words: Word[], start: number): Match<Tag> {
    const match = this.longestAt(words, start);
    for (let inside = start + 1; inside < start + match.length; inside++) {
      if (this.longestAt(words, inside).length > match.length) {
        return this.longestAt(words.slice(start, inside), 0);
      }
    }
    return match;
  }

  private longestAt(words: Word[], start: number): Match<Tag> {
    let longest: Match<Tag> = { length: 1, tags: [] };

    const follow = (branch: Branch<Tag>, index: number, padded: number) => {
      const word = words[index];
      const length = index - start + 1;
      for (const next of word?.keys.flatMap(key => branch.next.get(key) ?? []) ?? []) {
        if (next.tags.length > 0 && length >= longest.length) {
          const tied = length === longest.length ? longest.tags : [];
          longest = { length, tags: [...new Set([...tied, ...next.tags])] };
        }
        follow(next, index + 1, padded);
      }
      if (word && index > start && padded < MOST_PADDING && this.padding.has(word.text)) {
        follow(branch, index + 1, padded + 1);
      }
    };

    follow(this.root, start, 0);
    return longest;
  }
}
