export const SYMPTOM_CATEGORIES = [
  'mood',
  'pain',
  'digestion',
  'energy',
  'skin',
  'sleep',
  'cravings',
  'discharge',
  'other',
] as const;

export type SymptomCategory = (typeof SYMPTOM_CATEGORIES)[number];

/** Stored logs hold these ids, so an id is never renamed or removed. */
export const SYMPTOMS = [
  { id: 'happy', category: 'mood', label: 'Happy' },
  { id: 'calm', category: 'mood', label: 'Calm' },
  { id: 'confident', category: 'mood', label: 'Confident' },
  { id: 'sensitive', category: 'mood', label: 'Sensitive' },
  { id: 'sad', category: 'mood', label: 'Sad' },
  { id: 'tearful', category: 'mood', label: 'Tearful' },
  { id: 'anxious', category: 'mood', label: 'Anxious' },
  { id: 'irritable', category: 'mood', label: 'Irritable' },
  { id: 'angry', category: 'mood', label: 'Angry' },
  { id: 'mood_swings', category: 'mood', label: 'Mood swings' },
  { id: 'cramps', category: 'pain', label: 'Cramps' },
  { id: 'headache', category: 'pain', label: 'Headache' },
  { id: 'migraine', category: 'pain', label: 'Migraine' },
  { id: 'back_pain', category: 'pain', label: 'Back pain' },
  { id: 'tender_breasts', category: 'pain', label: 'Tender breasts' },
  { id: 'pelvic_pain', category: 'pain', label: 'Pelvic pain' },
  { id: 'ovulation_pain', category: 'pain', label: 'Ovulation pain' },
  { id: 'joint_pain', category: 'pain', label: 'Joint pain' },
  { id: 'muscle_aches', category: 'pain', label: 'Muscle aches' },
  { id: 'severe_pain', category: 'pain', label: 'Severe pain' },
  { id: 'pain_relief', category: 'pain', label: 'Took pain relief' },
  { id: 'bloating', category: 'digestion', label: 'Bloating' },
  { id: 'nausea', category: 'digestion', label: 'Nausea' },
  { id: 'vomiting', category: 'digestion', label: 'Vomiting' },
  { id: 'constipation', category: 'digestion', label: 'Constipation' },
  { id: 'diarrhea', category: 'digestion', label: 'Diarrhea' },
  { id: 'gas', category: 'digestion', label: 'Gas' },
  { id: 'heartburn', category: 'digestion', label: 'Heartburn' },
  { id: 'low_appetite', category: 'digestion', label: 'Low appetite' },
  { id: 'energetic', category: 'energy', label: 'Energetic' },
  { id: 'focused', category: 'energy', label: 'Focused' },
  { id: 'tired', category: 'energy', label: 'Tired' },
  { id: 'brain_fog', category: 'energy', label: 'Brain fog' },
  { id: 'unmotivated', category: 'energy', label: 'Unmotivated' },
  { id: 'clear_skin', category: 'skin', label: 'Clear skin' },
  { id: 'acne', category: 'skin', label: 'Acne' },
  { id: 'oily_skin', category: 'skin', label: 'Oily skin' },
  { id: 'dry_skin', category: 'skin', label: 'Dry skin' },
  { id: 'itchy_skin', category: 'skin', label: 'Itchy skin' },
  { id: 'hair_loss', category: 'skin', label: 'Hair loss' },
  { id: 'slept_well', category: 'sleep', label: 'Slept well' },
  { id: 'insomnia', category: 'sleep', label: 'Trouble falling asleep' },
  { id: 'restless_sleep', category: 'sleep', label: 'Restless sleep' },
  { id: 'overslept', category: 'sleep', label: 'Slept a lot' },
  { id: 'vivid_dreams', category: 'sleep', label: 'Vivid dreams' },
  { id: 'night_sweats', category: 'sleep', label: 'Night sweats' },
  { id: 'craving_sweet', category: 'cravings', label: 'Sweet cravings' },
  { id: 'craving_chocolate', category: 'cravings', label: 'Chocolate cravings' },
  { id: 'craving_salty', category: 'cravings', label: 'Salty cravings' },
  { id: 'craving_carbs', category: 'cravings', label: 'Carb cravings' },
  { id: 'craving_fried', category: 'cravings', label: 'Fried food cravings' },
  { id: 'very_hungry', category: 'cravings', label: 'Very hungry' },
  { id: 'discharge_dry', category: 'discharge', label: 'Dry' },
  { id: 'discharge_sticky', category: 'discharge', label: 'Sticky discharge' },
  { id: 'discharge_creamy', category: 'discharge', label: 'Creamy discharge' },
  { id: 'discharge_watery', category: 'discharge', label: 'Watery discharge' },
  { id: 'discharge_egg_white', category: 'discharge', label: 'Egg-white discharge' },
  { id: 'discharge_unusual', category: 'discharge', label: 'Unusual discharge' },
  { id: 'dizziness', category: 'other', label: 'Dizziness' },
  { id: 'hot_flashes', category: 'other', label: 'Hot flashes' },
  { id: 'chills', category: 'other', label: 'Chills' },
  { id: 'fever', category: 'other', label: 'Fever' },
  { id: 'swelling', category: 'other', label: 'Swelling' },
  { id: 'clots', category: 'other', label: 'Blood clots' },
  { id: 'frequent_urination', category: 'other', label: 'Frequent urination' },
  { id: 'vaginal_itching', category: 'other', label: 'Vaginal itching' },
  { id: 'high_libido', category: 'other', label: 'High sex drive' },
  { id: 'low_libido', category: 'other', label: 'Low sex drive' },
  { id: 'sex_protected', category: 'other', label: 'Protected sex' },
  { id: 'sex_unprotected', category: 'other', label: 'Unprotected sex' },
  { id: 'pregnancy_test_negative', category: 'other', label: 'Negative pregnancy test' },
  { id: 'pregnancy_test_positive', category: 'other', label: 'Positive pregnancy test' },
] as const satisfies readonly { id: string; category: SymptomCategory; label: string }[];

export type Symptom = (typeof SYMPTOMS)[number];
export type SymptomId = Symptom['id'];

export const SYMPTOM_IDS = SYMPTOMS.map(symptom => symptom.id);

export const SYMPTOM_LABELS = Object.fromEntries(
  SYMPTOMS.map(({ id, label }) => [id, label]),
) as Record<SymptomId, string>;

const EVENT_IDS = new Set<SymptomId>([
  'sex_protected',
  'sex_unprotected',
  'pregnancy_test_negative',
  'pregnancy_test_positive',
]);

/** Sex and test results can be logged, but are never suggested or shown as patterns. */
export const isEvent = (id: SymptomId): boolean => EVENT_IDS.has(id);
