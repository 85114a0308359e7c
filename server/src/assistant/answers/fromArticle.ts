import { sentences, type Article } from '@tidewren/core';
import type { Facts } from '../facts';
import { termsOf } from '../guidance/search';
import { EVERYDAY_WORDS } from '../guidance/stopWords';
import type { Question } from '../questions/readQuestion';
import { bullets, paragraphs, type Answer } from './answer';
import { personalRemark } from './personalRemarks';

const IN_PREGNANCY =
  'In pregnancy, tell your midwife or doctor about new symptoms, and ask before taking any medicine.';
const TRUSTED_ADULT = 'An adult you trust or a school nurse can help with this too.';
const CANNOT_JUDGE = "I can't judge that for you, so the same advice holds.";
const NOTHING_MORE = "That's all I have on it. A pharmacist, nurse or doctor can tell you more.";

/** Their tips are things to know, so they cannot be offered as what helps. */
const WITHOUT_REMEDIES = ['clots', 'discharge', 'sex-drive'];

/** Subjects that a teenager should not have to handle alone. */
// prettier-ignore
const HARD_ALONE = [
  'pregnancy-tests', 'negative-test-no-period', 'heavy-periods', 'long-periods', 'pelvic-pain',
  'pain-relief', 'unusual-discharge', 'do-i-have-a-condition', 'endometriosis', 'pcos', 'pmdd', 'stis',
];

/** A summary's "Yes" answers "Can I get pregnant?". It must never seem to answer "Is it safe?". */
function summaryFor({ summary }: Article, { says }: Question): string {
  return says('whetherPossible')
    ? summary
    : summary.replace(/^Yes, (.)/, (_, initial: string) => initial.toUpperCase());
}

/** How many of the question's words a sentence holds, beyond those that name the subject. */
function closeness(text: string, { title, askedAs }: Article, { message }: Question): number {
  const keyWords = askedAs.filter(phrasing => !phrasing.includes(' '));
  const general = termsOf([title, ...keyWords, EVERYDAY_WORDS].join(' '));
  const own = termsOf(text);
  return termsOf(message).filter(term => own.includes(term) && !general.includes(term)).length;
}

function wordForWord(article: Article, question: Question, facts: Facts): string {
  const { says, isFollowUp } = question;
  const { tips, seekCare } = article;
  const summary = summaryFor(article, question);
  if (isFollowUp && says('pushesBack')) {
    return paragraphs(sentences(CANNOT_JUDGE, summary), seekCare);
  }
  const isHardAlone = facts.ageBand === '13-19' && HARD_ALONE.includes(article.id);
  return paragraphs(
    summary,
    bullets(tips),
    !isFollowUp && personalRemark(article, question, facts),
    // It comes first, so that it never reads as a stand-in for emergency help.
    isHardAlone && TRUSTED_ADULT,
    seekCare,
  );
}

function fittedToQuestion(article: Article, question: Question, facts: Facts): string {
  const { says, isFollowUp } = question;
  const { seekCare } = article;
  const summary = summaryFor(article, question);
  const fit = (text = '') => closeness(text, article, question);
  const tips = article.tips.toSorted((a, b) => fit(b) - fit(a));
  const remark = !isFollowUp && personalRemark(article, question, facts);
  const isAboutSymptom = article.symptomIds.length > 0;

  // The summaries put symptoms down to the cycle, which would mislead in pregnancy.
  if (facts.pauseReason === 'pregnancy' || says('isPregnant')) {
    return paragraphs(
      isAboutSymptom ? paragraphs('These can help:', bullets(tips)) : summary,
      remark,
      sentences(IN_PREGNANCY, isAboutSymptom && seekCare),
    );
  }
  if (seekCare && says('care')) {
    return paragraphs(seekCare, !isFollowUp && summary, remark);
  }
  const lastReply = facts.history.findLast(({ role }) => role === 'assistant')?.text ?? '';
  if (isFollowUp && says('more') && tips.every(tip => lastReply.includes(tip))) {
    return paragraphs(!lastReply.includes(summary) && summary, NOTHING_MORE);
  }
  if (says('help') && (isAboutSymptom || isFollowUp) && !WITHOUT_REMEDIES.includes(article.id)) {
    return paragraphs('Here is what can help:', bullets(tips), remark, seekCare);
  }
  if (fit(tips[0]) > fit(summary) && !says('why') && !isAboutSymptom) {
    return paragraphs(tips[0], summary, remark, seekCare);
  }
  // Someone who feels low needs kindness before counts.
  const leadsWithCounts =
    facts.counts && isAboutSymptom && says('why') && article.id !== 'low-mood';
  const opening = leadsWithCounts ? [remark, summary] : [summary, remark];
  return paragraphs(...opening, bullets(tips), seekCare);
}

/** An answer in the article's own sentences, with what the user's logs add to it. */
export function fromArticle(article: Article, question: Question, facts: Facts): Answer {
  const write = article.verbatim ? wordForWord : fittedToQuestion;
  return { text: write(article, question, facts), articleId: article.id };
}
