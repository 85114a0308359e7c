import { beforePeriods, CYCLE_PHASES, isEvent, isTypical, phaseDaysName } from '@tidewren/core';
import { sentences, spellCount, spellList, symptomNoun, TOO_LITTLE_HISTORY } from '@tidewren/core';
import { SYMPTOMS, typicalBeforePeriod, typicalIn, typicalInPhaseSentence } from '@tidewren/core';
import type { CyclePhase, SymptomCount, SymptomCounts, SymptomId } from '@tidewren/core';
import type { Facts } from '../facts';
import { articleForSymptom } from '../guidance/search';
import type { LogField, Stretch } from '../questions/readQuestion';
import { bullets, LATELY, paragraphs, whyNoCycle, type Answerer } from './answer';

const MOST_SYMPTOMS = 3;

const A_PATTERN = ", so it's a pattern for you";

/** The phases, from where the symptom is most frequent to where it is least. */
const phasesByRate = ({ days }: SymptomCount, { phaseDays }: SymptomCounts): CyclePhase[] =>
  CYCLE_PHASES.filter(phase => phaseDays[phase] > 0).sort(
    (a, b) => days[b] / phaseDays[b] - days[a] / phaseDays[a],
  );

function describeCount(
  symptom: SymptomCount,
  counts: SymptomCounts,
  facts: Facts,
  stretch?: Stretch,
): string {
  const noun = symptomNoun(symptom.id);
  const share = (phase: CyclePhase) =>
    `**${symptom.days[phase]} of ${counts.phaseDays[phase]}** ${phaseDaysName(phase, facts)}`;
  const [peak = 'luteal'] = phasesByRate(symptom, counts);
  const phase = stretch && stretch !== 'beforePeriod' ? stretch : peak;
  const fillsPhase = isTypical(symptom.days[phase], counts.phaseDays[phase]);
  const leadsUp = typicalBeforePeriod(counts).includes(symptom);

  if (stretch === 'beforePeriod' || (!stretch && leadsUp && !fillsPhase)) {
    const verdict = leadsUp ? A_PATTERN : '';
    return symptom.periodsPreceded === 0
      ? `You didn't log ${noun} in the five days before any of your last ${counts.cycleCount} periods. You did on ${share(peak)}.`
      : `You logged ${noun} ${beforePeriods(symptom, counts)}${verdict}.`;
  }
  if (symptom.days[phase] === 0) {
    return `In your last ${counts.cycleCount} cycles you didn't log ${noun} on ${phaseDaysName(phase, facts)}, but you did on ${share(peak)}.`;
  }
  if (fillsPhase) {
    return `You logged ${noun} on ${share(phase)}${A_PATTERN}.`;
  }
  return phase === peak
    ? `You logged ${noun} most often on ${phaseDaysName(peak, facts)}: **${symptom.days[peak]} of ${counts.phaseDays[peak]}**.`
    : `You logged ${noun} on ${share(phase)} and ${share(peak)}.`;
}

function recentCount(id: SymptomId, { recentLogs }: Facts): string | undefined {
  const days = recentLogs.filter(log => log.symptomIds.includes(id)).length;
  return days > 0
    ? `You logged ${symptomNoun(id)} on **${spellCount(days, 'day')}** ${LATELY}.`
    : undefined;
}

/** How often the user logs a symptom: in the stretch, or else where it is most frequent. */
export function symptomHistory(id: SymptomId, facts: Facts, stretch?: Stretch): string | undefined {
  const { counts } = facts;
  const symptom = counts?.symptoms.find(other => other.id === id);
  return counts && symptom
    ? describeCount(symptom, counts, facts, stretch)
    : recentCount(id, facts);
}

export function typicalBeforePeriods(counts: SymptomCounts): string {
  const symptoms = typicalBeforePeriod(counts);
  const [first] = symptoms;
  const nouns = symptoms
    .filter(({ periodsPreceded }) => periodsPreceded === first?.periodsPreceded)
    .map(({ id }) => symptomNoun(id));
  return first
    ? `You logged ${spellList(nouns)} ${beforePeriods(first, counts)}.`
    : 'Nothing stands out in your logs for the five days before a period.';
}

function allPatterns(counts: SymptomCounts, facts: Facts, stretch?: Stretch): string {
  if (stretch) {
    return stretch === 'beforePeriod'
      ? typicalBeforePeriods(counts)
      : typicalInPhaseSentence(stretch, facts);
  }
  const phases = CYCLE_PHASES.filter(phase => typicalIn(phase, counts).length > 0);
  return phases.length > 0
    ? paragraphs(
        `Here is what stands out in your last ${counts.cycleCount} cycles:`,
        bullets(phases.map(phase => typicalInPhaseSentence(phase, facts))),
      )
    : `No symptom stands out in your last ${counts.cycleCount} cycles. Patterns show best when you log on most days.`;
}

/** For "when do I have most energy?": the user's own symptoms of that sort, most logged first. */
const loggedOfCategory = (field: LogField | undefined, { counts }: Facts): SymptomId[] =>
  (counts?.symptoms ?? [])
    .map(({ id }) => id)
    .filter(id => SYMPTOMS.some(symptom => symptom.id === id && symptom.category === field));

export const pattern: Answerer = ({ symptoms, field, stretch }, facts) => {
  const { counts, estimate } = facts;
  const ids = (symptoms.length > 0 ? symptoms : loggedOfCategory(field, facts))
    .filter(id => !isEvent(id))
    .slice(0, MOST_SYMPTOMS);
  const [articleId] = ids.flatMap(id => articleForSymptom(id)?.id ?? []);
  if (!counts) {
    const reason = estimate ? TOO_LITTLE_HISTORY : whyNoCycle(facts);
    return { text: sentences(reason, ...ids.map(id => recentCount(id, facts))), articleId };
  }
  if (ids.length === 0) {
    return { text: allPatterns(counts, facts, stretch) };
  }
  const histories = ids.map(
    id =>
      symptomHistory(id, facts, stretch) ??
      `You haven't logged ${symptomNoun(id)} in your last ${counts.cycleCount} cycles.`,
  );
  return { text: paragraphs(...histories), articleId };
};
