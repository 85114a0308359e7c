import { createPhraseFinder, type Span, type SpansOf } from '../language/phrases';
import { EXCUSES } from './excuses';
import { type Concept, VOCABULARY } from './vocabulary';

/** How a message speaks of something: as happening, as long over, or as a topic to learn about. */
export type Framing = 'reported' | 'past' | 'general';

/** Gives the framing of each mention of a concept. Denials and look-alikes are not mentions. */
export type MentionsOf = (concept: Concept) => Framing[];

const findPhrases = createPhraseFinder(VOCABULARY);

const covers = (span: Span, position: number) => span.start <= position && position < span.end;

/** Leaves out each match that starts or ends inside harmless wording. */
function withoutLookAlikes(spansOf: SpansOf<Concept>): SpansOf<Concept> {
  return concept => {
    const excuse = EXCUSES[concept];
    const harmless = [...spansOf('otherMeaning'), ...(excuse ? spansOf(excuse) : [])];
    return spansOf(concept).filter(
      ({ start, end }) => !harmless.some(span => covers(span, start) || covers(span, end - 1)),
    );
  };
}

export function readMentions(message: string): MentionsOf {
  const spansOf = withoutLookAlikes(findPhrases(message));
  const startsBetween = (spans: Span[], from: number, to: number) =>
    spans.some(({ start }) => from <= start && start < to);

  const denials = spansOf('denial');
  const people = spansOf('particularPerson');
  const clauseBreaks = [...spansOf('barrier'), ...people];
  const sentenceEnds = spansOf('sentenceEnd');
  const openings = spansOf('ownCase').length > 0 ? [] : spansOf('generalOpening');
  const pastTimes = spansOf('stillGoingOn').length > 0 ? [] : spansOf('longAgo');

  const generalTalk = openings.flatMap(opening => {
    const end = sentenceEnds.find(({ start }) => start >= opening.end)?.start ?? opening.end;
    return startsBetween(people, opening.end, end) ? [] : [{ start: opening.start, end }];
  });

  // A time covers its own clause only: not the calf in "I began the pill months ago and my calf hurts".
  const shareClause = (one: Span, other: Span) =>
    !startsBetween(
      clauseBreaks,
      Math.min(one.end, other.end),
      Math.max(one.start, other.start) + 1,
    );

  function framingOf(mention: Span): Framing {
    if (generalTalk.some(talk => covers(talk, mention.start))) {
      return 'general';
    }
    return pastTimes.some(time => shareClause(time, mention)) ? 'past' : 'reported';
  }

  return concept =>
    spansOf(concept)
      .filter(({ start }) => !denials.some(denial => denial.end === start))
      .map(framingOf);
}
