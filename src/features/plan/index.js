export const planFeature = { name: 'plan' };
