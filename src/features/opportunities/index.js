export const opportunitiesFeature = { name: 'opportunities' };
