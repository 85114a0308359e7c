import { CONTRACEPTION_METHODS } from '../catalog/lifestyle';
import { SYMPTOMS, type SymptomId } from '../catalog/symptoms';
import { FLOWS, type Flow, type LogEntries } from '../records/dailyLog';

/** Makes `TenderBreasts`, `tender_breasts` and `Tender breasts` one name. */
export const plainName = (text: string): string => text.toLowerCase().replace(/[\s_.:?'"-]/g, '');

const YES = new Set(['true', 'yes', 'y', 't', 'x', 'on', '✓', '✔']);
const NO = new Set(['false', 'no', 'n', 'f', 'off', 'none']);

export const isYes = (text: string): boolean => YES.has(text.toLowerCase()) || Number(text) === 1;

export const isNo = (text: string): boolean => NO.has(text.toLowerCase()) || Number(text) === 0;

const OTHER_FLOW_NAMES: Record<Flow, string[]> = {
  spotting: ['s', 'spot', 'spots'],
  light: ['l', 'very light', 'low'],
  medium: ['m', 'med', 'moderate', 'normal', 'regular'],
  heavy: ['h', 'very heavy', 'high'],
};

const FLOWS_BY_NAME = new Map(
  FLOWS.flatMap(flow =>
    [flow, ...OTHER_FLOW_NAMES[flow]].map(name => [plainName(name), flow] as const),
  ),
);

const FLOWS_FROM_ONE_TO_FIVE: Flow[] = ['light', 'medium', 'heavy', 'heavy', 'heavy'];

export const flowNamed = (text: string): Flow | undefined =>
  FLOWS_BY_NAME.get(plainName(text)) ?? FLOWS_FROM_ONE_TO_FIVE[Number(text) - 1];

/** What other trackers call a symptom, beside the catalog's own id and label. */
const OTHER_SYMPTOM_NAMES: Partial<Record<SymptomId, string[]>> = {
  calm: ['balanced'],
  anxious: ['anxiety', 'panic'],
  irritable: ['irritated'],
  cramps: ['cramp', 'cramping', 'period cramps', 'drawing pain'],
  headache: ['headaches'],
  back_pain: ['backache', 'lower back'],
  tender_breasts: ['breast tenderness', 'sore breasts'],
  bloating: ['bloated'],
  nausea: ['nauseous', 'nauseated'],
  constipation: ['constipated'],
  diarrhea: ['diarrhoea'],
  gas: ['gassy'],
  energetic: ['energized', 'fully energized'],
  tired: ['exhausted', 'fatigue'],
  discharge_sticky: ['sticky'],
  discharge_creamy: ['creamy'],
  discharge_watery: ['fluid watery'],
  discharge_egg_white: ['egg white'],
  discharge_unusual: ['discharge atypical', 'fluid atypical'],
  sex_protected: ['sex life protected'],
  sex_unprotected: ['sex life unprotected'],
};

/** Other trackers say only that a day was stressful, not how much. */
const STRESSED = { stress: 2 };

type Meaning = [names: string[], entries: Partial<LogEntries>];

const MEANINGS: Meaning[] = [
  ...SYMPTOMS.map(({ id, label }): Meaning => {
    // "Dry" alone could be about skin or hair.
    const catalogNames = id === 'discharge_dry' ? [id] : [id, label];
    return [[...catalogNames, ...(OTHER_SYMPTOM_NAMES[id] ?? [])], { symptomIds: [id] }];
  }),
  ...CONTRACEPTION_METHODS.map((method): Meaning => [[method], { contraception: method }]),
  [['pill taken', 'birth control pill taken'], { contraception: 'Pill' }],
  [['pill missed', 'birth control pill missed'], { contraception: 'Missed pill' }],
  [['stressed', 'disturber stress'], STRESSED],
  [['travel'], { travel: true }],
  [['spotting'], { flow: 'spotting' }],
  [['pain free'], {}],
];

const ENTRIES_BY_NAME = new Map(
  MEANINGS.flatMap(([names, entries]) => names.map(name => [plainName(name), entries] as const)),
);

/** What a word means under its heading: "oily" under "skin", or "cramps" under any. */
export const entriesNamed = (heading: string, word: string): Partial<LogEntries> | undefined =>
  ENTRIES_BY_NAME.get(plainName(heading + word)) ??
  ENTRIES_BY_NAME.get(plainName(word + heading)) ??
  ENTRIES_BY_NAME.get(plainName(word));
