import { symptomNoun } from '../catalog/symptomNouns';
import type { SymptomId } from '../catalog/symptoms';
import { isWelcome } from '../chat/suggestedQuestions';

// prettier-ignore
const NEUTRAL_SYMPTOMS = new Set<SymptomId>([
  'pain_relief', 'high_libido', 'discharge_dry', 'discharge_sticky', 'discharge_creamy',
  'discharge_watery', 'discharge_egg_white',
]);

const needsNoRemedy = (id: SymptomId) => isWelcome(id) || NEUTRAL_SYMPTOMS.has(id);

/** What to ask in Chat about a symptom that the user often logs. */
export const symptomQuestion = (id: SymptomId): string =>
  needsNoRemedy(id)
    ? `When do I usually log ${symptomNoun(id)}?`
    : `What helps with ${symptomNoun(id)}?`;

/** What to ask in Chat about a symptom that tends to come before a period. */
export function beforePeriodQuestion(id: SymptomId): string {
  if (needsNoRemedy(id)) {
    return symptomQuestion(id);
  }
  const noun = symptomNoun(id);
  const opening = /^(feeling|sleeping) /.test(noun) ? 'Why am I' : 'Why do I get';
  return `${opening} ${noun} before my period?`;
}
