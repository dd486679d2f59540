/** @returns {Promise<import('../../api/schema').components['schemas']['SequenceResults']>} */
export function fetchSequenceResults(api, id) {
  return api.get(`/sequences/${id}/results`);
}
