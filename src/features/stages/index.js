export const stagesFeature = { name: 'stages' };
