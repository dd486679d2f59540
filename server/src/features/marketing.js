export const marketingFeature = {};
