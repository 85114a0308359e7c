export const CONTRACEPTION_METHODS = [
  'Pill',
  'Missed pill',
  'Condom',
  'Patch',
  'Ring',
  'Injection',
  'IUD',
  'Implant',
  'Emergency pill',
] as const;

export type ContraceptionMethod = (typeof CONTRACEPTION_METHODS)[number];

export const EXERCISE_TYPES = [
  'Walk',
  'Run',
  'Yoga',
  'Strength',
  'Cycling',
  'Swim',
  'Dance',
  'Sport',
  'Workout',
] as const;

export type ExerciseType = (typeof EXERCISE_TYPES)[number];

/** A log holds contraception as one string, which can name several methods: "Pill, Condom". */
export const splitMethods = (contraception: string | null | undefined): string[] =>
  contraception ? contraception.split(', ') : [];

export const joinMethods = (methods: string[]): string | null =>
  [...new Set(methods)].join(', ') || null;
