/** @typedef {import('../../../api/schema').components['schemas']['BulkJob']} BulkJob */

/** @returns {Promise<BulkJob>} A draft that holds every match of `selection.filters`. */
export function createBulkJob(api, selection) {
  return api.post('/bulk-jobs', selection);
}

export function startBulkJob(api, id, request) {
  return api.post(`/bulk-jobs/${id}/start`, request);
}

export function stopBulkJob(api, id) {
  return api.post(`/bulk-jobs/${id}/stop`);
}

/** @returns {Promise<BulkJob[]>} */
export function fetchBulkJobs(api) {
  return api.get('/bulk-jobs');
}
