/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const RECIPIENT_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['CampaignAudience']>} */
export function countAudience(api, segment) {
  return api.post('/campaign-audience', { segment }, { isIdempotent: true });
}

/** @returns {Promise<Schemas['CampaignPreview']>} */
export function fetchCampaignPreview(api, { subject, body }) {
  return api.post('/campaign-previews', { subject, body }, { isIdempotent: true });
}

/** @returns {Promise<Schemas['CampaignTest']>} */
export function sendTestMessage(api, { subject, body }) {
  return api.post('/campaign-tests', { subject, body });
}

/** @param {Schemas['CampaignSendRequest']} request */
export function sendCampaign(api, campaignId, request) {
  return api.post(`/campaigns/${campaignId}/send`, request);
}

export function unscheduleCampaign(api, campaignId) {
  return api.post(`/campaigns/${campaignId}/unschedule`);
}

export function retryCampaign(api, campaignId) {
  return api.post(`/campaigns/${campaignId}/retry`);
}

export function resumeCampaigns(api, pauseId) {
  return api.post(`/campaign-pauses/${pauseId}/resume`);
}

/** @returns {Promise<{ data: Schemas['CampaignRecipient'][], meta: Schemas['ListMeta'] }>} */
export function fetchRecipientPage(api, campaignId, { stat, cursor }) {
  return api.getPage(`/campaigns/${campaignId}/recipients`, {
    stat,
    cursor,
    limit: RECIPIENT_PAGE_SIZE,
  });
}

/** @returns {Promise<Schemas['MarketingDashboard']>} */
export function fetchMarketingDashboard(api) {
  return api.get('/dashboard/marketing');
}
