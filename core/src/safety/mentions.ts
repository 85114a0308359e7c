import { createPhraseFinder, type Span } from '../language/phrases';
import { type Concept, VOCABULARY } from './vocabulary';

/** How a message speaks of something: as happening, as long over, or as a topic to learn about. */
export type Framing = 'reported' | 'past' | 'general';

const findPhrases = createPhraseFinder(VOCABULARY);

const covers = (span: Span, position: number) => span.start <= position && position < span.end;

/** Gives the framing of each mention of a concept. Denials and look-alikes are not mentions. */
export function readMentions(message: string): (concept: Concept) => Framing[] {
  const spansOf = findPhrases(message);
  const says = (concept: Concept) => spansOf(concept).length > 0;
  const saysBetween = (concept: Concept, from: number, to: number) =>
    spansOf(concept).some(({ start }) => from <= start && start < to);

  const isLookAlike = ({ start, end }: Span) =>
    spansOf('lookAlike').some(lookAlike => covers(lookAlike, start) || covers(lookAlike, end - 1));

  const isDenied = ({ start }: Span) =>
    spansOf('denial').some(denial => denial.end === start && !isLookAlike(denial));

  const isGeneral = ({ start, end }: Span) =>
    !says('ownCase') &&
    spansOf('generalOpening').some(
      opening =>
        opening.start <= start &&
        !saysBetween('sentenceEnd', opening.end, start) &&
        !saysBetween('particularPerson', opening.end, end),
    );

  const isPast = ({ start }: Span) =>
    !says('stillGoingOn') &&
    spansOf('longAgo').some(
      time => !saysBetween('sentenceEnd', Math.min(time.start, start), Math.max(time.start, start)),
    );

  function framingOf(span: Span): Framing {
    if (isGeneral(span)) {
      return 'general';
    }
    return isPast(span) ? 'past' : 'reported';
  }

  return concept =>
    spansOf(concept)
      .filter(span => !isLookAlike(span) && !isDenied(span))
      .map(framingOf);
}
