import { is, isName, type Term } from './terms';

/** How many terms before "no wait" the slip may be. */
const SLIP_REACH = 5;

function kindOf(term: Term): string | undefined {
  const time = (['day', 'duration'] as const).find(role => is(term, role));
  return time ?? (isName(term) ? 'name' : term.senses[0]?.part);
}

/** "sorry, also a headache" adds to what was said. */
const isSmall = (term: Term) =>
  term.text !== 'also' &&
  is(term, 'comma', 'stop', 'filler', 'correction', 'negation', 'preposition', 'pronoun', 'verb');

/** Turns "on Monday, no wait, Sunday" into "on Sunday". */
export function applyCorrections(terms: Term[]): Term[] {
  const kept: Term[] = [];
  let cueAt: number | undefined;
  for (const term of terms) {
    if (cueAt === undefined || isSmall(term)) {
      cueAt ??= is(term, 'correction') ? kept.length : undefined;
      kept.push(term);
      continue;
    }
    const kind = kindOf(term);
    const slipAt = kept.findLastIndex(other => !isSmall(other) && kindOf(other) === kind);
    if (kind && slipAt >= 0 && slipAt >= cueAt - SLIP_REACH) {
      kept.splice(kept.findLastIndex(other => !isSmall(other)) + 1);
      kept[slipAt] = term;
    } else {
      kept.push(term);
    }
    cueAt = undefined;
  }
  return kept.map((term, index) => ({ ...term, index }));
}
