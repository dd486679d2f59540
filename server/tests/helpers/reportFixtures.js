import { runInTransaction } from '../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../src/services/core/workspaces/workspaceLookup.js';

/** Runs `callback` as a system edit made at `instant` in the client's workspace. */
export async function runAtInstant(client, instant, callback) {
  const context = await findSystemContext(client.workspace.id, 'maintenance');
  return runInTransaction({ ...context, editedAt: new Date(instant) }, callback);
}

export async function loadSections(client, reportName, period) {
  return (await client.getData(`/reports/${reportName}`, period)).sections;
}

export function getRowValues(section, rowKey) {
  return section.rows.find((row) => row.key === rowKey).values;
}
