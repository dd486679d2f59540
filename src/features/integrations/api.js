export function fetchProviderSetups(api) {
  return api.get('/integration-providers');
}

export function authorizeIntegration(api, { provider, firstSyncRunsWorkflows }) {
  return api.post('/integration-authorizations', { provider, firstSyncRunsWorkflows });
}

export function connectWithApiToken(api, { provider, apiToken, firstSyncRunsWorkflows }) {
  return api.post('/integrations', { provider, apiToken, firstSyncRunsWorkflows });
}

/** @param {import('../../api/schema').components['schemas']['IntegrationSettings']} settings */
export function updateIntegration(api, integrationId, settings) {
  return api.patch(`/integrations/${integrationId}`, settings);
}

export function syncIntegration(api, integrationId) {
  return api.post(`/integrations/${integrationId}/sync`);
}

export function disconnectIntegration(api, integrationId) {
  return api.post(`/integrations/${integrationId}/disconnect`);
}

export function fetchSkippedRecordPage(api, integrationId, cursor) {
  return api.getPage(`/integrations/${integrationId}/skipped-records`, { cursor });
}

export function fetchWriteBackPreview(api, integrationId) {
  return api.get(`/integrations/${integrationId}/write-back-preview`);
}
