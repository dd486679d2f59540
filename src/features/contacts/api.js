/** @returns {Promise<import('../../api/schema').components['schemas']['ContactSummary']>} */
export function fetchContactSummary(api, contactId) {
  return api.get(`/contacts/${contactId}/summary`);
}
