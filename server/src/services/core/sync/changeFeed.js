import { difference } from 'es-toolkit';
import { assertPermission } from '../access/permissions.js';
import { decodeCursor, encodeCursor } from '../records/pagination.js';
import { queryRows } from '../records/transactions.js';
import { AUDIENCE_SQL, getAudienceParameters } from './changeAudience.js';
import { findLatestChangeTime, formatChangeTimeSql } from './changeTimes.js';
import { findSerializedRecords } from './serializedRecords.js';
import { WORKING_SET_SIZE } from './workingSet.js';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** True for a row of `record_changes` whose record `$readerId` can have lost. */
export const REMOVAL_SQL = '(deleted OR $readerId::uuid = ANY(former_owner_ids))';

function findChangesAfter(context, entity, position, { limit, offset = 0 }) {
  return queryRows(
    context,
    `SELECT record_id AS id, ${REMOVAL_SQL} AS "canBeRemoval",
       ${formatChangeTimeSql('changed_at')} AS "changedAt"
     FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = $entityName AND ${AUDIENCE_SQL}
       AND (changed_at, record_id) > ($changedAt::timestamptz, $recordId::uuid)
       AND changed_at <= $endTime
     ORDER BY changed_at, record_id
     LIMIT $limit OFFSET $offset`,
    {
      ...getAudienceParameters(context),
      entityName: entity.name,
      changedAt: position.value,
      recordId: position.id,
      endTime: position.endTime,
      limit,
      offset,
    },
  );
}

async function isBacklogTooLarge(context, entity, position) {
  const range = { limit: 1, offset: WORKING_SET_SIZE };
  const excessChanges = await findChangesAfter(context, entity, position, range);
  return excessChanges.length > 0;
}

/** @param {string[]} changedIds.removalCandidateIds The `ids` for which REMOVAL_SQL is true. */
export function listRemovedIds(entity, { ids, removalCandidateIds }, visibleRecords) {
  const visibleIds = visibleRecords.map((record) => record.id);
  return difference(entity.canBecomeHidden ? ids : removalCandidateIds, visibleIds);
}

/** Returns the visible `records` among `changedIds`, and the `removedIds` that a client can have. */
export async function loadChangedRecords(context, entity, changedIds) {
  if (changedIds.ids.length === 0) {
    return { records: [], removedIds: [] };
  }

  const records = await findSerializedRecords(context, entity, changedIds.ids);
  return { records, removedIds: listRemovedIds(entity, changedIds, records) };
}

/**
 * All pages end at the time that was the latest for the first one. Otherwise a client that reads
 * more slowly than an import writes would never reach a last page.
 */
async function getPagePosition(context, entity, { updatedSince, cursor }) {
  const { value, id, endTime } = decodeCursor(cursor) ?? { value: updatedSince, id: MAX_UUID };
  const latestTime = endTime ?? (await findLatestChangeTime(context, entity, value)) ?? value;
  return { value, id, endTime: String(latestTime) };
}

/** Returns one page of changes. Hidden records are skipped, so a page can be short or empty. */
export async function listChangedRecords(context, entity, { updatedSince, cursor, limit }) {
  assertPermission(context, entity.permissions.read);

  const position = await getPagePosition(context, entity, { updatedSince, cursor });
  const rows = await findChangesAfter(context, entity, position, { limit: limit + 1 });
  const changes = rows.slice(0, limit);
  const lastChange = changes.at(-1);

  const { records, removedIds } = await loadChangedRecords(context, entity, {
    ids: changes.map(({ id }) => id),
    removalCandidateIds: changes.filter((change) => change.canBeRemoval).map(({ id }) => id),
  });
  const meta = { removedIds, nextCursor: null };

  if (rows.length > limit) {
    meta.nextCursor = encodeCursor({ ...position, value: lastChange.changedAt, id: lastChange.id });
    meta.resyncRequired = !cursor && (await isBacklogTooLarge(context, entity, position));
  } else {
    meta.syncedAt = position.endTime;
  }
  return { data: records, meta };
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
