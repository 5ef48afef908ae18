import { darkColors, lightColors } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'info', 'muted'];

const COLOR_PAIRS = [
  ...TONES.flatMap((tone) => [
    [tone, 'surface'],
    [tone, 'background'],
    [tone, `${tone}Soft`],
    ['onFill', tone],
  ]),
  ['text', 'surface'],
  ['text', 'surfaceRaised'],
  ['text', 'background'],
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
  ['onHeader', 'alertFill'],
];

// The relative luminance formula of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  test.each(COLOR_PAIRS)(
    '%s text on %s has a contrast of 4.5 or more',
    (foreground, background) => {
      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
