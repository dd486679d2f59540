export const campaignsFeature = { name: 'campaigns' };
