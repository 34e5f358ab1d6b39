import { PALETTES } from '../theme/tokens';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.03928 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const TEXT_ON = {
  background: ['ink', 'secondary', 'primary', 'mark', 'error'],
  card: ['ink', 'secondary', 'primary', 'mark', 'error'],
  primary: ['on-primary'],
  tint: ['primary'],
  'mark-tint': ['mark'],
  'error-tint': ['error'],
  well: ['secondary'],
  ink: ['background', 'tint'],
};

test.each(Object.entries(PALETTES))('%s text has a contrast of 4.5 or more', (_, palette) => {
  const weak = Object.entries(TEXT_ON).flatMap(([ground, tones]) =>
    tones
      .filter((tone) => {
        const pair = [palette[ground], palette[tone]].map((hex) => luminance(hex) + 0.05);
        return Math.max(...pair) / Math.min(...pair) < 4.5;
      })
      .map((tone) => `${tone} on ${ground}`),
  );
  expect(weak).toEqual([]);
});
