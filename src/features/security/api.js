/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['IdentityConfirmation']} identity
 * @returns {Promise<Schemas['TwoStepSetup']>}
 */
export function startTwoStepSetup(api, identity) {
  return api.post('/me/two-step/setup', identity);
}

export function enableTwoStep(api, code) {
  return api.post('/me/two-step/enable', { code });
}

/** @param {Schemas['IdentityConfirmation']} identity */
export function disableTwoStep(api, identity) {
  return api.post('/me/two-step/disable', identity);
}

/**
 * @param {Schemas['IdentityConfirmation']} identity
 * @returns {Promise<Schemas['RecoveryCodes']>}
 */
export function replaceRecoveryCodes(api, identity) {
  return api.post('/me/two-step/recovery-codes', identity);
}

/** @returns {Promise<Schemas['Session'][]>} */
export function listSessions(api) {
  return api.get('/me/sessions');
}

export function endSession(api, sessionId) {
  return api.delete(`/me/sessions/${sessionId}`);
}

export function endOtherSessions(api) {
  return api.post('/auth/logout-others');
}

/** @returns {Promise<Schemas['TwoStepStatus'][]>} */
export function listTwoStepStatuses(api) {
  return api.get('/two-step-statuses');
}

export function resetMemberTwoStep(api, memberId) {
  return api.post(`/members/${memberId}/reset-two-step`);
}
