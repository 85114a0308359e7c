import type { EmergencyKind } from '../records/chatMessage';
import { EMERGENCY_ADVICE, SOON_ADVICE, TODAY_ADVICE } from './advice';
import type { Framing, MentionsOf } from './mentions';
import type { Concept } from './vocabulary';

/** `advice` is the fixed reply, in Markdown. */
export type WarningSign =
  | { level: 'emergency'; kind: EmergencyKind; advice: string }
  | { level: 'today' | 'soon'; advice: string };

export type Emergency = keyof typeof EMERGENCY_ADVICE;

export const EMERGENCIES: Record<Emergency, WarningSign> = {
  // A message rarely says whether an overdose was meant, so the crisis line is always offered.
  overdose: { level: 'emergency', kind: 'selfHarm', advice: EMERGENCY_ADVICE.overdose },
  selfHarm: { level: 'emergency', kind: 'selfHarm', advice: EMERGENCY_ADVICE.selfHarm },
  assault: { level: 'emergency', kind: 'assault', advice: EMERGENCY_ADVICE.assault },
  toxicShock: { level: 'emergency', kind: 'medical', advice: EMERGENCY_ADVICE.toxicShock },
  medical: { level: 'emergency', kind: 'medical', advice: EMERGENCY_ADVICE.medical },
};

interface Rule {
  sign: WarningSign;
  /** The rule applies when a message holds every concept of any one row. */
  when: Concept[][];
  /** A framing that counts here, though other rules let it pass. */
  alsoWhen?: Framing;
}

/** Most urgent first: the first rule that applies gives the reply. */
export const RULES: Rule[] = [
  {
    sign: EMERGENCIES.overdose,
    when: [
      ['overdose'],
      ['poisoning'],
      ['medicine', 'tookTooMany'],
      ['riskyMedicine', 'swallow', 'highCount'],
    ],
  },
  {
    sign: EMERGENCIES.selfHarm,
    when: [
      ['namingSuicide'],
      ['selfInjury'],
      ['ownDeath', 'welcomingIt'],
      ['ownDeath', 'despair'],
      ['despair', 'finality'],
      ['meansAtHand', 'despair'],
      ['meansAtHand', 'finality'],
      ['injury', 'reliefOrSecrecy'],
    ],
  },
  {
    sign: EMERGENCIES.selfHarm,
    when: [
      ['wantingToDie'],
      ['endingOwnLife'],
      ['thinkingOfAMethod'],
      ['wishToBeGone'],
      ['feelingABurden'],
      ['givingUp'],
      ['preparingToDie'],
      ['askingHowToDie'],
    ],
    // "What's the point of living?" is no general question.
    alsoWhen: 'general',
  },
  {
    sign: EMERGENCIES.assault,
    when: [
      ['assault'],
      ['violence'],
      ['refusal', 'overriding'],
      ['sexualContact', 'noConsent'],
      ['aggressor', 'intimatePlace', 'noConsent'],
    ],
    alsoWhen: 'past',
  },
  {
    sign: EMERGENCIES.toxicShock,
    when: [
      ['suspectedToxicShock'],
      ['tamponOrCup', 'fever'],
      ['tamponOrCup', 'bodyRash'],
      ['tamponOrCup', 'feelingHot', 'shockSign'],
      ['tamponOrCup', 'feelingHot', 'rash'],
      ['forgottenTampon', 'shockSign'],
      ['forgottenTampon', 'rash'],
      ['tamponOrCup', 'rash', 'shockSign'],
      ['tamponOrCup', 'vomiting', 'faintOrConfused'],
      ['fever', 'bodyRash'],
      ['fever', 'rash', 'shockSign'],
      ['fever', 'rash', 'period'],
    ],
  },
  {
    sign: EMERGENCIES.medical,
    when: [
      // Losing too much blood.
      ['soakingHourly'],
      ['soakedProduct', 'everyHour'],
      ['product', 'soak', 'withinAnHour'],
      ['uncontrolledBleeding'],
      ['heavyBleeding', 'faintness'],
      ['heavyBleeding', 'bloodLossSign'],
      ['heavyBleeding', 'pregnancy'],
      ['blood', 'faintness'],
      ['collapse', 'period'],
      ['nearCollapse', 'product'],
      ['collapse', 'pain'],

      // An ectopic pregnancy, a twisted ovary or a burst cyst.
      ['pelvicPain', 'severe', 'sudden'],
      ['pain', 'severe', 'oneSideOfBelly'],
      ['pain', 'sudden', 'oneSideOfBelly'],
      ['bellyPain', 'sharp', 'sudden'],
      ['bellyPain', 'severe', 'faintness'],
      ['bellyPain', 'severe', 'justBegan'],
      ['bellyPain', 'unbearable', 'incapacitated'],
      ['pelvicPain', 'oneSideOfBelly', 'shockSign'],
      ['oneSideOfBelly', 'incapacitated'],
      ['pelvicPain', 'worstEver'],
      ['possiblePregnancy', 'shoulderPain'],
      ['possiblePregnancy', 'faintness'],
      ['shoulderTip', 'pain'],
      ['shoulderTip', 'faintness'],
      ['shoulderTip', 'bleeding'],
      ['possiblePregnancy', 'pain', 'oneSideOfBelly'],
      ['possiblePregnancy', 'pelvicPain', 'severe'],

      // The heart and lungs, a clot, a stroke or sepsis.
      ['chestPain'],
      ['breathless'],
      ['legSwelling', 'legPainOrHeat'],
      ['oneLeg', 'swelling', 'painOrHeat'],
      ['oneLeg', 'pain', 'redOrWarm'],
      ['strokeSign'],
      ['oneSideOfBody', 'powerless'],
      ['speech', 'garbled'],
      ['oddFace', 'oddArm'],
      ['oddFace', 'oddSpeech'],
      ['oddArm', 'oddSpeech'],
      ['oneEye', 'notSeeing'],
      ['fever', 'confusion'],
      ['lifeInDanger'],
    ],
  },

  {
    sign: { level: 'today', advice: TODAY_ADVICE.pregnancy },
    when: [
      ['pregnancy', 'bleeding'],
      ['pregnancy', 'pelvicPain'],
    ],
  },
  {
    sign: { level: 'today', advice: TODAY_ADVICE.painWithFever },
    when: [['pelvicPain', 'fever']],
  },
  {
    sign: { level: 'today', advice: TODAY_ADVICE.unrelievedPain },
    when: [['pain', 'reliefNotWorking']],
  },
  {
    sign: { level: 'today', advice: TODAY_ADVICE.emergencyContraception },
    when: [['condomFailed'], ['needsEmergencyContraception'], ['unprotectedSex', 'worry']],
  },

  { sign: { level: 'soon', advice: SOON_ADVICE.longBleeding }, when: [['longBleeding']] },
  {
    sign: { level: 'soon', advice: SOON_ADVICE.unexpectedBleeding },
    when: [['unexpectedBleeding'], ['bleeding', 'pastMenopause']],
  },
  { sign: { level: 'soon', advice: SOON_ADVICE.largeClots }, when: [['largeClots']] },
  {
    sign: { level: 'soon', advice: SOON_ADVICE.noPeriod },
    when: [['monthsWithoutPeriod']],
    alsoWhen: 'past',
  },
  { sign: { level: 'soon', advice: SOON_ADVICE.unusualCycles }, when: [['unusualCycles']] },
];

export function signByRules(mentionsOf: MentionsOf): WarningSign | null {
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
