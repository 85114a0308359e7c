import { type Clause } from './clauses';
import { isDenied, isLacking } from './negation';
import { findLinks } from './pairs';
import { is, isContent, isUnknown, termsBefore, type Sense, type Term } from './terms';
import { SYMPTOM_WORDINGS } from './vocabulary';
import type { Meaning } from './vocabulary/wording';

/** A place where the message speaks of something that can be logged. */
export interface Mention {
  meaning: Meaning;
  /** The term that decides its clause and its day. */
  anchor: Term;
  /** The terms that say it. An outcome is not among them: "had sex and *he* wore a condom". */
  terms: Term[];
  clause: Clause;
  /** Said not to be there, or to be over. */
  isDenied: boolean;
  /** How long an exercise lasted, if that was said. */
  minutes?: number;
}

export const byPlace = (a: { anchor: Term }, b: { anchor: Term }): number =>
  a.anchor.index - b.anchor.index;

/** May stand between "I feel" and the feeling. */
const leadsUp = (term: Term) =>
  is(term, 'mild', 'strong', 'filler', 'affirming', 'again', 'day', 'verb', 'negation') &&
  !is(term, 'feel', 'article');

/** True of "low" in "feeling a bit low today", and not in "low battery" or "my battery is low". */
function isFelt(terms: Term[], term: Term): boolean {
  const before = termsBefore(terms, term);
  const next = terms[term.index + 1];
  // "feeling oddly flat"
  const hasAdverb = isUnknown(before.at(-1)) && is(before.at(-2), 'feel');
  const lead = before.findLast(other => !leadsUp(other));
  const isOfUser =
    hasAdverb || !lead || is(lead, 'feel', 'self', 'me', 'or', 'request', 'habit', 'joint');
  // Straight after "I" it is a verb: "I wiped".
  const isVerb = term.words.length === 1 && is(before.at(-1), 'self');
  // "spent Saturday travelling"
  const takesDayAsObject =
    term.text === 'spent' && is(next, 'day') && isContent(terms[term.index + 2]);
  return (
    isOfUser && !isVerb && !takesDayAsObject && !isContent(next) && !is(next, 'article', 'duration')
  );
}

/** To deny having slept well is to report a restless night. */
function turnedIfOpposite(mention: Mention): Mention {
  const { meaning } = mention;
  const id = meaning.kind === 'symptom' && SYMPTOM_WORDINGS[meaning.id].opposite;
  return id && mention.isDenied
    ? { ...mention, meaning: { kind: 'symptom', id }, isDenied: false }
    : mention;
}

export function findMentions(terms: Term[], clauses: Clause[]): Mention[] {
  const links = findLinks(terms);
  const details = new Set(links.map(link => link.detail));
  const topics = new Set(links.map(link => link.topic));

  function meansAlone(term: Term, { part }: Sense): boolean {
    switch (part) {
      case 'names':
        return true;
      case 'feelings':
        return !topics.has(term) && isFelt(terms, term);
      case 'lackOf':
        return !topics.has(term) && isLacking(terms, term);
      default:
        return false;
    }
  }

  const alone = terms
    .filter(term => !details.has(term))
    .flatMap(term =>
      term.senses
        .filter(sense => meansAlone(term, sense))
        .map(({ meaning, part }) => ({
          meaning,
          anchor: term,
          terms: [term],
          isDenied: part !== 'lackOf' && isDenied(terms, [term], meaning),
        })),
    );
  const linked = links.map(({ topic, detail, sense: { meaning, pair } }) => ({
    meaning,
    anchor: pair?.isOutcome ? topic : detail,
    terms: pair?.isOutcome ? [topic] : [topic, detail],
    isDenied: isDenied(terms, [topic, detail], meaning),
  }));

  const clauseOf = new Map(clauses.flatMap(clause => clause.terms.map(term => [term, clause])));
  return [...alone, ...linked].sort(byPlace).flatMap(found => {
    const clause = clauseOf.get(found.anchor);
    return clause ? turnedIfOpposite({ ...found, clause }) : [];
  });
}
