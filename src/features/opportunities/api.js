/** @returns {Promise<import('../../api/schema').components['schemas']['Pipeline']>} */
export function fetchPipeline(api, parameters) {
  return api.get('/pipeline', parameters);
}

/** @returns {Promise<import('../../api/schema').components['schemas']['OpportunityHistory']>} */
export function fetchOpportunityHistory(api, id) {
  return api.get(`/opportunities/${id}/history`);
}
