import { addDays, daysBetween, findArticle, phaseInsight, predictedPeriods } from '@tidewren/core';
import { sentences, spellCount, spellDay, spellRange } from '@tidewren/core';
import type { Day, Estimate } from '@tidewren/core';
import type { Facts } from '../facts';
import type { DayRange } from '../questions/namedDays';
import { bullets, fromToday, onDay, paragraphs, whyNoCycle, withEstimate } from './answer';
import type { Answerer } from './answer';

export const CYCLES_AHEAD = 12;
const PERIODS_LISTED = 3;

const LESS_SURE = 'Estimates get less sure the further ahead they look.';

export const overlaps = (a: DayRange, b: DayRange): boolean =>
  a.first <= b.last && b.first <= a.last;

const likelyRange = ({ likelyFrom, likelyTo }: Estimate) => spellRange(likelyFrom, likelyTo);

const marginOf = ({ nextPeriodStart, likelyTo }: Estimate) =>
  daysBetween(nextPeriodStart, likelyTo);

function basisOf({ cyclesUsed, cycleLength, confidence }: Estimate): string {
  if (cyclesUsed === 0) {
    return `It's a rough guess from your setting of ${cycleLength} days, until you've logged a full cycle.`;
  }
  return confidence === 'low'
    ? `It rests on only ${spellCount(cyclesUsed, 'cycle')} so far, so take it loosely.`
    : `That comes from your last ${cyclesUsed} cycles, which average ${cycleLength} days.`;
}

/** Where the next period stands, in the dates that Today shows. */
export function periodStatus(estimate: Estimate, facts: Facts): string {
  const { status, nextPeriodStart, daysLate, likelyTo } = estimate;
  switch (status) {
    case 'upcoming':
      return `Your next period is estimated for **${spellDay(nextPeriodStart)}**, ${fromToday(nextPeriodStart, facts.today)}. The likely range is ${likelyRange(estimate)}.`;
    case 'expectedToday':
      return `Your period is estimated for **today**. The likely range is ${likelyRange(estimate)}.`;
    case 'late':
      return `Your period was estimated for ${spellDay(nextPeriodStart)}, so it's **${spellCount(daysLate, 'day')} late** by that estimate. That's ${facts.today <= likelyTo ? 'still within' : 'past'} your likely range of ${likelyRange(estimate)}.`;
    case 'outOfDate':
      return phaseInsight(facts).text;
  }
}

export const nothingFurtherAhead = (estimate: Estimate, facts: Facts): string =>
  sentences(
    "I can't estimate that until your next period is logged.",
    periodStatus(estimate, facts),
  );

function periodOnDays(days: DayRange, estimate: Estimate, today: Day): string {
  const { lastStart, periodLength } = estimate;
  const current = { first: lastStart, last: addDays(lastStart, periodLength - 1) };
  const coming = predictedPeriods(estimate, CYCLES_AHEAD);
  if (coming.every(period => period.last < days.first)) {
    return "That's too far ahead for a useful estimate. Ask me again nearer the time.";
  }
  const gapTo = ({ first, last }: DayRange) =>
    Math.max(daysBetween(days.last, first), daysBetween(last, days.first), 0);
  const nearest = [...(current.last >= today ? [current] : []), ...coming].reduce((best, period) =>
    gapTo(period) < gapTo(best) ? period : best,
  );

  const dates = `**${spellRange(nearest.first, nearest.last)}**`;
  const isOneDay = days.first === days.last;
  const when = isOneDay ? onDay(days.first, today) : `during ${spellRange(days.first, days.last)}`;
  const cyclesAhead = Math.max(coming.indexOf(nearest) + 1, 1);
  const caution = cyclesAhead > 1 ? LESS_SURE : 'It can shift by a few days.';
  if (gapTo(nearest) === 0) {
    return `You may well have your period ${when}: one is estimated for ${dates}. ${caution}`;
  }
  // The errors of successive cycles add up, but partly cancel out.
  return gapTo(nearest) <= marginOf(estimate) * Math.sqrt(cyclesAhead)
    ? `You might have your period ${when}: one is estimated for ${dates}, which is close. ${caution}`
    : `You probably won't have your period ${when}: the nearest is estimated for ${dates}. ${caution}`;
}

export const nextPeriod = withEstimate((estimate, { days, says }, facts) => {
  const askedDays = days && days.last >= facts.today ? days : undefined;
  if (estimate.daysLate > 0) {
    const looksFurther = says('theOneAfter') || (askedDays && askedDays.first > facts.today);
    const text = looksFurther
      ? nothingFurtherAhead(estimate, facts)
      : periodStatus(estimate, facts);
    return { text, articleId: phaseInsight(facts).articleId };
  }
  if (askedDays) {
    return { text: periodOnDays(askedDays, estimate, facts.today) };
  }
  if (says('theOneAfter') || (says('periodOnDay') && !says('nextPeriod'))) {
    const periods = predictedPeriods(estimate, PERIODS_LISTED);
    const list = bullets(periods.map(({ first, last }) => spellRange(first, last)));
    return { text: paragraphs('Your next periods are estimated for:', list, LESS_SURE) };
  }
  return { text: sentences(periodStatus(estimate, facts), basisOf(estimate)) };
});

function describeLastPeriod({ lastStart, periodLength, periodState }: Estimate, today: Day) {
  const ending = {
    ended: `It lasted ${spellCount(periodLength, 'day')}, until ${spellDay(addDays(lastStart, periodLength - 1))}.`,
    open: "You haven't logged its end yet.",
    autoClosed: 'Its end was never logged, and you can add that in Calendar.',
  };
  return `Your last period started on **${spellDay(lastStart)}**, ${fromToday(lastStart, today)}. ${ending[periodState]}`;
}

export const lastPeriod = withEstimate((estimate, _, { today }) => ({
  text: describeLastPeriod(estimate, today),
}));

export const periodEnd = withEstimate((estimate, _, { today }) => {
  const { periodState, cycleDay, typicalPeriodLength, lastStart } = estimate;
  if (periodState !== 'open') {
    return {
      text: `Your logs don't show a period going on now. ${describeLastPeriod(estimate, today)}`,
    };
  }
  const usual = `You're on day ${cycleDay}, and yours usually last about ${spellCount(typicalPeriodLength, 'day')}.`;
  if (cycleDay > typicalPeriodLength) {
    return {
      text: `${usual} See a doctor or nurse soon about bleeding that lasts more than 7 days.`,
      articleId: 'long-periods',
    };
  }
  const lastDay = addDays(lastStart, typicalPeriodLength - 1);
  return {
    text: `Its last day is estimated to be **${spellDay(lastDay)}**, ${fromToday(lastDay, today)}. ${usual}`,
  };
});

export const lateness: Answerer = ({ says }, facts) => {
  const { estimate, pauseReason } = facts;
  if (pauseReason) {
    const test =
      pauseReason !== 'pregnancy' &&
      'If you were expecting a bleed and pregnancy is possible, only a test can tell.';
    return { text: paragraphs(whyNoCycle(facts), test), articleId: phaseInsight(facts).articleId };
  }
  const article = findArticle('late-period');
  const guidance = paragraphs(article?.summary, article?.seekCare);
  // Someone who says that they are late is believed: the logs may be what is wrong.
  if (estimate?.status === 'upcoming' && !says('whetherLate')) {
    const mismatch = `Your logs put your next period at ${spellDay(estimate.nextPeriodStart)}. If you expected it sooner, go by your own dates and check them in Calendar.`;
    return { text: paragraphs(guidance, mismatch), articleId: article?.id };
  }
  const status = estimate && periodStatus(estimate, facts);
  return { text: paragraphs(status, guidance), articleId: article?.id };
};

export const accuracy = withEstimate(estimate => ({
  text: sentences(
    `It's an estimate: I add ${estimate.cycleLength} days to the start of your last period.`,
    basisOf(estimate),
    `For you, the likely range is **${spellCount(marginOf(estimate), 'day')} either way**, and about one period in five falls outside such a range.`,
  ),
}));
