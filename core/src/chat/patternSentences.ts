import { symptomNoun } from '../catalog/symptomNouns';
import type { Cycle } from '../cycle/cycles';
import type { CyclePhase } from '../cycle/phase';
import type { CycleOverview } from '../overview';
import type { SymptomCount, SymptomCounts } from '../patterns/symptomCounts';
import { typicalBeforePeriod, typicalIn } from '../patterns/typical';
import { spellList } from './wording';

/** What the phone's overview and the assistant's context have in common. */
export type CycleFacts = Pick<
  CycleOverview,
  'estimate' | 'counts' | 'pauseReason' | 'hideFertileWindow'
> & { cycles: Pick<Cycle, 'length'>[] };

/** With no estimate, this tells someone whose running cycle is left out from a newcomer. */
export const hasHistory = ({ cycles, counts }: CycleFacts): boolean =>
  cycles.length > 0 || counts !== null;

export const TOO_LITTLE_HISTORY =
  'There is too little history to show your own patterns yet: that takes two full cycles.';

/** Someone who hides the fertile window is not told when they ovulate either. */
export const phaseName = (phase: CyclePhase, { hideFertileWindow }: CycleFacts): string =>
  phase === 'ovulatory' && hideFertileWindow ? 'mid-cycle' : phase;

/** "luteal days", "period days". */
export const phaseDaysName = (phase: CyclePhase, facts: CycleFacts): string =>
  `${phase === 'menstrual' ? 'period' : phaseName(phase, facts)} days`;

/** "in the five days before 5 of your last 6 periods". */
export function beforePeriods({ periodsPreceded }: SymptomCount, counts: SymptomCounts): string {
  const share = periodsPreceded === counts.cycleCount ? 'each' : periodsPreceded;
  return `in the five days before ${share} of your last ${counts.cycleCount} periods`;
}

/** "cramps on 16 of 27 period days and nausea on 14". */
function typicalCounts(
  phase: CyclePhase,
  counts: SymptomCounts,
  facts: CycleFacts,
): string | undefined {
  const [first, second] = typicalIn(phase, counts);
  return (
    first &&
    spellList([
      `${symptomNoun(first.id)} on ${first.days[phase]} of ${counts.phaseDays[phase]} ${phaseDaysName(phase, facts)}`,
      ...(second ? [`${symptomNoun(second.id)} on ${second.days[phase]}`] : []),
    ])
  );
}

/** The user's two most typical symptoms in the phase, with their counts. */
export function typicalInPhaseSentence(phase: CyclePhase, facts: CycleFacts): string {
  if (!facts.counts) {
    return TOO_LITTLE_HISTORY;
  }
  const typical = typicalCounts(phase, facts.counts, facts);
  return typical
    ? `You logged ${typical}.`
    : `Nothing stands out in your logs for ${phaseDaysName(phase, facts)} so far.`;
}

/** What a period that is due or late may bring. */
export function onceItStartsSentence(facts: CycleFacts): string | undefined {
  const typical = facts.counts && typicalCounts('menstrual', facts.counts, facts);
  return typical ? `Once it starts, past periods are a guide: you logged ${typical}.` : undefined;
}

/** What most reliably comes just before a period, other than what fills the whole luteal phase. */
export function beforePeriodSentence({ counts }: CycleFacts): string | undefined {
  if (!counts) {
    return undefined;
  }
  const namedForPhase = typicalIn('luteal', counts).slice(0, 2);
  const symptom = typicalBeforePeriod(counts).find(other => !namedForPhase.includes(other));
  return symptom && `Your logs show ${symptomNoun(symptom.id)} ${beforePeriods(symptom, counts)}.`;
}
