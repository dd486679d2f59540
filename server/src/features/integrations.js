export const integrationsFeature = {};
