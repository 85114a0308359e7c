import {
  has,
  is,
  isContent,
  isName,
  REACH,
  says,
  termsBefore,
  termsBetween,
  type Sense,
  type Term,
} from './terms';

/** How many terms after an event its outcome may come. */
const OUTCOME_REACH = 20;
/** How many unrelated words may stand between them: "craving a *big gooey* brownie". */
const MOST_STRAY_WORDS = 2;

/** A topic and what is said of it: "my *head* is *pounding*". */
interface Link {
  topic: Term;
  detail: Term;
  sense: Sense;
}

const sharedSense = (topic: Term, detail: Term) =>
  detail.senses.find(
    ({ part, pair }) =>
      part === 'detail' &&
      topic.senses.some(other => other.part === 'topic' && other.pair === pair),
  );

function isPlausible(terms: Term[], { topic, detail, sense }: Link): boolean {
  if (sense.pair?.isOutcome) {
    return true;
  }
  const isStray = (term: Term | undefined) =>
    term !== undefined && isContent(term) && !sharedSense(topic, term);
  const gap = termsBetween(terms, topic, detail);
  const strays = gap.filter(isStray);
  const follows = detail.index > topic.index;
  // In "cramps and a bad day", "bad" belongs to the word after it; "13 hours" never does.
  const describesNext = follows && !says([detail], 'hours') && isStray(terms[detail.index + 1]);

  if (gap.length > REACH || has(gap, 'self', 'person', 'because')) {
    return false;
  }
  if (!has(gap, 'joint')) {
    return (
      strays.length <= MOST_STRAY_WORDS &&
      !strays.some(isName) &&
      !(describesNext && has(gap, 'preposition', 'cause', 'setting'))
    );
  }
  if (!follows) {
    // "dry, flaky skin"
    return strays.length === 0 && !isName(detail) && isContent(gap.at(-1)) && !has(gap, 'stop');
  }
  // "my period came and it is heavy", but not "back pain and cramps".
  const lead = gap.slice(gap.findLastIndex(term => is(term, 'joint')));
  return (
    !describesNext &&
    !lead.some(isStray) &&
    (!has(gap, 'stop') || !is(terms[detail.index + 1], 'preposition')) &&
    !strays.some(isName) &&
    (has(lead, 'pronoun') || !(isName(detail) || has(lead, 'feel')))
  );
}

/** Nearer is better. Between equals, the topic that has no detail yet and is no mere verb wins. */
function distance(terms: Term[], { topic, detail }: Link, taken: Set<Term>): number {
  const gap = termsBetween(terms, topic, detail);
  const joints = gap.filter(term => is(term, 'joint')).length;
  const penalty = taken.has(topic) || !isContent(topic) ? 0.5 : 0;
  return joints * REACH + gap.filter(isContent).length + penalty + gap.length / 100;
}

function linksTo(terms: Term[], detail: Term): Link[] {
  if (!detail.senses.some(({ part }) => part === 'detail')) {
    return [];
  }
  const links: Link[] = [];
  for (const topic of terms.slice(
    Math.max(detail.index - OUTCOME_REACH, 0),
    detail.index + REACH,
  )) {
    const sense = topic !== detail && sharedSense(topic, detail);
    if (sense) {
      links.push({ topic, detail, sense });
    }
  }
  return links;
}

/** In "my back and knees ache", the back shares what is said of the knees. */
function sharedByList(terms: Term[], link: Link, taken: Set<Term>): Link[] {
  const others = linksTo(terms, link.detail).filter(
    ({ topic }) => !taken.has(topic) && !isName(topic) && isContent(topic),
  );
  const isListed = (term: Term) =>
    is(term, 'and', 'or', 'comma', 'filler', 'again') || others.some(({ topic }) => topic === term);
  return others.filter(({ topic }) => {
    const gap = termsBetween(terms, topic, link.topic);
    // In "swollen ankles and my head hurts", the ankles have words of their own.
    const farSide =
      topic.index < link.topic.index
        ? termsBefore(terms, topic).findLast(term => !is(term, 'article', 'verb'))
        : terms[topic.index + 1];
    const hasOwnWords = isContent(farSide) || is(farSide, 'verb', 'feel', 'preposition');
    return (
      has(gap, 'and', 'or', 'comma') &&
      gap.every(term => isListed(term) || (term === link.detail && has(gap, 'again'))) &&
      !hasOwnWords
    );
  });
}

/** Ties each detail to the nearest topic that it can be said of. */
export function findLinks(terms: Term[]): Link[] {
  const taken = new Set<Term>();
  const links = terms.flatMap(detail => {
    const nearest = linksTo(terms, detail)
      .map(link => ({ link, apart: distance(terms, link, taken) }))
      .sort((a, b) => a.apart - b.apart)
      .find(({ link }) => isPlausible(terms, link))?.link;
    if (nearest) {
      taken.add(nearest.topic);
    }
    return nearest ?? [];
  });
  return links.flatMap(link =>
    link.sense.pair?.isOutcome ? link : [link, ...sharedByList(terms, link, taken)],
  );
}
