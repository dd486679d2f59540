export const moreFeature = { name: 'more' };
