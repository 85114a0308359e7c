import { ARTICLES, CYCLE_PHASES, findArticle, findWarningSign } from '@tidewren/core';
import type { Article, Day } from '@tidewren/core';
import { mentionedSymptoms } from '../entries';
import type { History } from '../facts';
import { articleForSymptom, isTelling, termsOf } from '../guidance/search';
import { namedDays } from './namedDays';
import { readQuestion, type Question } from './readQuestion';
import { SMALL_TALK, type Kind } from './rules';
import { readConcepts, type Concept } from './vocabulary';

/** With more words of its own than this, a message has moved on to something else. */
const MOST_TERMS_IN_FOLLOW_UP = 2;

const LEANING: Concept[] = ['refersBack', 'pushesBack', 'care', 'ownFertileDays'];
const GUIDANCE: Concept[] = ['help', 'care', 'why', 'regular', 'meaning'];

const KINDS_ABOUT_LOGS: (Kind | undefined)[] = [
  'pillLogged',
  'loggedOnDay',
  'lastLogged',
  'lately',
];

/** The worry that tends to lie behind a question, which "so is that okay?" then asks about. */
const ARTICLE_BEHIND: Partial<Record<Kind, string>> = {
  fertileWindow: 'safe-days',
  lateness: 'late-period',
  pillLogged: 'missed-pills',
};

const isSmallTalk = ({ kind }: Question) => SMALL_TALK.some(other => other === kind);

const hasTopic = ({ kind, article }: Question) => Boolean(kind ?? article);

const asksForGuidance = ({ says }: Question) => GUIDANCE.some(says);

const isVague = ({ message }: Question) => !termsOf(message).some(isTelling);

const leansBack = (question: Question) =>
  LEANING.some(question.says) || asksForGuidance(question) || isVague(question);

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
  const phase = own.says('meaning') && CYCLE_PHASES.find(readConcepts(reply));
  const named = phase
    ? findArticle(`phase-${phase}`)
    : mentionedSymptoms(reply).map(articleForSymptom).find(Boolean);
  const article = quotedArticle(reply) ?? named;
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
    isSensitive: previous.isSensitive || own.isSensitive,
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
  const staysOnIt = own.says('pushesBack')
    ? !own.article?.verbatim
    : !hasTopic(own) && (own.says('personal') || leansBack(own));
  return staysOnIt ? askAgain(previous, own, today) : own;
}

/** "What about cramps?" after a count of headaches, or "should I see a doctor?" after advice. */
function borrowsQuestion(previous: Question, own: Question): boolean {
  const isAboutLogs = previous.kind === 'pattern' || previous.kind === 'lastLogged';
  return own.symptoms.length > 0
    ? isAboutLogs && !asksForGuidance(own)
    : Boolean(previous.article) && (own.says('care') || isVague(own));
}

/** A message with no topic of its own, after a question about the user's dates or logs. */
function afterOwnFacts(previous: Question, own: Question, history: History, today: Day): Question {
  const { kind } = previous;
  if (own.says('regular') && (kind === 'cycleLength' || kind === 'periodLength')) {
    return { ...own, kind: 'normalCycle' };
  }
  if (kind === 'nextPeriod' && (own.says('doubtsIt') || own.says('why'))) {
    return { ...own, kind: 'accuracy' };
  }
  if (asksForGuidance(own)) {
    return aboutLastReply(own, history);
  }
  const changesSomething = own.days || own.field || own.stretch || own.says('theOneAfter');
  return changesSomething ? askAgain(previous, own, today) : own;
}

/** Reads a message in the light of the conversation before it. */
export function understand(message: string, history: History, today: Day): Question {
  const own = readQuestion(message, today);
  if (own.isPressing || isSmallTalk(own) || (hasTopic(own) && !LEANING.some(own.says))) {
    return own;
  }
  const previous = previousQuestion(history, today);
  if (previous?.isSensitive && previous.article) {
    return afterSensitiveArticle(previous, own, today);
  }
  const behindIt = previous?.kind && ARTICLE_BEHIND[previous.kind];
  if (behindIt && !hasTopic(own) && (own.says('pushesBack') || asksForGuidance(own))) {
    return { ...own, article: findArticle(behindIt), isSensitive: true };
  }
  if (own.kind || !leansBack(own) || termsOf(message).length > MOST_TERMS_IN_FOLLOW_UP) {
    return own;
  }
  if (own.article) {
    return previous && borrowsQuestion(previous, own) ? askAgain(previous, own, today) : own;
  }
  if (previous?.kind) {
    return afterOwnFacts(previous, own, history, today);
  }
  return previous?.article ? askAgain(previous, own, today) : aboutLastReply(own, history);
}

/** Whether any of these messages is one that a model may neither answer nor build on. */
export const holdsSensitiveTalk = (history: History, today: Day): boolean =>
  history.some(({ role, text }) =>
    role === 'user'
      ? readQuestion(text, today).isSensitive || findWarningSign(text)
      : quotedArticle(text)?.verbatim,
  );
