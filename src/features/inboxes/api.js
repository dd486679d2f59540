/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ForwardingTest']} test
 * @returns {Promise<Schemas['ForwardingRoute']>}
 */
export function sendForwardingTest(api, test) {
  return api.post('/forwarding-tests', test);
}

export function releaseHeldMail(api, heldMailId) {
  return api.post(`/held-mails/${heldMailId}/release`);
}
