import { ARTICLES, splitWords, sum, type Article, type SymptomId } from '@tidewren/core';
import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { STOP_WORDS } from './stopWords';

/** The share of a question's meaning that an article has to cover to count as its answer. */
const RELEVANCE_FLOOR = 0.5;
const SHORTEST_FUZZY_TERM = 7;
/** Keeps a very long message quick. The question tends to come at its end. */
const MOST_TERMS = 30;

export const termsOf = (text: string): string[] =>
  splitWords(text)
    .filter(word => !STOP_WORDS.has(word) && !/^\d/.test(word))
    .map(word => stemmer(word));

const index = new MiniSearch({
  fields: ['title', 'askedAs', 'body'],
  tokenize: termsOf,
  searchOptions: {
    tokenize: query => query.split(' '),
    boost: { title: 2, askedAs: 3, body: 0.5 },
    fuzzy: term => (term.length >= SHORTEST_FUZZY_TERM ? 1 : false),
  },
});
index.addAll(
  ARTICLES.map(({ id, title, askedAs, summary, tips }) => ({
    id,
    title,
    askedAs: askedAs.join('. '),
    body: [summary, ...tips].join(' '),
  })),
);

/** "Period" tells little about a question; a word that no article knows tells most. */
const weightOf = (term: string) => Math.log(ARTICLES.length / (index.search(term).length + 1));

export const articleForSymptom = (id: SymptomId): Article | undefined =>
  ARTICLES.find(article => article.symptomIds.includes(id));

export interface Hit {
  article: Article;
  /** False when the article only shares a word or two with the question. */
  isRelevant: boolean;
}

/** The articles that have anything to do with a message, best first. */
export function searchArticles(message: string, symptoms: SymptomId[]): Hit[] {
  const terms = [...new Set(termsOf(message))].slice(-MOST_TERMS);
  const weights = new Map(terms.map(term => [term, weightOf(term)]));
  const weigh = (some: string[]) => sum(some.map(term => weights.get(term) ?? 0));
  const forSymptoms = symptoms.flatMap(id => articleForSymptom(id) ?? []);

  const results = index.search(terms.join(' '), {
    boostDocument: id => (forSymptoms.some(article => article.id === id) ? 3 : 1),
    filter: ({ match }) =>
      Object.values(match).some(fields => fields.some(field => field !== 'body')),
  });
  const hits = results.flatMap(({ id, queryTerms }) =>
    ARTICLES.filter(article => article.id === id).map(article => ({
      article,
      isRelevant:
        forSymptoms.includes(article) || weigh(queryTerms) >= RELEVANCE_FLOOR * weigh(terms),
    })),
  );
  return [...hits, ...forSymptoms.map(article => ({ article, isRelevant: true }))];
}
