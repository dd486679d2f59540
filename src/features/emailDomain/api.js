/** @typedef {import('../../api/schema').components['schemas']['SendingDomain']} SendingDomain */

/**
 * Adds the domain, or changes the `supportAddress` of the one that the workspace has.
 * @returns {Promise<SendingDomain>}
 */
export function saveSendingDomain(api, { domain, supportAddress }) {
  return api.post('/sending-domains', { domain, supportAddress: supportAddress || undefined });
}

/** @returns {Promise<SendingDomain>} */
export function verifySendingDomain(api, id) {
  return api.post(`/sending-domains/${id}/verify`);
}
