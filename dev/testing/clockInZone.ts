import { execFileSync } from 'node:child_process';
import path from 'node:path';

const CLOCK_MODULE = path.join(__dirname, '../../src/services/clock.ts');

/**
 * Evaluates `expression` on a phone in `zone`, with `clock` stopped at `instant`. It takes a new
 * process, because setting TZ inside Jest has no effect.
 */
export function askClock(zone: string, instant: string, expression: string): unknown {
  const script = `
    const { createClock } = require(${JSON.stringify(CLOCK_MODULE)});
    const clock = createClock(() => new Date(${JSON.stringify(instant)}));
    JSON.stringify(${expression});`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
