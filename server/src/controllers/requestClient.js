import { getClientKey } from '../middleware/rateLimit.js';

/** @returns {import('../services/accounts/auth/knownClients.js').Client} */
export function getRequestClient(request) {
  return { network: getClientKey(request), device: request.body.device };
}
