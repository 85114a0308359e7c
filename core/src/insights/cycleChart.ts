import { recentCycles, type Cycle } from '../cycle/cycles';
import { sortPeriods, type CycleHistory } from '../cycle/periods';

const CYCLES_PER_PAGE = 6;
const DAYS_NEVER_CUT = 45;
const TALLEST_TO_SHORTEST = 1.6;

export interface CycleChartPage {
  /** 0 is the newest. */
  page: number;
  pageCount: number;
  /** At their real lengths, oldest first. */
  cycles: Cycle[];
  /** The length that fills the chart. A longer cycle is cut off, so it cannot flatten the rest. */
  tallest: number;
}

/** Six cycles of the history. Past the oldest page, as after deleting periods, gives the oldest. */
export function cycleChartPage(history: CycleHistory, wantedPage: number): CycleChartPage {
  const periods = sortPeriods(history.periods).filter(period => period.startDate <= history.today);
  const pageCount = Math.ceil((periods.length - 1) / CYCLES_PER_PAGE);
  const page = Math.min(wantedPage, pageCount - 1);
  const periodsUpToPage = periods.slice(0, periods.length - page * CYCLES_PER_PAGE);
  const cycles = recentCycles({ ...history, periods: periodsUpToPage }, CYCLES_PER_PAGE);

  const lengths = cycles.map(cycle => cycle.length);
  const cutOff = Math.max(DAYS_NEVER_CUT, Math.round(Math.min(...lengths) * TALLEST_TO_SHORTEST));
  return { page, pageCount, cycles, tallest: Math.min(Math.max(...lengths), cutOff) };
}
