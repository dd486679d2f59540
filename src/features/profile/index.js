export const profileFeature = { name: 'profile' };
