export function fetchTrashPage(api, query) {
  return api.getPage('/trash', query);
}

/** @param {{ survivorId?: string, keepsBoth?: boolean }} [duplicateChoice] */
export function restoreEntry(api, { id }, duplicateChoice = {}) {
  return api.post(`/trash/${id}/restore`, duplicateChoice);
}

export function restoreEntries(api, filters, expectedCount) {
  return api.post('/trash/restore', { filters, expectedCount });
}
