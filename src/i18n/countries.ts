import { sortBy } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import english from 'i18n-iso-countries/langs/en.json';

export interface Country {
  code: string;
  name: string;
  /** Every name it goes by, as `searchKey` writes them. */
  searchKeys: string[];
}

/** Where the list leads with a formal name, and its second is the everyday one. */
const EVERYDAY_NAME_IS_SECOND = ['CN', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US'];

const searchKey = (text: string) => deburr(text).trim().toLowerCase();

const NAMES: Record<string, string | string[]> = english.countries;

export function countryName(code: string): string {
  const names = [NAMES[code] ?? code].flat();
  return names[EVERYDAY_NAME_IS_SECOND.includes(code) ? 1 : 0] ?? code;
}

/** By name, after the one that the user most likely wants. */
export function listCountries(likelyCode: string): Country[] {
  const countries = Object.entries(NAMES).map(([code, names]) => ({
    code,
    name: countryName(code),
    searchKeys: [names].flat().map(searchKey),
  }));
  return sortBy(countries, [({ code }) => code !== likelyCode, ({ name }) => deburr(name)]);
}

export function searchCountries(countries: Country[], query: string): Country[] {
  const wanted = searchKey(query);
  return countries.filter(({ searchKeys }) =>
    searchKeys.some(key => ` ${key}`.includes(` ${wanted}`)),
  );
}
