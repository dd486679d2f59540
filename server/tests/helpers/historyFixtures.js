import { HistoryEntry } from '../../src/models/HistoryEntry.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';

/** Returns the workspace's matching history entries, oldest first. */
export function listHistoryEntries({ workspace }, where) {
  return findRecords({ workspaceId: workspace.id }, HistoryEntry, where, {
    order: ['sequenceNumber'],
  });
}

export async function getLastHistoryEntry(client, record) {
  return (await listHistoryEntries(client, { recordId: record.id })).at(-1);
}
