export const organizingFeature = {};
