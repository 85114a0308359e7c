import type { Concept } from './vocabulary';

/**
 * The harmless wording that explains a concept away. An excuse reaches no further than its concept:
 * stairs explain being out of breath, but not when it is a sign of blood loss.
 */
export const EXCUSES: Partial<Record<Concept, Concept>> = {
  namingSuicide: 'notAboutDying',
  wantingToDie: 'notAboutDying',
  endingOwnLife: 'notAboutDying',
  wishToBeGone: 'notAboutDying',
  givingUp: 'notAboutDying',
  preparingToDie: 'notAboutDying',
  askingHowToDie: 'notAboutDying',
  ownDeath: 'notAboutDying',
  selfInjury: 'notSelfInjury',
  overdose: 'notAnOverdose',
  tookTooMany: 'notAnOverdose',
  assault: 'notAnAssault',
  violence: 'notAnAssault',
  noConsent: 'notAnAssault',
  blood: 'littleBlood',
  soak: 'notBloodLoss',
  soakedProduct: 'notBloodLoss',
  heavyBleeding: 'notBloodLoss',
  soakingHourly: 'notBloodLoss',
  everyHour: 'notBloodLoss',
  collapse: 'notFainting',
  nearCollapse: 'notFainting',
  breathless: 'ordinaryBreathlessness',
  chestPain: 'ordinaryChest',
  legSwelling: 'ordinaryLegs',
  oneLeg: 'ordinaryLegs',
  swelling: 'ordinaryLegs',
  strokeSign: 'ordinaryNumbness',
  powerless: 'ordinaryNumbness',
  tamponOrCup: 'hotCup',
  pelvicPain: 'painElsewhere',
  oneSideOfBelly: 'painElsewhere',
  lifeInDanger: 'onlyStartled',
};
