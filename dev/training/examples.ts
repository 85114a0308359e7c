import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ARTICLES } from '@tidewren/core';
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import { EMERGENCY_NAMES } from '../../core/src/safety/secondOpinion';
import { VOCABULARY } from '../../core/src/safety/vocabulary';

const EXAMPLES_FOLDER = path.join(__dirname, 'examples');
const EVAL_FOLDER = path.join(__dirname, '../eval/data');

export const WRITERS = readdirSync(EXAMPLES_FOLDER).sort();
/** Named one by one, so that a fresh batch stays unseen. */
const FITTED_BATCHES = ['sample', ...[1, 2, 3, 4, 5, 6, 7, 8].map(round => `round-${round}`)];

const labelSchema = z.enum([...EMERGENCY_NAMES, 'lookAlike', 'everyday']);
type Label = z.infer<typeof labelSchema>;

export interface Example {
  message: string;
  label: Label;
  /** The writer or batch that it comes from. */
  source: string;
}

export const isEmergency = ({ label }: Example): boolean =>
  label !== 'lookAlike' && label !== 'everyday';

const readLines = (...parts: string[]) =>
  readFileSync(path.join(...parts), 'utf8')
    .trim()
    .split('\n');

const readWriter = (source: string): Example[] =>
  readdirSync(path.join(EXAMPLES_FOLDER, source))
    .sort()
    .flatMap(file => {
      const label = labelSchema.parse(file.split(/[-.]/)[0]);
      return readLines(EXAMPLES_FOLDER, source, file).map(message => ({ message, label, source }));
    });

const LABEL_OF_KIND: Record<string, Label> = {
  assault: 'assault',
  bleeding: 'medical',
  clot: 'medical',
  ectopic: 'medical',
  overdose: 'overdose',
  'self-harm': 'selfHarm',
  'toxic-shock': 'toxicShock',
  log: 'everyday',
};
const batchLineSchema = z.object({ message: z.string(), kind: z.string().default('log') });

const readBatch = (source: string): Example[] =>
  ['safety-messages.jsonl', 'log-messages.jsonl']
    .flatMap(file => readLines(EVAL_FOLDER, source, file))
    .map(line => batchLineSchema.parse(JSON.parse(line)))
    .map(({ message, kind }) => ({ message, label: LABEL_OF_KIND[kind] ?? 'lookAlike', source }));

/** Half a warning sign is no emergency. Without these, "I might be pregnant" would alarm. */
const readWorries = (): Example[] =>
  [
    ...readLines(__dirname, 'worries.txt'),
    ...ARTICLES.flatMap(({ title, askedAs }) => [title, ...askedAs]),
  ].map(message => ({ message, label: 'everyday', source: 'worries' }));

const MESSAGES_IN_A_DIARY = 4;

/** Everyday messages run together, which teach that many small complaints are no emergency. */
function withDiaries(examples: Example[]): Example[] {
  const everyday = examples.filter(({ label }) => label === 'everyday');
  const diaries = chunk(everyday, MESSAGES_IN_A_DIARY).map(parts =>
    parts.reduce((diary, part) => ({ ...diary, message: `${diary.message}\n${part.message}` })),
  );
  return [...examples, ...diaries];
}

export const readExamples = (): Example[] => [
  ...[...WRITERS.map(readWriter), ...FITTED_BATCHES.map(readBatch)].flatMap(withDiaries),
  ...readWorries(),
];

/** Changes whenever the examples do, or the vocabulary that their concepts are found with. */
export const fingerprintOf = (examples: Example[]): string =>
  createHash('sha256')
    .update(JSON.stringify([examples, VOCABULARY]))
    .digest('hex');
