import { stemmer } from 'stemmer';
import type { Phrases } from '../vocabulary/wording';
import type { Word } from './words';

/** In words, padding included. */
const LONGEST_PHRASE = 10;

interface Branch<Tag> {
  next: Map<string, Branch<Tag>>;
  /** The tags of the phrases that end here. */
  tags: Tag[];
}

interface Match<Tag> {
  /** The place of the first word after the phrase. */
  end: number;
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

function follow<Tag>(branches: Branch<Tag>[], { keys }: Word): Branch<Tag>[] {
  const reached = [];
  for (const { next } of branches) {
    reached.push(...keys.map(key => next.get(key)).filter(branch => branch !== undefined));
  }
  return reached;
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
      ends.filter(branch => !branch.tags.includes(tag)).forEach(branch => branch.tags.push(tag));
    }
  }

  /** Cuts the words into phrases. An unknown word is a phrase with no tags. */
  split(words: Word[]): { words: Word[]; tags: Tag[] }[] {
    const phrases = [];
    let start = 0;
    while (start < words.length) {
      const { end, tags } = this.bestAt(words, start);
      phrases.push({ words: words.slice(start, end), tags });
      start = end;
    }
    return phrases;
  }

  /** A phrase gives way to a longer one that begins inside it: "no interest", "interest in sex". */
  private bestAt(words: Word[], start: number): Match<Tag> {
    const match = this.longestAt(words, start);
    for (let inside = start + 1; inside < match.end; inside++) {
      if (this.longestAt(words, inside).end - inside > match.end - start) {
        return this.longestAt(words.slice(0, inside), start);
      }
    }
    return match;
  }

  private longestAt(words: Word[], start: number): Match<Tag> {
    let longest: Match<Tag> = { end: start + 1, tags: [] };
    let open = [this.root];
    for (const [offset, word] of words.slice(start, start + LONGEST_PHRASE).entries()) {
      const reached = follow(open, word);
      if (reached.some(({ tags }) => tags.length > 0)) {
        longest = {
          end: start + offset + 1,
          tags: [...new Set(reached.flatMap(({ tags }) => tags))],
        };
      }
      open = offset > 0 && this.padding.has(word.text) ? [...open, ...reached] : reached;
      if (open.length === 0) {
        break;
      }
    }
    return longest;
  }
}
