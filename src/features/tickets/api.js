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
