export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 10, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { control: 48, touchTarget: 44, maxContentWidth: 680 };

export const shadows = {
  card: '0 1px 3px rgba(20, 17, 31, 0.05)',
};

export const MOTION_DURATION_MS = 200;
