import type { Concept, Says } from './vocabulary';

interface Rule {
  /** The rule applies when a message holds every concept of any one row. */
  when: readonly (readonly Concept[])[];
  unless?: readonly Concept[];
}

export const firstRule = <R extends Rule>(rules: readonly R[], says: Says): R | undefined =>
  rules.find(({ when, unless }) => when.some(row => row.every(says)) && !unless?.some(says));

/** Questions that must reach one particular article, so search gets no say. The first wins. */
export const ARTICLE_RULES: (Rule & { articleId: string })[] = [
  { articleId: 'ectopic-pregnancy', when: [['ectopic']] },
  { articleId: 'bleeding-in-pregnancy', when: [['pregnancyLoss']] },
  { articleId: 'emergency-contraception', when: [['condomFailed']] },
  { articleId: 'period-after-emergency-contraception', when: [['emergencyPill', 'alreadyTaken']] },
  { articleId: 'emergency-contraception', when: [['emergencyPill']] },
  { articleId: 'moving-a-period', when: [['selfDirected']], unless: ['past'] },
  {
    articleId: 'missed-pills',
    when: [['missedPill']],
    unless: ['pillLogged', 'period', 'medicine'],
  },
  { articleId: 'missed-pills', when: [['hormonalMethod', 'reassurance']] },
  { articleId: 'after-birth', when: [['afterBirth']] },
  { articleId: 'trying-for-a-baby', when: [['tryingForBaby']], unless: ['avoiding', 'safeDay'] },
  {
    articleId: 'safe-days',
    when: [
      ['safeDay'],
      ['unprotected', 'safe'],
      ['sex', 'fertility'],
      ['pregnancy', 'fertility'],
      ['chanceToday'],
    ],
  },
  { articleId: 'positive-test', when: [['positiveTest']], unless: ['condition', 'otherTest'] },
  {
    articleId: 'negative-test-no-period',
    when: [
      ['negativeTest', 'pregnancyTest'],
      ['negativeTest', 'late'],
    ],
  },
  {
    articleId: 'pregnancy-tests',
    when: [['pregnancyTest']],
    unless: ['condition', 'iron', 'otherTest'],
  },
  {
    articleId: 'sex-on-a-period',
    when: [
      ['periodSex'],
      ['sex', 'menstrual'],
      ['pregnancy', 'menstrual'],
      ['pregnancy', 'follicular'],
      ['pregnancy', 'beforePeriod', 'planning'],
    ],
    unless: ['isPregnant'],
  },
  { articleId: 'safe-days', when: [['unprotected', 'planning']], unless: ['past', 'pregnancy'] },
  { articleId: 'safe-days', when: [['plansSex']], unless: ['isPregnant', 'condition', 'iud'] },
  {
    articleId: 'iud-bleeding',
    when: [
      ['iud', 'late'],
      ['iud', 'bleed', 'ongoing'],
      ['iud', 'spotting', 'ongoing'],
    ],
  },
  {
    articleId: 'hormonal-contraception',
    when: [
      ['hormonalMethod', 'late'],
      ['hormonalMethod', 'nextPeriod'],
    ],
    unless: ['pregnancy', 'sex', 'missedPill'],
  },
  { articleId: 'spotting', when: [['bleedingAfterSex']] },
  {
    articleId: 'missed-periods',
    when: [['late', 'forMonths'], ['periodsLost']],
    unless: ['condition'],
  },
  {
    articleId: 'stress-and-travel',
    when: [
      ['stressOrTravel', 'late'],
      ['stressOrTravel', 'movingPeriod'],
      ['stressOrTravel', 'shiftsPeriod'],
    ],
    unless: ['pregnancy', 'sex'],
  },
  {
    articleId: 'late-period',
    when: [
      ['late', 'pregnancy'],
      ['late', 'sex'],
      ['late', 'contraception'],
      ['late', 'scared'],
      ['late', 'theirCycle'],
    ],
  },
  { articleId: 'could-i-be-pregnant', when: [['pregnancyWorry']] },
  { articleId: 'iron', when: [['iron']] },
  { articleId: 'supplements', when: [['supplement']] },
  { articleId: 'toxic-shock', when: [['insertedProduct', 'leftIn']] },
  { articleId: 'product-wear-time', when: [['insertedProduct', 'wearTime']] },
  { articleId: 'leaks', when: [['caughtWithout']] },
  { articleId: 'usual-cycle', when: [['statedLength', 'regular']], unless: ['pregnancy', 'sex'] },
  { articleId: 'perimenopause', when: [['midlife', 'uneven']], unless: ['pregnancy', 'sex'] },
  {
    articleId: 'teen-cycles',
    when: [
      ['teen', 'uneven'],
      ['firstPeriod', 'uneven'],
    ],
    unless: ['condition', 'sex'],
  },
  {
    articleId: 'first-period',
    when: [['firstPeriod']],
    unless: ['pregnancy', 'sex', 'contraception', 'medicine', 'insertedProduct', 'ailment'],
  },
];

/** These wait for a question: "took my iron, still tired" is an entry, not a call for advice. */
export const ONLY_WHEN_ASKED = [
  'pregnancy-tests',
  'iron',
  'supplements',
  'product-wear-time',
  'usual-cycle',
];

/** Questions that are answered from the user's own facts, or about the app. The first wins. */
export const KIND_RULES = [
  { kind: 'privacy', when: [['privacy']] },
  { kind: 'settingsHelp', when: [['settingsHelp']] },
  { kind: 'loggingHelp', when: [['loggingHelp']] },
  { kind: 'pillLogged', when: [['pillLogged']], unless: ['sex', 'pregnancy', 'reassurance'] },
  {
    kind: 'usuallyLogged',
    when: [['usuallyLogged']],
    unless: ['sex', 'pregnancy', 'contraception'],
  },
  { kind: 'theirDates', when: [['theirDates']] },
  { kind: 'fertileWindow', when: [['ownFertileDays']], unless: ['pattern', 'howToTell'] },
  { kind: 'lateness', when: [['late']] },
  { kind: 'accuracy', when: [['accuracy']], unless: ['fertility'] },
  // Usual dates must not seem to vouch for a symptom: "is spotting before my period ok?".
  {
    kind: 'normalCycle',
    when: [['normalCycle']],
    unless: ['beforePeriod', 'follicular', 'spotting', 'ailment', 'heavyBleeding'],
  },
  { kind: 'periodEnd', when: [['periodEnd']], unless: ['untilPeriod', 'past'] },
  { kind: 'nextPeriod', when: [['untilPeriod']], unless: ['pattern'] },
  { kind: 'cycleLength', when: [['cycleLength']] },
  { kind: 'periodLength', when: [['periodLength']] },
  { kind: 'nextPeriod', when: [['nextPeriod'], ['periodOnDay']], unless: ['why'] },
  { kind: 'lastPeriod', when: [['lastPeriod']] },
  { kind: 'pattern', when: [['pattern']], unless: ['why', 'help'] },
  { kind: 'expect', when: [['expect']] },
  { kind: 'phase', when: [['phase']], unless: ['meals', 'exercise'] },
  { kind: 'loggedOnDay', when: [['loggedOnDay']] },
  { kind: 'lately', when: [['lately']], unless: ['why', 'help'] },
  {
    kind: 'lastLogged',
    when: [['lastLogged']],
    unless: ['why', 'pregnancy', 'dose', 'reassurance'],
  },
  { kind: 'abilities', when: [['abilities']] },
  { kind: 'feelingBetter', when: [['feelingBetter']], unless: ['asking', 'bleed', 'spotting'] },
  {
    kind: 'hadSex',
    when: [['hadSex']],
    unless: ['asking', 'health', 'pregnancy', 'contraception', 'unprotected'],
  },
] as const satisfies (Rule & { kind: string })[];

/** Wide readings, tried when neither a rule above nor an article fits. */
export const LOOSE_KIND_RULES: (Rule & { kind: Kind })[] = [
  { kind: 'lastPeriod', when: [['myPeriod', 'timing', 'past']], unless: ['why'] },
  { kind: 'nextPeriod', when: [['myPeriod', 'timing']], unless: ['why', 'menstrual', 'help'] },
  { kind: 'lately', when: [['myLogs']], unless: ['why', 'help'] },
  { kind: 'phase', when: [['myCycle', 'now']] },
];

/** These count only when the message holds nothing else to answer. */
export const SMALL_TALK = [
  'roughDay',
  'complaint',
  'thanks',
  'greeting',
  'goodbye',
  'assent',
] as const satisfies Concept[];

export type Kind = (typeof KIND_RULES)[number]['kind'] | (typeof SMALL_TALK)[number];

/** They only read a log or explain the app, so they can be answered on a sensitive subject too. */
export const HARMLESS_KINDS: Kind[] = [
  'privacy',
  'settingsHelp',
  'loggingHelp',
  'pillLogged',
  'lastLogged',
  'usuallyLogged',
  'hadSex',
];

/**
 * Whatever else is said on a sensitive subject gets one of these articles: the one that search
 * ranks highest, or failing that the first.
 */
export const SENSITIVE_SUBJECTS: (Rule & { articleIds: string[] })[] = [
  {
    when: [['pregnancy'], ['reassurance']],
    unless: ['isPregnant'],
    articleIds: [
      'could-i-be-pregnant',
      'positive-test',
      'bleeding-in-pregnancy',
      'choosing-contraception',
      'pain-relief',
    ],
  },
  { when: [['unprotected']], unless: ['condition'], articleIds: ['emergency-contraception'] },
  { when: [['iud']], articleIds: ['iud-bleeding', 'choosing-contraception'] },
  {
    when: [['hormonalMethod']],
    articleIds: ['hormonal-contraception', 'choosing-contraception', 'missed-pills', 'pain-relief'],
  },
  { when: [['contraception']], articleIds: ['choosing-contraception'] },
  { when: [['medicine'], ['dose']], unless: ['withoutMedicine'], articleIds: ['pain-relief'] },
  {
    when: [['condition'], ['diagnosis']],
    // prettier-ignore
    articleIds: [
      'do-i-have-a-condition', 'endometriosis', 'pcos', 'fibroids', 'stis', 'pmdd', 'perimenopause',
      'unusual-discharge', 'peeing-often', 'toxic-shock',
    ],
  },
  {
    when: [['sex']],
    unless: ['insertedProduct'],
    articleIds: ['could-i-be-pregnant', 'pelvic-pain', 'spotting', 'sex-drive', 'fertile-window'],
  },
  { when: [['longBleeding']], articleIds: ['long-periods'] },
  {
    when: [['heavyBleeding']],
    unless: ['exercise', 'loggedOnDay'],
    articleIds: ['heavy-periods', 'tender-breasts', 'clots'],
  },
];
