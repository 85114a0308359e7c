import { CYCLE_PHASES, findArticle, isWelcome } from '@tidewren/core';
import type { Article, Day, SymptomId } from '@tidewren/core';
import { mentionedSymptoms } from '../entries';
import { searchArticles } from '../guidance/search';
import { namedDays, type DayRange } from './namedDays';
import { ARTICLE_RULES, firstRule, HARMLESS_KINDS, KIND_RULES, ONLY_WHEN_ASKED } from './rules';
import { LOOSE_KIND_RULES, SENSITIVE_SUBJECTS, SMALL_TALK, type Kind } from './rules';
import { readConcepts, type Says } from './vocabulary';

const STRETCHES = ['beforePeriod', ...CYCLE_PHASES] as const;
const LOG_FIELDS = [
  'exercise',
  'meals',
  'stress',
  'travel',
  'spotting',
  'sex',
  'mood',
  'sleep',
  'energy',
  'skin',
  'cravings',
] as const;

export type Stretch = (typeof STRETCHES)[number];
export type LogField = (typeof LOG_FIELDS)[number];

/** What a message is about: one of the known kinds of question, an article, or neither. */
interface Topic {
  kind?: Kind;
  article?: Article;
  /** It needs an answer even when the message asks nothing: "I missed two pills". */
  isPressing?: boolean;
  /** No model may answer it. */
  isSensitive?: boolean;
}

export interface Question extends Topic {
  message: string;
  says: Says;
  isAsking: boolean;
  /** Its topic came from an earlier message. */
  isFollowUp?: boolean;
  symptoms: SymptomId[];
  field?: LogField;
  stretch?: Stretch;
  days?: DayRange;
}

function findTopic(message: string, says: Says, symptoms: SymptomId[]): Topic {
  const articleId = firstRule(ARTICLE_RULES, says)?.articleId;
  if (articleId) {
    const isPressing = !ONLY_WHEN_ASKED.includes(articleId);
    return { article: findArticle(articleId), isPressing, isSensitive: true };
  }

  const kind = firstRule(KIND_RULES, says)?.kind;
  const subject = firstRule(SENSITIVE_SUBJECTS, says);
  if (kind && (!subject || HARMLESS_KINDS.includes(kind))) {
    const isPressing = kind === 'lateness';
    return { kind, isPressing, isSensitive: isPressing || Boolean(subject) || says('fertility') };
  }

  const hits = searchArticles(message, symptoms);
  const relevant = hits.filter(hit => hit.isRelevant).map(hit => hit.article);
  if (subject) {
    const ranked = [...relevant.map(({ id }) => id), ...subject.articleIds];
    const [article] = ranked.filter(id => subject.articleIds.includes(id)).map(findArticle);
    return { article, isSensitive: true };
  }
  if (symptoms.length > 0 && symptoms.every(isWelcome) && !says('sleep')) {
    return { kind: 'pattern' };
  }

  // "Food for the luteal phase" is about food.
  const isLifestyle = says('meals') || says('exercise');
  const article = relevant.find(({ id }) => !(isLifestyle && id.startsWith('phase-')));
  // A weak match is no answer, but it is reason enough to keep the message from the model.
  const isSensitive = article?.verbatim || hits[0]?.article.verbatim || says('isPregnant');
  if (article) {
    return { article, isSensitive };
  }
  const looseKind = firstRule(LOOSE_KIND_RULES, says)?.kind ?? SMALL_TALK.find(says);
  // What is not understood and is about a partner may be sex in words that no list holds.
  return looseKind ? { kind: looseKind } : { isSensitive: isSensitive || says('partner') };
}

/** Reads one message by itself, with no regard to the conversation. */
export function readQuestion(message: string, today: Day): Question {
  const says = readConcepts(message);
  const symptoms = mentionedSymptoms(message);
  return {
    ...findTopic(message, says, symptoms),
    message,
    says,
    isAsking: message.includes('?') || says('asking'),
    symptoms,
    field: LOG_FIELDS.find(says),
    stretch: STRETCHES.find(says),
    days: namedDays(message, today, says('past')),
  };
}
