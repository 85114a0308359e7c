import { SYMPTOMS, type SymptomId } from './symptoms';

/** What people type when the label is not the first word that comes to mind. */
const OTHER_WORDS: Partial<Record<SymptomId, string>> = {
  sad: 'down depressed',
  tearful: 'crying',
  anxious: 'anxiety worried nervous',
  irritable: 'annoyed grumpy irritated',
  mood_swings: 'moody pms',
  cramps: 'cramping stomach tummy belly ache',
  back_pain: 'backache',
  tender_breasts: 'sore boobs',
  pain_relief: 'painkillers medicine ibuprofen paracetamol',
  bloating: 'bloated',
  nausea: 'nauseous sick queasy',
  vomiting: 'sick throwing up',
  constipation: 'constipated poop',
  diarrhea: 'diarrhoea poop',
  gas: 'gassy wind',
  tired: 'fatigue exhausted sleepy tiredness',
  acne: 'spots pimples breakouts',
  insomnia: 'insomnia',
  vivid_dreams: 'nightmares',
  craving_sweet: 'sugar',
  very_hungry: 'hunger appetite',
  dizziness: 'dizzy lightheaded',
  hot_flashes: 'flushes',
  fever: 'temperature',
  swelling: 'swollen',
  frequent_urination: 'peeing',
  high_libido: 'libido',
  low_libido: 'libido',
};

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(Boolean);

/** The symptoms in whose label, category or other names each typed word starts a word. */
export function searchSymptoms(query: string): SymptomId[] {
  const typed = wordsOf(query);
  return SYMPTOMS.filter(({ id, label, category }) => {
    const words = wordsOf(`${label} ${category} ${OTHER_WORDS[id] ?? ''}`);
    return typed.every(start => words.some(word => word.startsWith(start)));
  }).map(symptom => symptom.id);
}
