import { darkColors, lightColors } from '../tokens/colors';

const TONES = ['primary', 'success', 'warning', 'danger', 'info', 'neutral'];
const SURFACES = ['background', 'surface'];
const CONTAINERS = TONES.map((tone) => `${tone}Container`);

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(['textPrimary', 'textSecondary', 'textTertiary'], [...SURFACES, ...CONTAINERS]),
  ...listPairs(TONES, [...SURFACES, 'neutralContainer']),
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ...listPairs(['onPrimary'], TONES),
  ...listPairs(['onGradient', 'onGradientSecondary'], ['gradientStart', 'gradientEnd']),
];

/** The relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('an input border on %s has a contrast of 3', (background) => {
    expect(getContrastRatio(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
