import { findArticle, findCareSigns, LONGEST_USUAL_PERIOD, mean, sentences } from '@tidewren/core';
import { spellCount, spellList, usualCycleRange, type CareSign } from '@tidewren/core';
import type { Facts } from '../facts';
import { paragraphs, whyNoCycle, type Answer, type Answerer } from './answer';

const CARE_SIGNS: Record<CareSign['kind'], (days: number) => string> = {
  noPeriod: days => `no period logged for ${days} days`,
  longPeriod: days => `a period of ${days} days`,
  shortCycle: days => `a cycle of only ${days} days`,
  longCycle: days => `a cycle of ${days} days`,
  varyingCycles: days => `a difference of ${days} days between your shortest and longest cycle`,
};

/** "Your last 6 cycles averaged 28 days, ranging from 26 to 30." */
export function ownCycleLengths({ cycles }: Facts): string | undefined {
  const lengths = cycles.map(cycle => cycle.length);
  const [shortest, longest] = [Math.min(...lengths), Math.max(...lengths)];
  const average = `**${spellCount(Math.round(mean(lengths)), 'day')}**`;
  if (lengths.length <= 1) {
    return lengths.length === 1 ? `Your one full cycle so far lasted ${average}.` : undefined;
  }
  return shortest === longest
    ? `Your last ${lengths.length} cycles each lasted ${average}.`
    : `Your last ${lengths.length} cycles averaged ${average}, ranging from ${shortest} to ${longest}.`;
}

const inOrder = (lengths: number[]): string =>
  `${spellList(lengths.map(String))} days, from oldest to latest`;

function usualRange({ ageBand }: Facts): string {
  const { min, max } = usualCycleRange(ageBand);
  return `The usual range for ${ageBand === '13-19' ? 'teenagers' : 'adults'} is ${min} to ${max} days.`;
}

function withoutLengths(facts: Facts): Answer {
  const article = findArticle('usual-cycle');
  const reason = facts.estimate
    ? 'There is too little history to tell yet, as that takes two logged periods.'
    : whyNoCycle(facts);
  return { text: paragraphs(reason, article?.summary), articleId: article?.id };
}

export const cycleLength: Answerer = (_, facts) => {
  const { cycles, estimate } = facts;
  const lengths = cycles.map(cycle => cycle.length);
  if (lengths.length === 0) {
    return withoutLengths(facts);
  }
  const skipsSome = estimate && estimate.cycleLength !== Math.round(mean(lengths));
  return {
    text: sentences(
      ownCycleLengths(facts),
      new Set(lengths).size > 1 && `They were ${inOrder(lengths)}.`,
      skipsSome && `Your estimates use ${estimate.cycleLength} days, as they skip unusual cycles.`,
      usualRange(facts),
    ),
    articleId: 'usual-cycle',
  };
};

export const periodLength: Answerer = (_, facts) => {
  const { cycles, estimate } = facts;
  const earlier = cycles.filter(cycle => !cycle.endIsGuess).map(cycle => cycle.periodLength);
  const lengths = estimate?.periodState === 'ended' ? [...earlier, estimate.periodLength] : earlier;
  const [first, second] = lengths;
  if (first === undefined) {
    return withoutLengths(facts);
  }
  // The average is the one that Insights shows. It takes two cycles.
  const hasAverage = estimate && estimate.cyclesUsed > 1 && earlier.length > 0;
  return {
    text: sentences(
      hasAverage && `Your periods average **${spellCount(estimate.typicalPeriodLength, 'day')}**.`,
      second === undefined
        ? `Your one full period so far lasted **${spellCount(first, 'day')}**.`
        : `Your last ${lengths.length} periods lasted ${inOrder(lengths)}.`,
      `Up to ${LONGEST_USUAL_PERIOD} days is usual.`,
    ),
    articleId: 'usual-cycle',
  };
};

export const normalCycle: Answerer = (_, facts) => {
  const signs = findCareSigns(facts).map(({ kind, days }) => CARE_SIGNS[kind](days));
  if (facts.cycles.length === 0 && signs.length === 0) {
    return withoutLengths(facts);
  }
  const verdict =
    signs.length === 0
      ? "Nothing in your dates stands out. Dates aren't the whole story, so see a doctor or nurse if pain, heavy bleeding or a change worries you."
      : sentences(
          `It's worth telling a doctor or nurse soon that your logs show ${spellList(signs)}.`,
          facts.ageBand === '13-19' &&
            'Uneven cycles are common in the first few years, and an adult you trust can help you ask.',
        );
  return {
    text: paragraphs(sentences(ownCycleLengths(facts), usualRange(facts)), verdict),
    articleId: facts.ageBand === '13-19' ? 'teen-cycles' : 'usual-cycle',
  };
};
