/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Activity']>} */
export function sendInvitation(api, { id, version }) {
  return api.post(`/activities/${id}/invitation`, { expectedVersion: version });
}

/** @returns {Promise<{ isActive: boolean }>} */
export function fetchCalendarFeedStatus(api) {
  return api.get('/me/calendar-feed');
}

/** @returns {Promise<{ url: string }>} */
export function createCalendarFeed(api) {
  return api.post('/me/calendar-feed');
}

export function deleteCalendarFeed(api) {
  return api.delete('/me/calendar-feed');
}
