/** The app's colours, for the sign-in mail and page. */
export const LIGHT = {
  page: '#FAF7F3',
  card: '#FFFFFF',
  border: '#EAE5E0',
  text: '#241F2B',
  quiet: '#5C5661',
  brand: '#0E5F72',
  tint: '#D4EBEE',
  onBrand: '#FFFFFF',
};

export const DARK: typeof LIGHT = {
  page: '#0F1113',
  card: '#181A1D',
  border: '#343940',
  text: '#E6E8EA',
  quiet: '#A8ADB3',
  brand: '#89C6CD',
  tint: '#07303A',
  onBrand: '#07303A',
};

export const TEXT_FONT = "Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
export const CODE_FONT = "ui-monospace, Menlo, Consolas, 'Roboto Mono', monospace";
