export const settingsFeature = { name: 'settings' };
