/**
 * The error that a BillingService rejects with.
 *
 * @param {'PURCHASE_CANCELLED' | 'PURCHASE_REFUSED' | 'PURCHASE_PENDING' | 'STORE_UNREACHABLE'} code
 * @param {string} message
 */
export function createBillingError(code, message) {
  return Object.assign(new Error(message), { code });
}
