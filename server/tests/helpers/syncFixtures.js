import { queryRows } from '../../src/services/core/records/transactions.js';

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

export async function listTimelineEvents(client, record, eventType) {
  const activities = await client.getData('/activities', { parentId: record.id });
  return activities.filter((activity) => activity.event?.type === eventType);
}
