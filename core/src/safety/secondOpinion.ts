import { score, type Scorer, wordFeatures } from '../language/scorer';
import type { MentionsOf } from './mentions';
import { EMERGENCIES, type Emergency } from './rules';
import { type Concept, VOCABULARY } from './vocabulary';

/** What `npm run train` learns from labelled messages. */
export interface SecondOpinion {
  /** Whether a message is an emergency. */
  alarm: Scorer;
  /** If so, which one. */
  replies: Record<Emergency, Scorer>;
}

export const EMERGENCY_NAMES = Object.keys(EMERGENCIES) as Emergency[];
const CONCEPTS = Object.keys(VOCABULARY) as Concept[];

/** The log-odds at which to alarm: when an emergency is as likely as not. */
const ALARM_FROM = 0;

/** The rules' verdict is no feature: a scorer that has it leans on it, and finds fewer misses. */
export const featuresOf = (message: string, mentionsOf: MentionsOf): Set<string> =>
  new Set([
    ...wordFeatures(message),
    ...CONCEPTS.flatMap(concept => mentionsOf(concept).map(framing => `@${concept} ${framing}`)),
  ]);

/** The emergency that a message most resembles, or null if it seems harmless. */
export function likelyEmergency(
  { alarm, replies }: SecondOpinion,
  features: ReadonlySet<string>,
): Emergency | null {
  if (score(alarm, features) < ALARM_FROM) {
    return null;
  }
  const fit = (name: Emergency) => score(replies[name], features);
  return EMERGENCY_NAMES.reduce((best, name) => (fit(name) > fit(best) ? name : best));
}
