import type { Phase } from '@tidewren/core';

/** `shape` is for rings, bars and dots; words take `text`, which stays readable on `tint`. */
export interface Tone {
  shape: string;
  tint: string;
  text: string;
}

export type ToneName = Phase | 'brand' | 'warning' | 'danger';

const light = {
  page: '#FAF7F3',
  card: '#FFFFFF',
  inset: '#F1EDE7',
  border: '#EAE5E0',
  outline: '#8E8792',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(92, 85, 74, 0.18)',
  text: '#241F2B',
  muted: '#5C5661',
  faint: '#6C6671',
  brand: '#0E5F72',
  onBrand: '#FFFFFF',
  period: '#D01843',
  onPeriod: '#FFFFFF',
  danger: '#BE2323',
  onDanger: '#FFFFFF',
  heroTop: '#ABD8DE',
  heroBottom: '#D4EBEE',
  tones: {
    brand: { shape: '#0E5F72', tint: '#D4EBEE', text: '#0E5F72' },
    warning: { shape: '#B05426', tint: '#FBF3E2', text: '#80520A' },
    danger: { shape: '#BE2323', tint: '#FDECEC', text: '#BE2323' },
    menstrual: { shape: '#E11D48', tint: '#FDECEF', text: '#B3123A' },
    follicular: { shape: '#2E9BB5', tint: '#E6F5F8', text: '#14657A' },
    ovulatory: { shape: '#9A6BD0', tint: '#F3ECFA', text: '#6B3FA3' },
    luteal: { shape: '#E8A23D', tint: '#FBF3E2', text: '#80520A' },
    unknown: { shape: '#8E8792', tint: '#F1EDE7', text: '#5C5661' },
  } satisfies Record<ToneName, Tone>,
};

export type Colors = typeof light;

export type ColorName = Exclude<keyof Colors, 'tones'>;

const dark: Colors = {
  page: '#0F1113',
  card: '#181A1D',
  inset: '#212428',
  border: '#343940',
  outline: '#767C84',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  text: '#E6E8EA',
  muted: '#A8ADB3',
  faint: '#8D9299',
  brand: '#89C6CD',
  onBrand: '#07303A',
  period: '#F06284',
  onPeriod: '#2B0711',
  danger: '#EB8585',
  onDanger: '#2B0707',
  heroTop: '#0B4452',
  heroBottom: '#07303A',
  tones: {
    brand: { shape: '#89C6CD', tint: '#07303A', text: '#89C6CD' },
    warning: { shape: '#E8A23D', tint: '#3A3020', text: '#EDB563' },
    danger: { shape: '#EB8585', tint: '#3A2222', text: '#EB8585' },
    menstrual: { shape: '#F06284', tint: '#3A2228', text: '#F47F9B' },
    follicular: { shape: '#5BC4DB', tint: '#1C3238', text: '#5BC4DB' },
    ovulatory: { shape: '#B893E3', tint: '#2D2440', text: '#C3A3E8' },
    luteal: { shape: '#EDB563', tint: '#3A3020', text: '#EDB563' },
    unknown: { shape: '#767C84', tint: '#212428', text: '#A8ADB3' },
  },
};

export const PALETTES = { light, dark };

export type Scheme = keyof typeof PALETTES;
