import { subHours } from 'date-fns/subHours';
import { queryRows } from '../../src/services/core/records/transactions.js';
import { buildUpdateItem } from './apiClient.js';

export const EARLIEST_INSTANT = new Date(0).toISOString();

/** Runs SQL with `$workspaceId` bound to the client's workspace. */
export function queryWorkspace(client, sql, parameters) {
  return queryRows({ workspaceId: client.workspace.id }, sql, parameters);
}

/** Inserts unscored leads with one statement, for tests that need thousands. */
export async function insertLeads(client, leadCount, ownerId = null) {
  await queryWorkspace(
    client,
    `INSERT INTO leads (workspace_id, id, last_name, source, owner_id)
     SELECT $workspaceId, gen_random_uuid(), 'Lead ' || number, 'import', $ownerId
     FROM generate_series(1, $leadCount) AS number`,
    { leadCount, ownerId },
  );
}

/** Follows `meta.nextCursor`; returns all `records` and `removedIds`, and the last page's meta. */
export async function readAllPages(client, entityName, query) {
  const records = [];
  const removedIds = [];
  let meta;

  do {
    const { body } = await client.http
      .get(`/${entityName}`)
      .query({ limit: 500, ...query, cursor: meta?.nextCursor })
      .expect(200);
    meta = body.meta;
    records.push(...body.data);
    removedIds.push(...(meta.removedIds ?? []));
  } while (meta.nextCursor);

  return { ...meta, records, removedIds };
}

export function pullChanges(client, entityName, updatedSince = EARLIEST_INSTANT) {
  return readAllPages(client, entityName, { updatedSince });
}

/** Like pullChanges, with one request for the sync state. */
export async function pullRecentChanges(client, entityName, updatedSince = EARLIEST_INSTANT) {
  const { changes, syncedAt } = await client.getData('/sync/state', { updatedSince });
  return { records: [], removedIds: [], ...changes[entityName], syncedAt };
}

export async function listTimelineEvents(client, record, eventType) {
  const activities = await client.getData('/activities', { parentId: record.id });
  return activities.filter((activity) => activity.event?.type === eventType);
}

/** Returns the lines of the record's conflict notes, without their authors and times. */
export async function listConflictLines(client, record) {
  const notes = await listTimelineEvents(client, record, 'conflict');
  return notes.flatMap(({ body }) => body.replaceAll(/ \(.*\)$/gm, '').split('\n'));
}

/** Makes the table's records old enough for backdated edits, which are never older than them. */
export async function backdateRecords(client, tableName) {
  await queryWorkspace(
    client,
    `UPDATE ${tableName} SET created_at = '2020-01-01' WHERE workspace_id = $workspaceId`,
  );
}

/** Submits consecutive edits of `record` that were made an hour ago. Returns the last result. */
export async function submitOfflineEdits(client, entityName, record, changeSets) {
  const createdAt = subHours(new Date(), 1);
  const items = changeSets.map((changes, index) => {
    const displayedRecord = Object.assign({}, record, ...changeSets.slice(0, index));
    return buildUpdateItem(entityName, displayedRecord, changes, { createdAt });
  });
  return (await client.submitItems(items)).at(-1);
}
