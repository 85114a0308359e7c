import { EEA_REGIONS } from '../account/age';

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export interface HelpLines {
  emergency: string[];
  crisis: string | null;
}

const HELP_LINES = new Map<string, HelpLines>([
  ['US', { emergency: ['911'], crisis: '988' }],
  ['CA', { emergency: ['911'], crisis: '988' }],
  ['GB', { emergency: ['999', '112'], crisis: '116 123' }],
  ['IE', { emergency: ['999', '112'], crisis: '116 123' }],
  ['AU', { emergency: ['000'], crisis: '13 11 14' }],
  ['NZ', { emergency: ['111'], crisis: '1737' }],
  ['DE', { emergency: ['112'], crisis: '0800 1110111' }],
  ['FR', { emergency: ['112'], crisis: '3114' }],
  ['ES', { emergency: ['112'], crisis: '024' }],
  ['NL', { emergency: ['112'], crisis: '113' }],
  ['CH', { emergency: ['144', '112'], crisis: '143' }],
  ['BR', { emergency: ['192'], crisis: '188' }],
  ['ZA', { emergency: ['112'], crisis: '0800 567 567' }],
  ['IN', { emergency: ['112'], crisis: '14416' }],
]);

/** The numbers of a region, given as a two-letter country code. None are guessed. */
export const helpLinesFor = (region: string): HelpLines =>
  HELP_LINES.get(region) ?? {
    emergency: EEA_REGIONS.includes(region) ? ['112'] : [],
    crisis: null,
  };
