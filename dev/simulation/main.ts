import { countBy } from 'es-toolkit/array';
import { z } from 'zod';
import { startTestServer } from '../testing/testServer';
import { simulate } from './simulate';

const SEEDS_AT_ONCE = 4;

const wholeNumber = z.coerce.number().int().positive();
const argumentsSchema = z.tuple([wholeNumber, wholeNumber.optional()]);

async function main(seedCount: number, firstSeed = 1) {
  const server = await startTestServer();
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index).values();
  const events: string[] = [];
  let failed = 0;

  // The workers share one iterator, so each seed goes to one of them.
  async function work() {
    for (const seed of seeds) {
      const outcome = await simulate(server, seed);
      events.push(...outcome.events);
      failed += outcome.problems.length > 0 ? 1 : 0;
      outcome.problems.forEach(problem => console.log(`Seed ${seed}: ${problem}`));
    }
  }

  try {
    await Promise.all(Array.from({ length: SEEDS_AT_ONCE }, work));
  } finally {
    await server.close();
  }
  console.table(countBy(events.sort(), event => event));
  console.log(`${seedCount - failed} of ${seedCount} seeds passed.`);
  process.exitCode = failed > 0 ? 1 : 0;
}

const parsed = argumentsSchema.safeParse(process.argv.slice(2));
if (parsed.success) {
  void main(...parsed.data);
} else {
  console.error('Usage: npm run simulate -- SEEDS [FIRST_SEED]');
  process.exitCode = 2;
}
