export const dashboardFeature = { name: 'dashboard' };
