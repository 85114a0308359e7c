import { ARTICLES, splitWords, sum, type Article, type SymptomId } from '@tidewren/core';
import MiniSearch, { type SearchResult } from 'minisearch';
import { stemmer } from 'stemmer';
import { EVERYDAY_WORDS, STOP_WORDS } from './stopWords';

/** On a scale where 1 is a question worded just like one of the article's phrasings. */
const RELEVANCE_FLOOR = 0.65;
const FLOOR_FOR_EVERYDAY_WORDS = 0.93;
/** Given to the article for a symptom that the question names. */
const SYMPTOM_BONUS = 0.3;
const SHORTEST_FUZZY_TERM = 7;
/** Keeps a very long message quick. The question tends to come at its end. */
const MOST_TERMS = 20;

export const termsOf = (text: string): string[] => [
  ...new Set(
    splitWords(text)
      .filter(word => !STOP_WORDS.has(word) && !/^\d/.test(word))
      .map(word => stemmer(word)),
  ),
];

/** Each way of asking is a passage of its own, so that a question can be set beside it. */
const PASSAGES = ARTICLES.flatMap(article => [
  ...[article.title, ...article.askedAs].map(text => ({ article, text, isPhrasing: true })),
  { article, text: [article.summary, ...article.tips].join(' '), isPhrasing: false },
]).map((passage, id) => ({ ...passage, id, terms: termsOf(passage.text) }));

const index = new MiniSearch({
  fields: ['text'],
  tokenize: termsOf,
  searchOptions: {
    tokenize: query => query.split(' '),
    fuzzy: term => (term.length >= SHORTEST_FUZZY_TERM ? 1 : false),
  },
});
index.addAll(PASSAGES);

const rarity = (passages: number) => Math.log(PASSAGES.length / (passages + 1)) ** 2;

const WEIGHTS = new Map(
  [...new Set(PASSAGES.flatMap(passage => passage.terms))].map(term => [
    term,
    rarity(index.search(term, { fuzzy: false }).length),
  ]),
);

/** "Period" tells little about a question; a word that no article knows tells most. */
const weigh = (terms: string[]) => sum(terms.map(term => WEIGHTS.get(term) ?? rarity(1)));

const EVERYDAY_TERMS = termsOf(EVERYDAY_WORDS);

export const isTelling = (term: string) => !EVERYDAY_TERMS.includes(term);

/** How one article's passages answer to the question's terms. */
function judge(results: SearchResult[], terms: string[]) {
  const phrasings = results.flatMap(({ id, queryTerms: shared }) => {
    const passage = PASSAGES[id];
    return passage?.isPhrasing ? { shared, own: passage.terms } : [];
  });
  if (phrasings.length === 0) {
    return { score: 0, isRelevant: false };
  }
  const covered = [...new Set(results.flatMap(result => result.queryTerms))];
  const likeness = Math.max(
    ...phrasings.map(({ shared, own }) => (2 * weigh(shared)) / weigh([...terms, ...own])),
  );
  // From 0 to 1, which a search score is not.
  const score = (weigh(covered) / weigh(terms) + likeness) / 2;
  const holdsPhrasing = phrasings.some(
    ({ shared, own }) => shared.length >= own.length && own.some(isTelling),
  );
  const floor = covered.some(isTelling) ? RELEVANCE_FLOOR : FLOOR_FOR_EVERYDAY_WORDS;
  return { score, isRelevant: holdsPhrasing || score >= floor };
}

export const articleForSymptom = (id: SymptomId): Article | undefined =>
  ARTICLES.find(article => article.symptomIds.includes(id));

interface Hit {
  article: Article;
  /** False when the article only shares a word or two with the question. */
  isRelevant: boolean;
}

/** The articles that have anything to do with a message, best first. */
export function searchArticles(message: string, symptoms: SymptomId[]): Hit[] {
  const terms = termsOf(message).slice(-MOST_TERMS);
  const results = index.search(terms.join(' '));
  const forSymptoms = symptoms.map(articleForSymptom);

  return ARTICLES.map(article => {
    const own = results.filter(({ id }) => PASSAGES[id]?.article === article);
    const { score, isRelevant } = judge(own, terms);
    return forSymptoms.includes(article)
      ? { article, score: score + SYMPTOM_BONUS, isRelevant: true }
      : { article, score, isRelevant };
  })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
}
