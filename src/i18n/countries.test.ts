import { listCountries, searchCountries } from './countries';

const codesFor = query => searchCountries(listCountries('GB'), query).map(({ code }) => code);

it("lists the phone's own country first", () => {
  expect(listCountries('NZ')[0].name).toBe('New Zealand');
});

it('finds a country by another of its names', () => {
  expect(codesFor('usa')).toEqual(['US']);
});

it('finds a country without its accents', () => {
  expect(codesFor('turkiye')).toEqual(['TR']);
});
