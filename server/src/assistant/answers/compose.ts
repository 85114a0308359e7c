import type { ProposedLog, WarningSign } from '@tidewren/core';
import type { Facts } from '../facts';
import type { Question } from '../questions/readQuestion';
import type { Kind } from '../questions/rules';
import { bullets, paragraphs, type Answer, type Answerer } from './answer';
import { CONVERSATION, noAnswer } from './conversation';
import { entryReply, offerToLog } from './entryReply';
import { fromArticle } from './fromArticle';
import { cycleLength, normalCycle, periodLength } from './lengths';
import { lastLogged, loggedLately, pillLogged } from './logs';
import { pattern } from './patterns';
import { accuracy, lastPeriod, lateness, nextPeriod, periodEnd } from './periodDates';
import { fertileWindow, phaseAnswer, whatToExpect } from './phases';

const ANSWERERS: Record<Kind, Answerer> = {
  ...CONVERSATION,
  nextPeriod,
  lastPeriod,
  periodEnd,
  lateness,
  accuracy,
  phase: phaseAnswer,
  expect: whatToExpect,
  fertileWindow,
  cycleLength,
  periodLength,
  normalCycle,
  pattern,
  usuallyLogged: pattern,
  lately: loggedLately,
  loggedOnDay: loggedLately,
  lastLogged,
  pillLogged,
};

/** Their summaries say what the fixed advice has just said. */
// prettier-ignore
const SAME_AS_ADVICE = [
  'emergency-contraception', 'bleeding-in-pregnancy', 'pelvic-pain', 'long-periods', 'spotting',
  'clots', 'heavy-periods', 'missed-periods', 'irregular-periods',
];

/** All that was read from one message. */
export interface Reading {
  question: Question;
  entries: ProposedLog[];
  sign: WarningSign | null;
}

export function isOnlyEntries({ question, entries }: Reading): boolean {
  const periodCame = question.kind === 'lateness' && entries.some(entry => entry.period);
  return entries.length > 0 && !question.isAsking && (!question.isPressing || periodCame);
}

function answerQuestion(question: Question, facts: Facts): Answer | undefined {
  if (question.kind) {
    return ANSWERERS[question.kind](question, facts);
  }
  return question.article && fromArticle(question.article, question, facts);
}

/** What may follow fixed advice without repeating it or playing it down. */
function afterAdvice({ level }: WarningSign, question: Question, facts: Facts): Answer | undefined {
  const { article, kind, isAsking } = question;
  if (article && SAME_AS_ADVICE.includes(article.id)) {
    return { text: isAsking ? bullets(article.tips) : '', articleId: article.id };
  }
  if (article?.verbatim && isAsking) {
    return { text: article.summary, articleId: article.id };
  }
  return level === 'soon' && isAsking && kind !== 'lateness'
    ? answerQuestion(question, facts)
    : undefined;
}

/** The reply that needs no model: from fixed advice, the user's facts and the articles. */
export function composeAnswer(reading: Reading, facts: Facts): Answer {
  const { question, entries, sign } = reading;
  const offer = offerToLog(entries);
  if (sign) {
    const answer = afterAdvice(sign, question, facts);
    return { ...answer, text: paragraphs(sign.advice, answer?.text, offer) };
  }
  if (isOnlyEntries(reading)) {
    return entryReply(entries, facts);
  }
  const answer = answerQuestion(question, facts);
  if (!answer) {
    return offer ? entryReply(entries, facts) : noAnswer(question, facts);
  }
  return { ...answer, text: paragraphs(answer.text, offer) };
}
