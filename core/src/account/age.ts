// prettier-ignore
export const EEA_REGIONS = [
  'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU', 'IE',
  'IS', 'IT', 'LI', 'LT', 'LU', 'LV', 'MT', 'NL', 'NO', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
  // Parts of Finland and France that are in the EU and have country codes of their own.
  'AX', 'GF', 'GP', 'MF', 'MQ', 'RE', 'YT',
];

const SIXTEEN_AND_OVER = new Set([...EEA_REGIONS, 'GB', 'CH']);

export const minimumAge = (region: string): number => (SIXTEEN_AND_OVER.has(region) ? 16 : 13);

/** Only the year is known, so the year in which the user reaches the age counts as allowed. */
export const isOldEnough = (
  { birthYear, region }: { birthYear: number; region: string },
  currentYear: number,
): boolean => currentYear - birthYear >= minimumAge(region);

export const AGE_BANDS = ['13-19', '20-39', '40+'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export function ageBandOf(birthYear: number, currentYear: number): AgeBand {
  const age = currentYear - birthYear;
  if (age < 20) {
    return '13-19';
  }
  return age < 40 ? '20-39' : '40+';
}
