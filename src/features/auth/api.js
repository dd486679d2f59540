/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Credentials']} credentials
 * @returns {Promise<Schemas['SessionTokens']>}
 */
export function logInUser(api, credentials) {
  return api.post('/auth/login', credentials);
}
