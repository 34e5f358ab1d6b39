const light = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  ink: '#212121',
  secondary: '#666666',
  border: '#E0E0E0',
  /** Strips and bars only: it is too light for text, or to sit behind text. */
  brand: '#4CAF50',
  primary: '#2E7D32',
  'on-primary': '#FFFFFF',
  tint: '#EDF7EE',
  mark: '#9A5B00',
  'mark-tint': '#FFF4DC',
  error: '#C62828',
  'error-tint': '#FDECEA',
  /** Behind segmented tabs and book pages. */
  well: '#ECEEEC',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  background: '#121212',
  card: '#1E1E1E',
  ink: '#FFFFFF',
  secondary: '#B0B0B0',
  border: '#333333',
  brand: '#4CAF50',
  primary: '#66BB6A',
  'on-primary': '#121212',
  tint: '#1F2F21',
  mark: '#FFCA28',
  'mark-tint': '#362E14',
  error: '#EF5350',
  'error-tint': '#2A1515',
  well: '#2A2A2A',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const FONTS = { regular: 'PlexArabic', strong: 'PlexArabicSemiBold' };

/** Bookbinders' colours, for a series that has no cover of its own. The same in both themes. */
export const COVER_COLORS = {
  grounds: ['#1F4A36', '#1D3F52', '#4E2A2A', '#3D3324', '#2F3152', '#17494A'],
  lettering: '#E9D29A',
};
