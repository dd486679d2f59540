export const searchFeature = { name: 'search' };
