/**
 * @param {{ entity: string, recordId?: string, cursor?: string }} params
 * @returns {Promise<import('../../api/schema').components['schemas']['LikelyDuplicates']>}
 */
export function fetchLikelyDuplicates(api, params) {
  return api.get('/duplicates', params);
}
