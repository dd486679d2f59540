export const workflowsFeature = {};
