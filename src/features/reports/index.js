export const reportsFeature = { name: 'reports' };
