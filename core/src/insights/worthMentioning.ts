import { isBreak } from '../cycle/breaks';
import { findCareSigns, type CareSign } from '../cycle/careSigns';
import type { CycleOverview } from '../overview';

/** The care signs to raise unasked. A pause explains odd timing, but not long bleeding. */
export const worthMentioning = (overview: CycleOverview): CareSign[] =>
  findCareSigns({ ...overview, cycles: overview.cycles.filter(cycle => !isBreak(cycle)) }).filter(
    sign => !overview.pauseReason || sign.kind === 'longPeriod',
  );
