/** @returns {Promise<import('../../api/schema').components['schemas']['Forecast']>} */
export function fetchForecast(api, { ownerId, pipelineId, from, to }) {
  return api.get('/forecast', { ownerId, pipelineId, from, to });
}
