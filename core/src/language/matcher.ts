import { groupByOpening, laterTermsOf, type Lexicon, type Phrase, type Term } from './lexicon';

/** Each reading and list that matches from one word on, and the positions where it ends. */
export type Matches = Map<string, number[]>;

/** What starts at one word of a message. */
interface Place {
  matches: Matches;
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

function choiceEnds(places: Place[], start: number, choices: string[]): number[] {
  const ends: number[] = [];
  for (const landing of places[start]?.landings ?? []) {
    for (const choice of choices) {
      places[landing]?.matches.get(choice)?.forEach(end => ends.push(end));
    }
  }
  return ends;
}

function termEnds(places: Place[], start: number, { text, choices }: Term): number[] {
  if (text === '..' || text === '...') {
    return gapEnds(places, start, text);
  }
  const ends = choiceEnds(places, start, choices);
  if (text.startsWith('!')) {
    return ends.length > 0 ? [] : [start];
  }
  return text.endsWith('?') ? [start, ...ends] : ends;
}

/** Where a phrase can end, given where its opening term ended. */
function phraseEnds(places: Place[], openingEnd: number, phrase: Phrase): number[] {
  let ends = [openingEnd];
  for (const term of laterTermsOf(phrase)) {
    const reached = ends.flatMap(end => termEnds(places, end, term));
    if (reached.length === 0) {
      return [];
    }
    ends = [...new Set(reached)];
  }
  return ends;
}

/** Works from the last word to the first, so that whatever can follow a word is already known. */
function findPlaces(words: string[][], phrasesByOpening: Map<string, Phrase[]>): Place[] {
  const places = new Array<Place>(words.length);
  for (const [position, readings] of [...words.entries()].reverse()) {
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
    readings.forEach(reading => add(reading, position + 1));

    const pastFillers = (matches.get('@filler') ?? []).flatMap(end => places[end]?.landings ?? []);
    places[position] = { matches, landings: [position, ...pastFillers.slice(0, MOST_FILLERS)] };
  }
  return places;
}

/**
 * Gives the matches that start at each word of a message. `readingsOf` tells which of the
 * lexicon's words a word of the message can stand for.
 */
export function createMatcher<Word>(
  lexicon: Lexicon<string>,
  readingsOf: (word: Word) => string[],
): (words: Word[]) => Matches[] {
  const phrasesByOpening = groupByOpening(lexicon);
  return words => findPlaces(words.map(readingsOf), phrasesByOpening).map(place => place.matches);
}
