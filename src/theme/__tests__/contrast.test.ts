import { colors, hues, tones } from '@/theme';

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColorNames = ['text', 'textSecondary', 'primary', 'primaryDark', 'error'];
const backgroundNames = ['page', 'surface', 'surfaceMuted', 'primaryTint'];

test('black on white has the maximum ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ...textColorNames.flatMap((text) => backgroundNames.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onInverse', 'inverseSurface'],
  ['primaryOnInverse', 'inverseSurface'],
])('%s on %s reaches 4.5:1', (text, background) => {
  expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries({ ...tones, ...hues }))('%s text reaches 4.5:1', (_name, palette) => {
  expect(getContrastRatio(palette.text, palette.fill)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['borderStrong', colors.borderStrong],
  ['star', colors.star],
  ...Object.entries(hues).map(([name, hue]) => [name, hue.dot]),
])('the %s graphic color reaches 3:1 on a card', (_name, color) => {
  expect(getContrastRatio(color, colors.surface)).toBeGreaterThanOrEqual(3);
});
