import { signInMessage, TODAY_ADVICE } from '@tidewren/core';
import type { ProposedLog, SymptomId, WarningSign } from '@tidewren/core';
import type { Reading } from './answers/compose';
import type { Facts } from './facts';

const PELVIC_PAIN: SymptomId[] = ['cramps', 'pelvic_pain', 'ovulation_pain', 'severe_pain'];

const isBleedingOrPain = ({ flow, period, symptomIds = [] }: ProposedLog) =>
  flow || period === 'started' || symptomIds.some(id => id === 'clots' || PELVIC_PAIN.includes(id));

/** Adds the signs that only show in the entries, or in the message that this one follows up. */
export function signInContext(
  { question, entries, sign }: Reading,
  facts: Facts,
): WarningSign | null {
  if (facts.pauseReason === 'pregnancy' && entries.some(isBleedingOrPain)) {
    return { level: 'today', advice: TODAY_ADVICE.pregnancy };
  }
  const previous = facts.history.findLast(({ role }) => role === 'user');
  const followsUp = previous && question.isFollowUp && entries.length === 0;
  return sign ?? (followsUp ? signInMessage(previous.text, facts) : null);
}
