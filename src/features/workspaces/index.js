export const workspacesFeature = { name: 'workspaces' };
