export const integrationsFeature = { name: 'integrations' };
