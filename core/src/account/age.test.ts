import { ageBandOf, isOldEnough, minimumAge } from './age';

const YEAR = 2027;

it.each([
  [12, 'US', false],
  [13, 'US', true],
  [14, 'US', true],
  [14, 'DE', false],
  [15, 'DE', false],
  [16, 'DE', true],
  [-1, 'US', false],
])('someone who turns %i this year in %s is old enough: %p', (age, region, isAllowed) => {
  expect(isOldEnough({ birthYear: YEAR - age, region }, YEAR)).toBe(isAllowed);
});

it.each([
  ['the EU', ['FR', 'IE', 'HR']],
  ['the rest of the EEA', ['IS', 'LI', 'NO']],
  ['parts of the EU with their own code', ['AX', 'RE']],
  ['the UK and Switzerland', ['GB', 'CH']],
])('asks for 16 in %s', (_name, regions) => {
  expect(regions.map(minimumAge)).toEqual(regions.map(() => 16));
});

it('asks for 13 elsewhere in Europe', () => {
  expect(['RS', 'UA'].map(minimumAge)).toEqual([13, 13]);
});

it.each([
  [19, '13-19'],
  [20, '20-39'],
  [39, '20-39'],
  [40, '40+'],
])('puts age %i in the band %s', (age, band) => {
  expect(ageBandOf(YEAR - age, YEAR)).toBe(band);
});
