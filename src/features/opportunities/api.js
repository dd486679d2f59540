/** @returns {Promise<import('../../api/schema').components['schemas']['Pipeline']>} */
export function fetchPipeline(api, { ownerId, from, to }) {
  return api.get('/pipeline', { ownerId, from, to });
}
