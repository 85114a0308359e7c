/** One file per weight, by PostScript name, which both platforms resolve alike. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
} as const;

export type Weight = keyof typeof FONTS;

/** `maxScale` caps the system's text size where text is already large, or sits in a grid. */
const variant = (weight: Weight, fontSize: number, lineHeight: number, maxScale = 2) => ({
  style: { fontFamily: FONTS[weight], fontSize, lineHeight },
  maxScale,
});

export const TYPOGRAPHY = {
  hero: variant('extrabold', 48, 54, 1.2),
  display: variant('extrabold', 32, 39, 1.3),
  title: variant('bold', 26, 34, 1.5),
  heading: variant('bold', 20, 27, 1.7),
  subheading: variant('bold', 17, 24),
  body: variant('regular', 16, 23),
  label: variant('regular', 14, 20),
  caption: variant('regular', 13, 18),
  small: variant('regular', 12, 16),
  gridCell: variant('regular', 15, 20, 1.35),
  gridLabel: variant('regular', 11, 15, 1.35),
  tab: variant('regular', 11, 15, 1.6),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
