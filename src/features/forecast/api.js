/** @returns {Promise<import('../../api/schema').components['schemas']['Forecast']>} */
export function fetchForecast(api, { ownerId, from, to }) {
  return api.get('/forecast', { ownerId, from, to });
}
