export const activitiesFeature = { name: 'activities' };
