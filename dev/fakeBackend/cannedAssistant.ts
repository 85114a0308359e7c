import type { ChatReply, ChatRequest, ProposedLog, SymptomId } from '@tidewren/core';

export const CANNED = {
  answer: 'Gentle movement and a **heat pad** can help.',
  proposal: 'Here is what I heard. Check it before you save.',
  emergency: 'This could be an emergency. Call your local emergency number now.',
  transcript: 'headache and tired today',
};

const KNOWN_SYMPTOMS: SymptomId[] = ['headache', 'tired', 'cramps', 'bloating'];

/**
 * "Faint" or "hurt myself" is an emergency. "Period started", "period ended" or a known symptom is
 * a proposal for today, unless it is in a question. Anything else gets the plain answer.
 */
export function cannedReply({ message, today }: ChatRequest): ChatReply {
  const says = (words: string) => message.toLowerCase().includes(words);
  if (says('faint') || says('hurt myself')) {
    const emergencyKind = says('faint') ? 'medical' : 'selfHarm';
    return { text: CANNED.emergency, emergency: true, emergencyKind, proposedLogs: [] };
  }

  const symptomIds = KNOWN_SYMPTOMS.filter(says);
  const period = (['started', 'ended'] as const).find(event => says(`period ${event}`));
  if (says('?') || (symptomIds.length === 0 && !period)) {
    return { text: CANNED.answer, emergency: false, proposedLogs: [] };
  }
  const proposal: ProposedLog = { date: today, symptomIds, period };
  return { text: CANNED.proposal, emergency: false, proposedLogs: [proposal] };
}
