export const notificationsFeature = { name: 'notifications' };
