import { getActorOwnerId } from '../access/visibility.js';
import { assertPermission } from '../access/permissions.js';
import { decodeCursor, encodeCursor } from '../records/pagination.js';
import { queryRows } from '../records/transactions.js';
import { findVisibleRecords, serializeRecords } from '../access/visibleRecords.js';
import { formatChangeTimeSql } from './syncState.js';
import { WORKING_SET_SIZE } from './workingSet.js';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

function findChangesAfter(context, entity, position, { limit, offset = 0 }) {
  return queryRows(
    context,
    `SELECT record_id AS id, deleted, former_owner_ids AS "formerOwnerIds",
       ${formatChangeTimeSql('changed_at')} AS "changedAt"
     FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = $entityName
       AND (changed_at, record_id) > ($changedAt::timestamptz, $recordId::uuid)
     ORDER BY changed_at, record_id
     LIMIT $limit OFFSET $offset`,
    { entityName: entity.name, changedAt: position.value, recordId: position.id, limit, offset },
  );
}

async function isBacklogTooLarge(context, entity, position) {
  const range = { limit: 1, offset: WORKING_SET_SIZE };
  const excessChanges = await findChangesAfter(context, entity, position, range);
  return excessChanges.length > 0;
}

function listRemovedIds(context, entity, changes, visibleRecords) {
  const visibleIds = new Set(visibleRecords.map((record) => record.id));
  const canBeCached = ({ deleted, formerOwnerIds }) =>
    deleted || entity.canBecomeHidden || formerOwnerIds.includes(getActorOwnerId(context));

  return changes
    .filter((change) => !visibleIds.has(change.id) && canBeCached(change))
    .map((change) => change.id);
}

/** Returns one page of changes. Hidden records are skipped, so a page can be short or empty. */
export async function listChangedRecords(context, entity, { updatedSince, cursor, limit }) {
  assertPermission(context, entity.permissions.read);

  const position = decodeCursor(cursor) ?? { value: updatedSince, id: MAX_UUID };
  const rows = await findChangesAfter(context, entity, position, { limit: limit + 1 });
  const changes = rows.slice(0, limit);
  const lastChange = changes.at(-1);

  const records = await findVisibleRecords(context, entity, { id: changes.map(({ id }) => id) });
  const meta = { removedIds: listRemovedIds(context, entity, changes, records), nextCursor: null };

  if (rows.length > limit) {
    meta.nextCursor = encodeCursor({ value: lastChange.changedAt, id: lastChange.id });
    meta.resyncRequired = !cursor && (await isBacklogTooLarge(context, entity, position));
  } else {
    meta.syncedAt = lastChange?.changedAt ?? position.value;
  }
  return { data: await serializeRecords(context, entity, records), meta };
}

export async function isRecordDeleted(context, entity, recordId) {
  const rows = await queryRows(
    context,
    `SELECT 1 FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = $entityName AND record_id = $recordId AND deleted`,
    { entityName: entity.name, recordId },
  );
  return rows.length > 0;
}
