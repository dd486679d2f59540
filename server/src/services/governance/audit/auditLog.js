import { Op } from 'sequelize';
import { CustomField } from '../../../models/CustomField.js';
import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { assertPermission } from '../../core/access/permissions.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { CASCADE_CAUSE } from '../../core/trash/trashBatches.js';
import { collectIds, listChanges } from './auditChanges.js';
import { loadRecordSummaries } from './recordSummaries.js';

const UNKNOWN_RECORD_NAME = 'Unnamed';

// A deal's deletion is one event, although its notes and quotes each have a history entry.
const DIRECT_EVENT_CONDITION = { actorCause: { [Op.or]: [null, { [Op.ne]: CASCADE_CAUSE }] } };

function buildCondition({ recordId, memberId, apiKeyId, op, before, cursor }) {
  const conditions = [
    recordId ? { recordId } : DIRECT_EVENT_CONDITION,
    memberId && { actorType: 'member', actorId: memberId },
    apiKeyId && { actorType: 'api_key', actorId: apiKeyId },
    op && { op },
    before && { at: { [Op.lt]: before } },
    cursor && { sequenceNumber: { [Op.lt]: cursor } },
  ];
  return { [Op.and]: conditions.filter(Boolean) };
}

/**
 * Returns the cursor at which the entries before an instant start, so that no later one is read.
 * Time and sequence number can disagree by as long as one statement takes.
 */
async function findCursorBefore(context, before) {
  const earlierEntriesSql = 'history_entries WHERE workspace_id = $workspaceId AND at < $before';
  const [{ cursor }] = await queryRows(
    context,
    `WITH latest_entries AS MATERIALIZED (
       SELECT sequence_number FROM ${earlierEntriesSql}
         AND at >= (SELECT max(at) FROM ${earlierEntriesSql}) - interval '1 minute'
     )
     SELECT coalesce(max(sequence_number), 0) + 1 AS cursor FROM latest_entries`,
    { before },
  );
  return cursor;
}

/** Loads the names with which listChanges words the entries' values. */
export async function loadLookups(context, entries) {
  const ids = entries.flatMap(({ recordId, actorId, oldValues, newValues }) =>
    collectIds([recordId, actorId, oldValues, newValues]),
  );
  const summaries = await loadRecordSummaries(context, ids);
  const parentIds = entries.flatMap(({ recordId }) => summaries.get(recordId)?.parentId ?? []);

  return {
    workspace: context.workspace,
    summariesById: new Map([...summaries, ...(await loadRecordSummaries(context, parentIds))]),
    namesById: new Map(ids.map((id) => [id, summaries.get(id)?.title ?? UNKNOWN_RECORD_NAME])),
    customFields: await findRecords(context, CustomField),
  };
}

function serializeEvent(entry, lookups) {
  const { sequenceNumber, entity, recordId, op, at, editedAt, actorType, actorId } = entry;
  const findTitle = (id) => lookups.summariesById.get(id)?.title ?? null;
  const summary = lookups.summariesById.get(recordId);

  return {
    id: sequenceNumber,
    entity,
    recordId,
    op,
    changes: listChanges(entry, lookups),
    actor: {
      type: actorType,
      id: actorId,
      cause: actorType === 'system' ? entry.actorCause : null,
      name: findTitle(actorId),
    },
    at,
    editedAt,
    recordTitle: findTitle(recordId),
    recordKind: summary?.kind ?? null,
    parentTitle: findTitle(summary?.parentId),
    isRecordDeleted: summary?.isDeleted ?? false,
  };
}

/** Lists the workspace's events, newest first. */
export async function listAuditEvents(context, { limit, ...filters }) {
  assertPermission(context, 'audit.read');

  const { before, cursor = before && (await findCursorBefore(context, before)) } = filters;
  const rows = await findRecords(context, HistoryEntry, buildCondition({ ...filters, cursor }), {
    order: [['sequenceNumber', 'DESC']],
    limit: limit + 1,
  });
  const entries = rows.slice(0, limit);
  const lookups = await loadLookups(context, entries);

  return {
    data: entries.map((entry) => serializeEvent(entry, lookups)),
    meta: { nextCursor: rows.length > limit ? entries.at(-1).sequenceNumber : null },
  };
}
