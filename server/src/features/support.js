export const supportFeature = {};
