const { FONTS, PALETTES } = require('./src/core/theme/tokens.ts');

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
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.strong] },
    extend: { maxWidth: { column: '640px' } },
  },
};
