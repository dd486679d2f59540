export const workflowsFeature = { name: 'workflows' };
