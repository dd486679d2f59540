export const mergeFeature = { name: 'merge' };
