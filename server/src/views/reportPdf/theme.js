import { fileURLToPath } from 'node:url';

function getFontPath(fileName) {
  return fileURLToPath(new URL(`../../../assets/fonts/${fileName}`, import.meta.url));
}

// Inter covers Greek and Cyrillic, which the app's own fonts do not.
export const FONT_PATHS = {
  regular: getFontPath('Inter-Regular.ttf'),
  semiBold: getFontPath('Inter-SemiBold.ttf'),
};

export const COLORS = {
  background: '#F8F7FC',
  border: '#E6E2F2',
  textPrimary: '#14111F',
  textSecondary: '#4A475C',
  textTertiary: '#6B6880',
  onPrimary: '#FFFFFF',
  primary: '#5B2FD6',
  primaryLight: '#B39DFF',
  gradientStart: '#6B3DEB',
  gradientEnd: '#3F1CA8',
  success: '#15703A',
  danger: '#E5776D',
  neutral: '#BDB8CF',
};

export const TEXT_STYLES = {
  title: { font: FONT_PATHS.semiBold, size: 26, color: COLORS.onPrimary },
  subtitle: { font: FONT_PATHS.regular, size: 11, color: COLORS.onPrimary },
  metricValue: { font: FONT_PATHS.semiBold, size: 18, color: COLORS.textPrimary },
  heading: { font: FONT_PATHS.semiBold, size: 13, color: COLORS.textPrimary },
  body: { font: FONT_PATHS.regular, size: 9.5, color: COLORS.textPrimary },
  bodyStrong: { font: FONT_PATHS.semiBold, size: 9.5, color: COLORS.textPrimary },
  label: { font: FONT_PATHS.semiBold, size: 8.5, color: COLORS.textSecondary },
  caption: { font: FONT_PATHS.regular, size: 8.5, color: COLORS.textTertiary },
};

// Lengths are in points, on an A4 page.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 56;
