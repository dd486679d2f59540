import { addDays } from 'date-fns/addDays';
import { Op } from 'sequelize';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { assertPermission } from '../../core/access/permissions.js';
import { findVisibleRecord, serializeRecord } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { buildSearchCondition } from '../../core/records/listFilters.js';
import { decodeCursor, encodeCursor, findPage } from '../../core/records/pagination.js';
import { countRecords, findRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { restoreRecord } from '../../core/trash/restoration.js';
import {
  buildActorReference,
  buildRestorableCondition,
  listTrashableEntities,
  queueTrashTask,
  TRASH_RETENTION_DAYS,
} from '../../core/trash/trashEntries.js';
import { loadRecordSummaries } from '../audit/recordSummaries.js';

const LATEST_DELETION_FIRST = { field: 'deletedAt', direction: 'DESC' };

function buildListCondition(context, { entity, memberId, deletedFrom, q: searchText }) {
  const conditions = [
    { workspaceId: context.workspaceId, state: ['trashing', 'trashed'] },
    buildRestorableCondition(context),
    buildSearchCondition(searchText),
    entity && { entity },
    memberId && { deletedBy: { [Op.contains]: { id: memberId.toLowerCase() } } },
    deletedFrom && { deletedAt: { [Op.gte]: deletedFrom } },
  ];
  return { [Op.and]: conditions.filter(Boolean) };
}

function serializeEntry(entry, summariesById) {
  const { id, entity, title, contactName, fields, deletedAt, deletedBy } = entry;
  const details = [contactName, fields?.email, fields?.domain, fields?.company];
  return {
    id,
    recordId: id,
    entity,
    title,
    detail: details.find((detail) => detail && detail !== title) ?? null,
    amount: fields?.amount ?? null,
    deletedAt,
    deletedBy: { ...deletedBy, name: summariesById.get(deletedBy.id)?.title ?? null },
    expiresAt: addDays(deletedAt, TRASH_RETENTION_DAYS),
  };
}

export async function listTrashEntries(context, { limit, cursor, ...filters }) {
  const where = buildListCondition(context, filters);
  const position = decodeCursor(cursor);
  const sort = LATEST_DELETION_FIRST;
  const { records: entries, nextPosition } = await findPage(context, TrashEntry, {
    where,
    sort,
    position,
    limit,
  });

  const actorIds = entries.flatMap(({ deletedBy }) => deletedBy.id ?? []);
  const summariesById = await loadRecordSummaries(context, actorIds);
  return {
    data: entries.map((entry) => serializeEntry(entry, summariesById)),
    meta: {
      nextCursor: nextPosition && encodeCursor(nextPosition),
      ...(!position && { total: await countRecords(context, TrashEntry, where) }),
    },
  };
}

/** A repeated restore finds the record in its own table. */
async function getRecordEntity(context, id) {
  const entry = await findRecord(context, TrashEntry, { id, ...buildRestorableCondition(context) });
  if (entry) {
    return findEntity(entry.entity);
  }
  for (const entity of listTrashableEntities()) {
    if (await findVisibleRecord(context, entity, id)) {
      return entity;
    }
  }
  throw new NotFoundError(`Record "${id}" is not in the trash or is not visible`);
}

/** @param {import('../../core/trash/duplicates.js').DuplicateChoice} [duplicateChoice] */
export function restoreTrashEntry(requestContext, recordId, duplicateChoice) {
  assertPermission(requestContext, 'records.restore');

  return runInTransaction(requestContext, async (context) => {
    const entity = await getRecordEntity(context, recordId);
    const record = await restoreRecord(context, entity, recordId, duplicateChoice);
    return { data: await serializeRecord(context, entity, record), meta: { entity: entity.name } };
  });
}

/** Hands every entry that matches `filters` to a job. */
export function restoreTrashEntries(requestContext, { filters, expectedCount }) {
  assertPermission(requestContext, 'records.restore');

  return runInTransaction(requestContext, async (context) => {
    const [recordCount] = await TrashEntry.update(
      { state: 'restoring', restoredBy: buildActorReference(context.actor) },
      { where: buildListCondition(context, filters), transaction: context.transaction },
    );
    if (recordCount !== expectedCount) {
      throw new ConflictError(
        'MATCHES_CHANGED',
        `expectedCount must be ${recordCount}, received ${expectedCount}`,
      );
    }

    await queueTrashTask(context);
    return { recordCount };
  });
}
