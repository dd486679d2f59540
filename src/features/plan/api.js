/** @typedef {import('../../api/schema').components['schemas']['WorkspacePlan']} WorkspacePlan */

/** @returns {Promise<WorkspacePlan>} */
export function fetchWorkspacePlan(api) {
  return api.get('/plan');
}

/** @returns {Promise<WorkspacePlan>} */
export function submitReceipt(api, receipt) {
  return api.post('/plan/receipts', receipt, { isIdempotent: true });
}
