import { addDays, beforePeriodSentence, currentPhaseSpans, phaseInsight } from '@tidewren/core';
import { fertileWindowBefore, phaseName, phaseSpans, predictedPeriods } from '@tidewren/core';
import { onceItStartsSentence, typicalInPhaseSentence } from '@tidewren/core';
import { findArticle, sentences, spellDay, spellRange } from '@tidewren/core';
import type { CyclePhase, Estimate, PhaseSpan } from '@tidewren/core';
import type { Facts } from '../facts';
import { fromToday, onDay, paragraphs, withEstimate, type Answer } from './answer';
import { CYCLES_AHEAD, nothingFurtherAhead, overlaps, periodStatus } from './periodDates';

const DAYS_AHEAD = 7;

/** The phases from today on, through this cycle and the predicted ones. */
function spansAhead(estimate: Estimate, { today }: Facts): PhaseSpan[] {
  const { cycleLength: length, typicalPeriodLength: periodLength } = estimate;
  const predicted = predictedPeriods(estimate, CYCLES_AHEAD).flatMap(({ first }) =>
    phaseSpans({ start: first, length, periodLength }),
  );
  return [...currentPhaseSpans(estimate), ...predicted].filter(span => span.last >= today);
}

const yourPhase = (phase: CyclePhase, facts: Facts) =>
  phase === 'menstrual' ? 'your **period**' : `your **${phaseName(phase, facts)} phase**`;

const inYourPhase = (phase: CyclePhase, facts: Facts) =>
  `${phase === 'menstrual' ? 'on' : 'in'} ${yourPhase(phase, facts)}`;

const articleFor = (phase: CyclePhase, facts: Facts) =>
  phaseName(phase, facts) === phase ? `phase-${phase}` : undefined;

/** What the phase is like for this user or, with too little history, for most people. */
function aboutPhase(phase: CyclePhase, facts: Facts): string {
  const articleId = !facts.counts && articleFor(phase, facts);
  return sentences(
    articleId && findArticle(articleId)?.summary,
    typicalInPhaseSentence(phase, facts),
  );
}

/** Today's cycle day and phase, when there is one. */
export function whereYouAre(facts: Facts): string | undefined {
  const { phase = 'unknown', cycleDay } = facts.estimate ?? {};
  if (phase === 'unknown') {
    return undefined;
  }
  return phase === 'menstrual'
    ? `You're on **day ${cycleDay}** of your period.`
    : `You're on **day ${cycleDay}**, in ${yourPhase(phase, facts)} by my estimate.`;
}

/** Once the estimated day has come, nothing further is predicted until the period is logged. */
function whileWaiting(estimate: Estimate, facts: Facts): Answer {
  const { text, articleId } = phaseInsight(facts);
  if (estimate.status === 'outOfDate') {
    return { text, articleId };
  }
  const position =
    whereYouAre(facts) ??
    `You're on **day ${estimate.cycleDay}**, and I can't name a phase until your period starts.`;
  return {
    text: paragraphs(
      sentences(position, periodStatus(estimate, facts)),
      onceItStartsSentence(facts),
    ),
    articleId,
  };
}

export const phaseAnswer = withEstimate((estimate, { days, stretch, says }, facts) => {
  if (estimate.status !== 'upcoming') {
    return whileWaiting(estimate, facts);
  }
  const spans = spansAhead(estimate, facts);
  const [current, next] = spans;
  const laterDay = days && days.first > facts.today ? days.first : undefined;
  const named = says('nextPhase') ? next : spans.find(span => span.phase === stretch);
  const span = laterDay ? spans.find(({ last }) => last >= laterDay) : (named ?? current);
  if (!span) {
    return { text: "That's too far ahead for a useful estimate." };
  }

  const position = laterDay
    ? `By my estimate, you'll be ${inYourPhase(span.phase, facts)} ${onDay(laterDay, facts.today)}.`
    : sentences(
        whereYouAre(facts),
        span === current
          ? `It should run from about ${spellRange(span.first, span.last)}.`
          : `I expect ${yourPhase(span.phase, facts)} from about ${spellRange(span.first, span.last)}.`,
      );
  return {
    text: paragraphs(position, aboutPhase(span.phase, facts)),
    articleId: articleFor(span.phase, facts),
  };
});

export const whatToExpect = withEstimate((estimate, question, facts) => {
  if (estimate.status !== 'upcoming' || question.says('phaseName')) {
    return phaseAnswer(question, facts);
  }
  const { today, counts } = facts;
  const { days } = question;
  const range =
    days && days.first > today ? days : { first: today, last: addDays(today, DAYS_AHEAD) };
  const spans = spansAhead(estimate, facts).filter(span => span.last >= range.first);
  const [first, next] = spans;
  if (!first || !next) {
    return phaseAnswer(question, facts);
  }

  const isNextInRange = overlaps(next, range);
  const opening = sentences(
    range.first === today
      ? whereYouAre(facts)
      : `By my estimate, you'll be ${inYourPhase(first.phase, facts)} ${onDay(range.first, today)}.`,
    aboutPhase(first.phase, facts),
    first.phase === 'luteal' && isNextInRange && beforePeriodSentence(facts),
  );
  const coming = sentences(
    `Next comes ${yourPhase(next.phase, facts)}, from about **${spellDay(next.first)}**.`,
    counts && isNextInRange && typicalInPhaseSentence(next.phase, facts),
  );
  return { text: paragraphs(opening, coming), articleId: articleFor(first.phase, facts) };
});

const ANY_DAY = 'The real days are often earlier or later, and pregnancy is possible on any day.';

export const fertileWindow = withEstimate((estimate, _, facts) => {
  if (facts.hideFertileWindow) {
    return {
      text: "You've chosen to hide the fertile window, so I'm leaving those dates out. You can show it again in Settings.",
    };
  }
  if (estimate.daysLate > 0) {
    const text = paragraphs(
      nothingFurtherAhead(estimate, facts),
      'Pregnancy is possible on any day.',
    );
    return { text, articleId: 'fertile-window' };
  }
  const { fertileStart, fertileEnd, ovulation, nextPeriodStart, cycleLength } = estimate;
  const next = fertileWindowBefore(addDays(nextPeriodStart, cycleLength));
  const dates = `**${spellRange(fertileStart, fertileEnd)}**, with ovulation around ${spellDay(ovulation)}`;
  const window =
    fertileEnd < facts.today
      ? `This cycle's fertile window was estimated for ${dates}. The next is estimated for **${spellRange(next.fertileStart, next.fertileEnd)}**.`
      : `Your fertile window is estimated for ${dates} (${fromToday(ovulation, facts.today)}).`;
  return { text: paragraphs(window, ANY_DAY), articleId: 'fertile-window' };
});
