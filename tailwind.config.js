const { borderRadius, spacing } = require('tailwindcss/defaultTheme');

const { FONTS, PALETTES } = require('./src/core/theme/tokens.ts');

/** A browser's large text should enlarge the text alone, as a phone's does. */
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([step, size]) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
  );

module.exports = {
  content: ['./App.tsx', './src/{navigation,presentation}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    spacing: inPixels(spacing),
    borderRadius: inPixels(borderRadius),
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.strong] },
    extend: { maxWidth: { column: '640px' } },
  },
};
