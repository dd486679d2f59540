export const COLORS = {
  background: '#F6F7F8',
  border: '#E3E5E8',
  textPrimary: '#15171A',
  textSecondary: '#474C54',
  textTertiary: '#656A73',
  onPrimary: '#FFFFFF',
  success: '#15703A',
  danger: '#E5776D',
  neutral: '#BABEC6',
  neutralMedium: '#858A93',
  neutralDark: '#474C54',
};

export const TEXT_STYLES = {
  title: { weight: 'semiBold', size: 26, color: COLORS.onPrimary },
  subtitle: { weight: 'regular', size: 11, color: COLORS.onPrimary },
  metricValue: { weight: 'semiBold', size: 18, color: COLORS.textPrimary },
  heading: { weight: 'semiBold', size: 13, color: COLORS.textPrimary },
  body: { weight: 'regular', size: 9.5, color: COLORS.textPrimary },
  bodyStrong: { weight: 'semiBold', size: 9.5, color: COLORS.textPrimary },
  label: { weight: 'semiBold', size: 8.5, color: COLORS.textSecondary },
  caption: { weight: 'regular', size: 8.5, color: COLORS.textTertiary },
};

// Lengths are in points, on an A4 page.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 56;
