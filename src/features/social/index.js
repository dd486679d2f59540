export const socialFeature = { name: 'social' };
