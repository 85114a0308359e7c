import { anOverview, aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { TODAY } from '../../../dev/testing/today';
import { cycleFigures } from './cycleFigures';

const overviewOf = lengths => anOverview(TODAY, { periods: periodsUpTo('2027-03-01', lengths) });

it('needs two cycles', () => {
  expect(cycleFigures(overviewOf([28]).cycles)).toBeNull();
});

it('measures the spread from the shortest cycle to the longest', () => {
  expect(cycleFigures(overviewOf([31, 25, 28]).cycles)).toMatchObject({
    shortest: 25,
    longest: 31,
    spread: 6,
  });
});

it.each([[[28, 29]], [[28, 200, 31]], [[40, 40, 25, 35, 28, 40, 26, 31]]])(
  "gives the estimate's own averages for cycles of %j",
  lengths => {
    const { cyclesInUse, estimate } = overviewOf(lengths);
    expect(cycleFigures(cyclesInUse)).toMatchObject({
      average: estimate.cycleLength,
      averagePeriod: estimate.typicalPeriodLength,
    });
  },
);

it('gives no average period when every end is a guess', () => {
  const periods = ['2027-01-04', '2027-02-01', '2027-03-01'].map(day =>
    aPeriod(day, { endDate: null }),
  );
  expect(cycleFigures(anOverview(TODAY, { periods }).cycles).averagePeriod).toBeNull();
});
