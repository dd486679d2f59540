export const landingPagesFeature = { name: 'landingPages' };
