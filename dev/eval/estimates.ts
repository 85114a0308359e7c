// npm run eval:estimates -- FILE
import { readFileSync } from 'node:fs';
import { mean } from '@tidewren/core';
import { judgeEstimates, readStudyCycles } from './studyCycles';
import { share } from './share';

function report(file: string | undefined): string[] {
  if (!file) {
    throw new Error('Name a CSV file of cycles: npm run eval:estimates -- FILE');
  }
  const people = readStudyCycles(readFileSync(file, 'utf8'));
  const results = people.flatMap(judgeEstimates);
  if (results.length === 0) {
    throw new Error('Nobody in the file has two cycles, so there is nothing to estimate.');
  }
  const meanError = (errors: number[]) => `${mean(errors.map(Math.abs)).toFixed(2)} days`;
  return [
    `${people.flat().length} cycles of ${people.length} people give ${results.length} estimates`,
    `Mean error: ${meanError(results.map(result => result.daysOff))}`,
    `Mean error of always saying 28 days: ${meanError(results.map(result => result.daysOffDefault))}`,
    share(
      'Periods in the likely range',
      results.map(result => result.inLikelyRange),
    ),
    share(
      'Ovulations in the fertile window',
      results.flatMap(result => result.ovulationInWindow ?? []),
    ),
  ];
}

try {
  console.log(report(process.argv[2]).join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
