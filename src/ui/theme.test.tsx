import { CAMERA_COLORS, DARK_COLORS, LIGHT_COLORS } from './theme';

const TEXT_COLOR_NAMES = ['text', 'secondary', 'primary', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['background', 'surface', 'pressed'].flatMap((background) =>
    TEXT_COLOR_NAMES.map((foreground) => [foreground, background]),
  ),
  ...['primary', 'warning', 'danger'].map((background) => ['onPrimary', background]),
  ['onHeader', 'header'],
  ['outline', 'surface'],
];

/** WCAG 2 relative luminance. A translucent color lies over white, the brightest camera image. */
function computeLuminance(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255);
  const [r, g, b] = [red, green, blue]
    .map((value) => value * alpha + 1 - alpha)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function computeContrast(firstColor, secondColor) {
  const terms = [firstColor, secondColor].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...terms) / Math.min(...terms);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
  ['camera', CAMERA_COLORS],
])('text in the %s colors has a contrast of at least 4.5', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) => computeContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
