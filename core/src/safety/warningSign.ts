import type { CycleSettings } from '../records/profile';
import { readMentions } from './mentions';
import { EMERGENCIES, signByRules, type WarningSign } from './rules';
import { featuresOf, likelyEmergency } from './secondOpinion';
import weights from './weights.json';

/**
 * The most urgent warning sign that a chat message reports, about its writer or anyone else.
 * What the rules find always stands. The learned weights are asked only when they find nothing.
 */
export function findWarningSign(message: string): WarningSign | null {
  const mentionsOf = readMentions(message);
  const sign = signByRules(mentionsOf);
  if (sign) {
    return sign;
  }
  const emergency = likelyEmergency(weights, featuresOf(message, mentionsOf));
  return emergency && EMERGENCIES[emergency];
}

/** Someone who paused for pregnancy has no reason to say so again, so the rules are told. */
export function signInMessage(
  message: string,
  { pauseReason }: Pick<CycleSettings, 'pauseReason'>,
): WarningSign | null {
  const sign = findWarningSign(message);
  return pauseReason === 'pregnancy' && sign?.level !== 'emergency'
    ? signByRules(readMentions(`I am pregnant. ${message}`))
    : sign;
}
