import { memoize } from 'es-toolkit';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const LIGHT_BACKGROUND = '#F6F7F8';
const DARK_SURFACE = '#17191C';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_SHAPE_CONTRAST_RATIO = 1.2;
const MIX_STEP = 0.05;
const TINT_RATIO = 0.08;
const DARK_MODE_TINT_RATIO = 0.16;

function parseChannels(color) {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** The relative luminance that WCAG 2 defines. */
function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function mixColors(color, otherColor, ratio) {
  const otherChannels = parseChannels(otherColor);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel + (otherChannels[index] - channel) * ratio),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Moves `color` towards `limitColor` until it is readable on `background`. */
function adjustForContrast(color, background, limitColor) {
  let adjustedColor = color;
  for (
    let ratio = MIX_STEP;
    calculateContrastRatio(adjustedColor, background) < MIN_CONTRAST_RATIO;
    ratio += MIX_STEP
  ) {
    adjustedColor = mixColors(color, limitColor, ratio);
  }
  return adjustedColor;
}

/**
 * `color` fills shapes, with `onColor` on top and `borderColor` around. The text colors are its
 * shades that are readable on the page and on the tints. A campaign asks once for each message.
 */
export const deriveBrandColors = memoize((color) => {
  const isVisibleOnWhite = calculateContrastRatio(color, WHITE) >= MIN_SHAPE_CONTRAST_RATIO;
  const borderColor = isVisibleOnWhite ? color : adjustForContrast(color, WHITE, BLACK);
  const tintColor = mixColors(LIGHT_BACKGROUND, borderColor, TINT_RATIO);
  const lightColor = adjustForContrast(color, DARK_SURFACE, WHITE);
  const darkModeTintColor = mixColors(DARK_SURFACE, lightColor, DARK_MODE_TINT_RATIO);

  return {
    color,
    onColor: calculateContrastRatio(color, WHITE) >= MIN_CONTRAST_RATIO ? WHITE : BLACK,
    borderColor,
    tintColor,
    textColor: adjustForContrast(color, tintColor, BLACK),
    darkModeTintColor,
    darkModeTextColor: adjustForContrast(color, darkModeTintColor, WHITE),
  };
});
