import type { Estimate } from '../cycle/estimate';
import type { CyclePhase } from '../cycle/phase';
import { daysBetween } from '../days';
import type { PauseReason } from '../records/profile';
import { ESTIMATE_REMINDER } from '../reminder';
import { beforePeriodSentence, hasHistory, onceItStartsSentence } from './patternSentences';
import { typicalInPhaseSentence, type CycleFacts } from './patternSentences';
import { sentences, spellCount } from './wording';

/** Today's card, and the message that opens Chat. */
export interface PhaseInsight {
  title: string;
  /** Plain text, not Markdown. */
  text: string;
  articleId?: string;
}

const DAYS_A_PERIOD_IS_NEAR = 7;

const NO_PERIODS: PhaseInsight = {
  title: 'Getting to know you',
  text: 'Log your first period to start estimates. Add how you feel each day, and after two cycles your own patterns will show here.',
  articleId: 'usual-cycle',
};

const CYCLE_LEFT_OUT: PhaseInsight = {
  title: 'No estimate for now',
  text: 'This cycle is left out of estimates, so they start again when you log your next period. Your earlier cycles are kept.',
};

const PAUSED: Record<PauseReason, PhaseInsight> = {
  pregnancy: {
    title: 'During pregnancy',
    text: 'Estimates are paused, and you can keep logging how you feel. If you have any bleeding or pain low in your belly, see a doctor or midwife the same day.',
    articleId: 'bleeding-in-pregnancy',
  },
  afterBirth: {
    title: 'After giving birth',
    text: 'Estimates are paused, and you can keep logging how you feel. Periods can take weeks or many months to return.',
    articleId: 'after-birth',
  },
  hormonalContraception: {
    title: 'On hormonal contraception',
    text: 'Estimates are paused, as cycle phases may not apply to you now. Logging bleeding and how you feel still gives you a record to look back on.',
    articleId: 'hormonal-contraception',
  },
};

const daysUntilPeriod = ({ cycleLength, cycleDay }: Estimate): number => cycleLength + 1 - cycleDay;

function inPhase(phase: CyclePhase, estimate: Estimate, facts: CycleFacts): PhaseInsight {
  const typical = typicalInPhaseSentence(phase, facts);
  const insight = (...parts: (string | false | undefined)[]) => ({
    title: phase === 'menstrual' ? 'Your period' : `Your ${phase} phase`,
    text: sentences(...parts),
    articleId: `phase-${phase}`,
  });

  switch (phase) {
    case 'menstrual':
      return insight(
        `It's day ${estimate.cycleDay} of your period, so go at your own pace.`,
        typical,
      );
    case 'follicular':
      return insight(
        'These are the days after your period, when energy picks up for some.',
        typical,
      );
    case 'ovulatory':
      return facts.hideFertileWindow
        ? {
            title: 'The middle of your cycle',
            text: sentences(`You're on day ${estimate.cycleDay}.`, typical),
          }
        : insight(
            'Ovulation is estimated around now, but it can shift.',
            typical,
            ESTIMATE_REMINDER,
          );
    case 'luteal': {
      const daysLeft = daysUntilPeriod(estimate);
      return insight(
        `Your period is an estimated ${spellCount(daysLeft, 'day')} away.`,
        typical,
        daysLeft <= DAYS_A_PERIOD_IS_NEAR && beforePeriodSentence(facts),
      );
    }
  }
}

function expectedToday(facts: CycleFacts): PhaseInsight {
  return {
    title: 'Your period may start today',
    text: sentences(
      "That's an estimate, and a few days either way is common.",
      onceItStartsSentence(facts),
    ),
    articleId: 'phase-menstrual',
  };
}

function late({ daysLate, nextPeriodStart, likelyTo }: Estimate): PhaseInsight {
  const isInRange = daysLate <= daysBetween(nextPeriodStart, likelyTo);
  return {
    title: 'Later than estimated',
    text: sentences(
      `Your period is ${spellCount(daysLate, 'day')} past its estimate,`,
      isInRange ? 'still within your likely range.' : 'and past your likely range.',
      'Stress, illness or travel can shift it, and if pregnancy is possible only a test can tell.',
      ESTIMATE_REMINDER,
    ),
    articleId: 'late-period',
  };
}

function outOfDate({ cycleDay }: Estimate): PhaseInsight {
  return {
    title: 'Your history looks out of date',
    text: sentences(
      `The last period you logged started ${cycleDay - 1} days ago.`,
      "If you've had one since, add it to get estimates again.",
      'If not, 3 months without one is a reason to see a doctor or nurse.',
    ),
    articleId: 'missed-periods',
  };
}

/** What this point in the cycle is like for this user, in two or three sentences. */
export function phaseInsight(facts: CycleFacts): PhaseInsight {
  const { estimate, pauseReason } = facts;
  if (pauseReason) {
    return PAUSED[pauseReason];
  }
  if (!estimate) {
    return hasHistory(facts) ? CYCLE_LEFT_OUT : NO_PERIODS;
  }
  if (estimate.phase === 'unknown') {
    return estimate.status === 'outOfDate' ? outOfDate(estimate) : late(estimate);
  }
  return estimate.status === 'expectedToday'
    ? expectedToday(facts)
    : inPhase(estimate.phase, estimate, facts);
}
