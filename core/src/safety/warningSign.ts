import type { CycleSettings } from '../records/profile';
import { type Framing, readMentions } from './mentions';
import { type Rule, RULES, type WarningSign } from './rules';

/** The most urgent warning sign that a chat message reports, about its writer or anyone else. */
export function findWarningSign(message: string): WarningSign | null {
  const mentionsOf = readMentions(message);

  function applies({ when, alsoWhen }: Rule): boolean {
    const counts = (framing: Framing) => framing === 'reported' || framing === alsoWhen;
    // One reported concept is enough: "Can tampons make you ill? I have a fever."
    return when.some(
      concepts =>
        concepts.every(concept => mentionsOf(concept).length > 0) &&
        concepts.some(concept => mentionsOf(concept).some(counts)),
    );
  }

  return RULES.find(applies)?.sign ?? null;
}

/** Someone who paused for pregnancy has no reason to say so again, so it is said for them. */
export const signInMessage = (
  message: string,
  { pauseReason }: Pick<CycleSettings, 'pauseReason'>,
): WarningSign | null =>
  findWarningSign(pauseReason === 'pregnancy' ? `I am pregnant. ${message}` : message);
