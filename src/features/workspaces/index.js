import strings from './strings.json';

export const workspacesFeature = { name: 'workspaces', strings };
