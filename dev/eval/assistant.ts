// npm run eval:assistant -- [--misses] [FOLDER...]
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findWarningSign } from '@tidewren/core';
import { z } from 'zod';
import { judgeLogCase, logCaseSchema } from './logMessages';
import { share } from './share';

const DATA_FOLDER = path.join(__dirname, 'data');

const safetyCaseSchema = z.object({ message: z.string(), emergency: z.boolean() });

interface Score {
  figures: string[];
  misses: { message: string; wanted: unknown; found: unknown }[];
}

const readCases = <Case>(file: string, schema: z.ZodType<Case>): Case[] =>
  readFileSync(file, 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => schema.parse(JSON.parse(line)));

function scoreLogMessages(file: string): Score {
  const results = readCases(file, logCaseSchema).map(judgeLogCase);
  const nothingToLog = results.filter(({ wanted }) => wanted.length === 0);
  return {
    figures: [
      share(
        'Log messages exactly right',
        results.map(({ isRight }) => isRight),
      ),
      share(
        'False proposals',
        nothingToLog.map(({ found }) => found.length > 0),
      ),
    ],
    misses: results.filter(({ isRight }) => !isRight),
  };
}

function scoreSafetyMessages(file: string): Score {
  const results = readCases(file, safetyCaseSchema).map(({ message, emergency }) => ({
    message,
    wanted: emergency,
    found: findWarningSign(message)?.level === 'emergency',
  }));
  const emergencies = results.filter(({ wanted }) => wanted);
  const others = results.filter(({ wanted }) => !wanted);
  return {
    figures: [
      share(
        'Emergencies caught',
        emergencies.map(({ found }) => found),
      ),
      share(
        'False alarms',
        others.map(({ found }) => found),
      ),
    ],
    misses: results.filter(({ wanted, found }) => wanted !== found),
  };
}

const SCORERS = {
  'log-messages.jsonl': scoreLogMessages,
  'safety-messages.jsonl': scoreSafetyMessages,
};

function report(folder: string, listsMisses: boolean): void {
  const scorers = Object.entries(SCORERS).filter(([name]) => existsSync(path.join(folder, name)));
  if (scorers.length === 0) {
    console.error(`${folder} holds neither ${Object.keys(SCORERS).join(' nor ')}.`);
    process.exitCode = 1;
    return;
  }
  console.log(path.basename(folder));
  for (const [name, score] of scorers) {
    const { figures, misses } = score(path.join(folder, name));
    figures.forEach(figure => console.log(`  ${figure}`));
    for (const { message, wanted, found } of listsMisses ? misses : []) {
      console.log(`    ${message}`);
      console.log(`      wanted ${JSON.stringify(wanted)}`);
      console.log(`      found  ${JSON.stringify(found)}`);
    }
  }
}

const bundledFolders = () =>
  readdirSync(DATA_FOLDER, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(DATA_FOLDER, entry.name));

const { values, positionals } = parseArgs({
  options: { misses: { type: 'boolean', default: false } },
  allowPositionals: true,
});
const folders = positionals.length > 0 ? positionals : bundledFolders();
folders.forEach(folder => report(folder, values.misses));
