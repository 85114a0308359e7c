import { ARTICLES, findArticle, findWarningSign } from '@tidewren/core';
import type { Article, ChatRequest, Day } from '@tidewren/core';
import { mentionedSymptoms } from '../entries';
import { articleForSymptom, termsOf } from '../guidance/search';
import { namedDays } from './namedDays';
import { readQuestion, type Question } from './readQuestion';
import { SMALL_TALK, type Kind } from './rules';

export type History = NonNullable<ChatRequest['history']>;

/** With more words of its own than this, a message has moved on to something else. */
const MOST_TERMS_IN_FOLLOW_UP = 2;

const KINDS_ABOUT_LOGS: (Kind | undefined)[] = [
  'pillLogged',
  'loggedOnDay',
  'lastLogged',
  'lately',
];

const isSmallTalk = ({ kind }: Question) => SMALL_TALK.some(other => other === kind);

const quotedArticle = (reply: string): Article | undefined =>
  ARTICLES.find(({ summary, tips }) => [summary, ...tips].some(text => reply.includes(text)));

/** The last thing that the user asked, past any "ok" or "thanks". */
function previousQuestion(history: History, today: Day): Question | undefined {
  const index = history.findLastIndex(({ role }) => role === 'user');
  const earlier = history.slice(0, index);
  const previous = history[index] && understand(history[index].text, earlier, today);
  return previous && isSmallTalk(previous) ? previousQuestion(earlier, today) : previous;
}

/** "What helps with that?" after a reply that gave an article or named a symptom. */
function aboutLastReply(own: Question, history: History): Question {
  const reply = history.findLast(({ role }) => role === 'assistant')?.text ?? '';
  const article =
    quotedArticle(reply) ?? mentionedSymptoms(reply).map(articleForSymptom).find(Boolean);
  return { ...own, article, isFollowUp: true, isSensitive: own.isSensitive || article?.verbatim };
}

/** The previous question again, with whatever this message changes: "and yesterday?". */
function askAgain(previous: Question, own: Question, today: Day): Question {
  const namesSubject = own.symptoms.length > 0 || own.field;
  const { symptoms, field } = namesSubject ? own : previous;
  return {
    ...previous,
    message: own.message,
    says: own.says,
    isAsking: own.isAsking,
    isPressing: false,
    isFollowUp: true,
    symptoms,
    field,
    stretch: own.stretch ?? previous.stretch,
    days: namedDays(own.message, today, KINDS_ABOUT_LOGS.includes(previous.kind)),
  };
}

/** After a worry about pregnancy, dates and "but it was day 3" must not turn into reassurance. */
function afterSensitiveArticle(previous: Question, own: Question, today: Day): Question {
  if (own.kind === 'fertileWindow' && previous.article?.needsReminder) {
    return { ...own, kind: undefined, article: findArticle('fertile-window') };
  }
  const hasTopic = own.kind ?? own.article;
  const staysOnIt = own.says('pushesBack') ? !own.article?.verbatim : !hasTopic;
  return staysOnIt ? askAgain(previous, own, today) : own;
}

/** Reads a message in the light of the conversation before it. */
export function understand(message: string, history: History, today: Day): Question {
  const own = readQuestion(message, today);
  const { says } = own;
  const asksForGuidance = says('help') || says('care') || says('why') || says('regular');
  const leansBack = says('refersBack') || says('pushesBack');
  const mayFollow = leansBack || (asksForGuidance && !own.article) || own.kind === 'fertileWindow';
  if (!mayFollow || own.isPressing || isSmallTalk(own)) {
    return own;
  }

  const previous = previousQuestion(history, today);
  if (previous?.isSensitive && previous.article) {
    return afterSensitiveArticle(previous, own, today);
  }
  if (own.kind || termsOf(message).length > MOST_TERMS_IN_FOLLOW_UP) {
    return own;
  }
  if (own.article) {
    const takesSubject = previous?.kind === 'pattern' || previous?.kind === 'lastLogged';
    const swapsSubject = takesSubject && !asksForGuidance && own.symptoms.length > 0;
    const asksWhenToGo = says('care') && own.symptoms.length === 0 && previous?.article;
    return previous && (swapsSubject || asksWhenToGo) ? askAgain(previous, own, today) : own;
  }
  if (previous?.kind === 'lateness') {
    return {
      ...askAgain(previous, own, today),
      kind: undefined,
      article: findArticle('late-period'),
    };
  }
  if (says('regular') && (previous?.kind === 'cycleLength' || previous?.kind === 'periodLength')) {
    return { ...own, kind: 'normalCycle' };
  }
  const canRepeat = previous?.article || (previous?.kind && !asksForGuidance);
  return canRepeat ? askAgain(previous, own, today) : aboutLastReply(own, history);
}

/** Whether any of these messages is one that a model may neither answer nor build on. */
export const holdsSensitiveTalk = (history: History, today: Day): boolean =>
  history.some(({ role, text }) =>
    role === 'user'
      ? readQuestion(text, today).isSensitive || findWarningSign(text)
      : quotedArticle(text)?.verbatim,
  );
