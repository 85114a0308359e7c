import { stemmer } from 'stemmer';
import { splitWords, STOP } from './words';

/** A logistic regression over features that a message either has or lacks. */
export interface Scorer {
  bias: number;
  weights: Record<string, number>;
}

/** Each stem of a message, and each pair of neighbours. */
export function wordFeatures(message: string): string[] {
  const stems = splitWords(message).map(word => stemmer(word));
  return stems.flatMap((stem, index) => [stem, `${stems[index - 1] ?? STOP} ${stem}`]);
}

/** The log-odds: above 0 is more likely than not. */
export function score({ bias, weights }: Scorer, features: ReadonlySet<string>): number {
  return [...features]
    .filter(feature => Object.hasOwn(weights, feature))
    .reduce((sum, feature) => sum + (weights[feature] ?? 0), bias);
}
