import { partition } from 'es-toolkit/array';
import { clamp, round } from 'es-toolkit/math';
import type { Scorer } from '../../core/src/language/scorer';

interface Observation {
  features: ReadonlySet<string>;
  isPositive: boolean;
  /** How many observations it counts as. */
  importance: number;
}

interface Row extends Observation {
  logOdds: number;
}

/** One weight, and the rows that have its feature. */
interface Column {
  rows: Row[];
  penalty: number;
  weight: number;
}

const PASSES = 20;
const PENALTY = 1;
const FEWEST_ROWS = 3;
const SMALLEST_WEIGHT = 0.12;

function rowsByFeature(rows: Row[]): [string, Row[]][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    for (const feature of row.features) {
      const group = groups.get(feature) ?? [];
      group.push(row);
      groups.set(feature, group);
    }
  }
  return [...groups]
    .filter(([, group]) => group.length >= FEWEST_ROWS)
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

function smoothedOdds(rows: Row[]): number {
  const positives = rows.filter(row => row.isPositive).length;
  return (positives + 1) / (rows.length - positives + 1);
}

function shift(column: Column, step: number): void {
  column.weight += step;
  for (const row of column.rows) {
    row.logOdds += step;
  }
}

/** One step of Newton's method for a single weight, with all the others held still. */
function improve(column: Column): void {
  let slope = column.penalty * column.weight;
  let curvature = column.penalty;
  for (const { logOdds, isPositive, importance } of column.rows) {
    const chance = 1 / (1 + Math.exp(-logOdds));
    slope += importance * (chance - Number(isPositive));
    curvature += importance * chance * (1 - chance);
  }
  shift(column, clamp(-slope / curvature, -1, 1));
}

function descend(columns: Column[]): void {
  for (let pass = 0; pass < PASSES; pass++) {
    columns.forEach(improve);
  }
}

/** Logistic regression with an L2 penalty, by coordinate descent. Nothing in it is random. */
export function fitScorer(observations: Observation[]): Scorer {
  const rows = observations.map(({ features, isPositive, importance }) => ({
    features,
    isPositive,
    importance,
    logOdds: 0,
  }));
  const groups = rowsByFeature(rows);
  const usualOdds = smoothedOdds(groups.flatMap(([, group]) => group));

  const bias: Column = { rows, penalty: 0, weight: 0 };
  const columns = groups.map(([feature, group]) => {
    // A feature that tells the classes apart on its own is held back less.
    const telling = Math.abs(Math.log(smoothedOdds(group) / usualOdds));
    return { feature, rows: group, penalty: PENALTY / Math.max(telling, 0.01), weight: 0 };
  });
  descend([bias, ...columns]);

  // Small weights are dropped to keep the file small, and the rest then make up for them.
  const [kept, dropped] = partition(columns, ({ weight }) => Math.abs(weight) >= SMALLEST_WEIGHT);
  dropped.forEach(column => shift(column, -column.weight));
  descend([bias, ...kept]);

  return {
    bias: round(bias.weight, 2),
    weights: Object.fromEntries(kept.map(({ feature, weight }) => [feature, round(weight, 2)])),
  };
}
