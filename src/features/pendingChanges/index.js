export const pendingChangesFeature = { name: 'pendingChanges' };
