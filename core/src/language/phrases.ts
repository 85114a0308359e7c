import { indexLexicon, type Lexicon, type LexiconIndex, type Phrase } from './lexicon';
import { splitWords, STOP } from './words';

/** A run of words: `start` is the position of the first, and `end` the one after the last. */
export interface Span {
  start: number;
  end: number;
}

/** Where the phrases of one list stand in a message. */
export type SpansOf<Name extends string> = (name: Name) => Span[];

/** What starts at one word of a message. */
interface Place {
  /** Each word, range or list that matches from here, and the positions where it ends. */
  matches: Map<string, number[]>;
  /** This position, and those that skipping fillers leads to. */
  landings: number[];
}

const SHORT_GAP = 3;
const LONG_GAP = 10;
const MOST_FILLERS = 6;

function gapEnds(places: Place[], start: number, gap: '..' | '...'): number[] {
  const skipped = places.slice(start, start + (gap === '..' ? SHORT_GAP : LONG_GAP));
  const ends = [start];
  const denied: number[] = [];
  for (const { matches } of skipped) {
    if (gap === '..' && matches.has('@barrier')) {
      break;
    }
    denied.push(...(matches.get('@denial') ?? []));
    ends.push(start + ends.length);
  }
  return ends.filter(end => !denied.includes(end));
}

function choiceEnds(places: Place[], start: number, choice: string): number[] {
  const options = choice.split('|');
  const ends: number[] = [];
  places[start]?.landings.forEach(landing =>
    places[landing]?.matches.forEach((matchEnds, match) => {
      if (options.includes(match)) {
        ends.push(...matchEnds);
      }
    }),
  );
  return ends;
}

function termEnds(places: Place[], start: number, term: string): number[] {
  if (term === '..' || term === '...') {
    return gapEnds(places, start, term);
  }
  if (term.startsWith('!')) {
    return choiceEnds(places, start, term.slice(1)).length > 0 ? [] : [start];
  }
  if (term.endsWith('?')) {
    return [start, ...choiceEnds(places, start, term.slice(0, -1))];
  }
  return choiceEnds(places, start, term);
}

/** Where a phrase can end, given where its opening term ended. */
function phraseEnds(places: Place[], openingEnd: number, { text }: Phrase): number[] {
  let ends = [openingEnd];
  for (const term of text.split(' ').slice(1)) {
    const reached = ends.flatMap(end => termEnds(places, end, term));
    if (reached.length === 0) {
      return [];
    }
    ends = [...new Set(reached)];
  }
  return ends;
}

/** Works from the last word to the first, so that whatever can follow a word is already known. */
function findPlaces(words: string[], { phrasesByOpening, readingsOf }: LexiconIndex): Place[] {
  const places = new Array<Place>(words.length);
  for (const [position, word] of [...words.entries()].reverse()) {
    const matches = new Map<string, number[]>();
    const add = (match: string, end: number) => {
      const ends = matches.get(match) ?? [];
      if (ends.includes(end)) {
        return;
      }
      matches.set(match, [...ends, end]);
      phrasesByOpening.get(match)?.forEach(phrase => {
        phraseEnds(places, end, phrase).forEach(phraseEnd => add(phrase.list, phraseEnd));
      });
    };
    readingsOf(word).forEach(reading => add(reading, position + 1));

    const pastFillers = (matches.get('@filler') ?? []).flatMap(end => places[end]?.landings ?? []);
    places[position] = { matches, landings: [position, ...pastFillers.slice(0, MOST_FILLERS)] };
  }
  return places;
}

function gatherSpans(places: Place[]): Map<string, Span[]> {
  const spansByMatch = new Map<string, Span[]>();
  places.forEach(({ matches }, start) =>
    matches.forEach((ends, match) => {
      const spans = spansByMatch.get(match) ?? [];
      spans.push(...ends.map(end => ({ start, end })));
      spansByMatch.set(match, spans);
    }),
  );
  return spansByMatch;
}

/**
 * Makes a reader for one lexicon. The lexicon is indexed on the first call, not at start-up.
 * None of `realWords` is taken for a typo.
 */
export function createPhraseFinder<Name extends string>(
  lexicon: Lexicon<Name>,
  realWords?: ReadonlySet<string>,
): (text: string) => SpansOf<Name> {
  let index: LexiconIndex | undefined;
  return text => {
    index ??= indexLexicon(lexicon, realWords);
    const places = findPlaces([STOP, ...splitWords(text), STOP], index);
    const spans = gatherSpans(places);
    return name => spans.get(`@${name}`) ?? [];
  };
}
