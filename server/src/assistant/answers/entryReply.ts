import { daysBetween, isEvent, isTypical, isWelcome, sentences, spellCount } from '@tidewren/core';
import { currentPhaseSpans, phaseOn, typicalBeforePeriod, VALID_CYCLE_DAYS } from '@tidewren/core';
import { DAYS_BEFORE_PERIOD, SYMPTOMS, type ProposedLog, type SymptomId } from '@tidewren/core';
import type { Facts } from '../facts';
import { articleForSymptom } from '../guidance/search';
import { paragraphs, type Answer } from './answer';
import { symptomHistory } from './patterns';

/** Logging one of these also brings its article's advice on when to see someone. */
// prettier-ignore
const NEEDS_GUIDANCE: SymptomId[] = [
  'pregnancy_test_positive', 'sex_unprotected', 'severe_pain', 'pelvic_pain', 'fever', 'dizziness',
  'discharge_unusual', 'vaginal_itching', 'clots',
];

const LOW_MOOD: SymptomId[] = ['sad', 'tearful', 'anxious'];

/** These call for neither sympathy nor cheer. */
const NEUTRAL: SymptomId[] = [
  'pain_relief',
  'high_libido',
  'low_libido',
  'vivid_dreams',
  'overslept',
  ...SYMPTOMS.filter(({ category }) => category === 'cravings' || category === 'discharge').map(
    ({ id }) => id,
  ),
];

export function offerToLog({ length }: ProposedLog[]): string | undefined {
  if (length > 1) {
    return 'Confirm each day below to add it to your log.';
  }
  return length === 1 ? 'Confirm below to add this to your log.' : undefined;
}

function sympathy(symptoms: SymptomId[], entries: ProposedLog[]): string {
  const felt = symptoms.filter(id => !isEvent(id) && !NEUTRAL.includes(id));
  if (felt.some(id => LOW_MOOD.includes(id))) {
    return "I'm sorry you've been feeling this way. Be gentle with yourself.";
  }
  if (!felt.every(isWelcome) || entries.some(entry => entry.stress)) {
    return "Sorry you've had that to deal with.";
  }
  if (felt.length > 0) {
    return 'Good to hear!';
  }
  return entries.some(entry => entry.exercise) ? 'Nice one.' : 'Got it.';
}

function aboutPeriod({ date, period }: ProposedLog, { estimate }: Facts): string | undefined {
  if (!estimate || !period) {
    return undefined;
  }
  const days = daysBetween(estimate.lastStart, date);
  if (period === 'ended') {
    const isThisPeriod = estimate.periodState === 'open' && days >= 0;
    return isThisPeriod
      ? `That makes this period **${spellCount(days + 1, 'day')}** long.`
      : undefined;
  }
  const average = estimate.cyclesUsed > 1 ? `, and your average is ${estimate.cycleLength}` : '';
  return days >= VALID_CYCLE_DAYS.min && days <= VALID_CYCLE_DAYS.max
    ? `That makes this cycle **${days} days** long${average}.`
    : undefined;
}

/** The counts for the first symptom that is typical of that point in the cycle. */
function aboutSymptoms(
  { date, symptomIds = [], period }: ProposedLog,
  facts: Facts,
): string | undefined {
  const { estimate, counts } = facts;
  if (!estimate || !counts || estimate.status === 'outOfDate') {
    return undefined;
  }
  const phase = period ? 'menstrual' : phaseOn(date, currentPhaseSpans(estimate));
  const logged = counts.symptoms.filter(({ id }) => symptomIds.includes(id));
  const inPhase =
    phase && logged.find(({ days }) => isTypical(days[phase], counts.phaseDays[phase]));
  if (inPhase) {
    return symptomHistory(inPhase.id, facts, phase);
  }
  const isPeriodNear = !period && daysBetween(date, estimate.nextPeriodStart) <= DAYS_BEFORE_PERIOD;
  const leadsUp = typicalBeforePeriod(counts).find(symptom => logged.includes(symptom));
  return isPeriodNear && leadsUp ? symptomHistory(leadsUp.id, facts, 'beforePeriod') : undefined;
}

/** For a message that only reports something. Nothing is saved until the user confirms. */
export function entryReply(entries: ProposedLog[], facts: Facts): Answer {
  const symptoms = entries.flatMap(entry => entry.symptomIds ?? []);
  const [article] = NEEDS_GUIDANCE.filter(id => symptoms.includes(id)).map(articleForSymptom);
  if (article) {
    return {
      text: paragraphs(article.summary, article.seekCare, offerToLog(entries)),
      articleId: article.id,
    };
  }
  const remark = entries
    .map(entry => aboutPeriod(entry, facts) ?? aboutSymptoms(entry, facts))
    .find(Boolean);
  return { text: sentences(sympathy(symptoms, entries), remark, offerToLog(entries)) };
}
