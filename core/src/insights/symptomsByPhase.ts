import type { SymptomId } from '../catalog/symptoms';
import { byPhase, type ByPhase } from '../cycle/phase';
import type { SymptomCounts } from '../patterns/symptomCounts';
import { isTypical, TYPICAL_PERCENT } from '../patterns/typical';

const TOP_SYMPTOMS = 8;

/** On how many of a phase's days a symptom was logged. */
export interface PhaseShare {
  days: number;
  /** 0 when the cycles were too short to have this phase. */
  phaseDays: number;
  percent: number;
  isTypical: boolean;
}

export interface SymptomShares {
  id: SymptomId;
  shares: ByPhase<PhaseShare>;
}

function shareOf(days: number, phaseDays: number): PhaseShare {
  const typical = isTypical(days, phaseDays);
  const rounded = days === 0 ? 0 : Math.max(Math.round((days * 100) / phaseDays), 1);
  // 39.6% is not typical, so it must not read as 40.
  const percent = typical ? rounded : Math.min(rounded, TYPICAL_PERCENT - 1);
  return { days, phaseDays, percent, isTypical: typical };
}

/** The eight most logged symptoms, most logged first. */
export const topSymptomsByPhase = ({ symptoms, phaseDays }: SymptomCounts): SymptomShares[] =>
  symptoms.slice(0, TOP_SYMPTOMS).map(symptom => ({
    id: symptom.id,
    shares: byPhase(phase => shareOf(symptom.days[phase], phaseDays[phase])),
  }));
