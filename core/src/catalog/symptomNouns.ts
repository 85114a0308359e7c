import { SYMPTOM_LABELS, type SymptomId } from './symptoms';

const NOUNS: Partial<Record<SymptomId, string>> = {
  happy: 'feeling happy',
  calm: 'feeling calm',
  confident: 'feeling confident',
  sensitive: 'feeling sensitive',
  sad: 'feeling sad',
  tearful: 'feeling tearful',
  anxious: 'feeling anxious',
  irritable: 'irritability',
  angry: 'feeling angry',
  headache: 'headaches',
  migraine: 'migraines',
  pain_relief: 'taking pain relief',
  energetic: 'high energy',
  focused: 'feeling focused',
  tired: 'tiredness',
  unmotivated: 'low motivation',
  slept_well: 'sleeping well',
  overslept: 'sleeping a lot',
  very_hungry: 'extra hunger',
  discharge_dry: 'dryness',
};

/** The symptom as it reads inside a sentence: "You logged tiredness". */
export const symptomNoun = (id: SymptomId): string => NOUNS[id] ?? SYMPTOM_LABELS[id].toLowerCase();
