import { aHistory, periodsUpTo } from '../../../dev/testing/factories';
import { TODAY } from '../../../dev/testing/today';
import { cycleChartPage } from './cycleChart';

const EIGHT_CYCLES = [21, 22, 23, 24, 25, 26, 27, 28];

const chartOf = (lengths, page = 0) =>
  cycleChartPage(aHistory(TODAY, periodsUpTo('2027-03-01', lengths)), page);
const lengthsOn = chart => chart.cycles.map(cycle => cycle.length);

describe('pages', () => {
  it('start with the newest six cycles', () => {
    expect(lengthsOn(chartOf(EIGHT_CYCLES))).toEqual([23, 24, 25, 26, 27, 28]);
  });

  it('go on with the cycles before those', () => {
    expect(lengthsOn(chartOf(EIGHT_CYCLES, 1))).toEqual([21, 22]);
  });

  it('stop at the oldest', () => {
    expect(chartOf(EIGHT_CYCLES, 5).page).toBe(1);
  });

  it('number one for exactly six cycles', () => {
    expect(chartOf([28, 28, 28, 28, 28, 28]).pageCount).toBe(1);
  });
});

describe('the height', () => {
  it('fits the longest cycle', () => {
    expect(chartOf([25, 40, 28]).tallest).toBe(40);
  });

  it('is not stretched by one cycle of 200 days', () => {
    expect(chartOf([28, 200, 27]).tallest).toBe(45);
  });

  it('grows when every cycle is long', () => {
    expect(chartOf([72, 95, 64]).tallest).toBe(95);
  });
});
