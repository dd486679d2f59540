/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const DELIVERY_PAGE_SIZE = 25;

/** @returns {Promise<Schemas['NewApiKey']>} */
export function createApiKey(api, { name, role, ownerId }) {
  return api.post('/api-keys', { name, role, ownerId: role === 'rep' ? ownerId : null });
}

/** @returns {Promise<Schemas['ApiKey']>} */
export function revokeApiKey(api, id) {
  return api.delete(`/api-keys/${id}`);
}

/** @returns {Promise<Schemas['NewWebhookEndpoint']>} */
export function createEndpoint(api, values) {
  return api.post('/webhook-endpoints', values);
}

/** @returns {Promise<Schemas['WebhookEndpoint']>} */
export function updateEndpoint(api, id, changes) {
  return api.patch(`/webhook-endpoints/${id}`, changes);
}

export function fetchDeliveryPage(api, endpointId, query) {
  return api.getPage(`/webhook-endpoints/${endpointId}/deliveries`, {
    ...query,
    limit: DELIVERY_PAGE_SIZE,
  });
}

/** @returns {Promise<Schemas['WebhookDelivery']>} */
export function sendTestEvent(api, endpointId) {
  return api.post(`/webhook-endpoints/${endpointId}/test`);
}

/** @returns {Promise<Schemas['WebhookDelivery']>} */
export function resendDelivery(api, deliveryId) {
  return api.post(`/webhook-deliveries/${deliveryId}/resend`);
}
