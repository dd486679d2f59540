export const reportsFeature = {};
