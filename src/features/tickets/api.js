/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TicketCounts']>} */
export function fetchTicketCounts(api, filters) {
  return api.get('/tickets/counts', filters);
}

/** @returns {Promise<Schemas['SupportDashboard']>} */
export function fetchSupportDashboard(api) {
  return api.get('/dashboard/support');
}

/** @returns {Promise<Schemas['Survey']>} */
export function sendSurvey(api, ticketId) {
  return api.post(`/tickets/${ticketId}/survey`);
}

export function markTicketRead(api, ticketId) {
  return api.post(`/tickets/${ticketId}/read`);
}

/** @returns {Promise<Schemas['Member']>} */
export function updateAvailability(api, isAway) {
  return api.put('/availability', { isAway });
}
