/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LandingPage']>} */
export function publishLandingPage(api, pageId, { expectedVersion }) {
  return api.post(`/landing-pages/${pageId}/publish`, { expectedVersion });
}

/** @returns {Promise<Schemas['LandingPage']>} */
export function unpublishLandingPage(api, pageId) {
  return api.post(`/landing-pages/${pageId}/unpublish`);
}

/**
 * @param {Schemas['LandingPagePreviewRequest']} values
 * @returns {Promise<Schemas['LandingPagePreview']>}
 */
export function fetchPagePreview(api, values) {
  return api.post('/landing-page-previews', values, { isIdempotent: true });
}
