import { keyBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { assertPermission } from '../access/permissions.js';
import { buildVisibilityCondition, getActorOwnerId } from '../access/visibility.js';
import { decodeCursor, encodeCursor, findPage } from '../records/pagination.js';
import { findSerializedRecords } from './serializedRecords.js';

export const WORKING_SET_SIZE = 5000;

const RECENTLY_UPDATED_FIRST = { field: 'updatedAt', direction: 'DESC' };

/** Splits an entity's records into the member's own open records, then all others. */
function listSegmentConditions(context, { ownerField, openCondition }) {
  if (!openCondition) {
    return [{}];
  }
  const ownOpenCondition = { ...openCondition, [ownerField]: getActorOwnerId(context) };
  return [ownOpenCondition, { [Op.or]: [{ [ownerField]: null }, { [Op.not]: ownOpenCondition }] }];
}

/** Returns up to `limit` of `{ record, segmentIndex }`, continuing across segments. */
async function findEntriesAfter(context, entity, position, limit) {
  const firstSegmentIndex = position?.segmentIndex ?? 0;
  const entries = [];

  for (const [segmentIndex, condition] of listSegmentConditions(context, entity).entries()) {
    if (segmentIndex < firstSegmentIndex || entries.length === limit) {
      continue;
    }
    const { records } = await findPage(context, entity.model, {
      where: { [Op.and]: [buildVisibilityCondition(context, entity), condition] },
      attributes: ['id', 'updatedAt'],
      sort: RECENTLY_UPDATED_FIRST,
      position: segmentIndex === firstSegmentIndex ? position : null,
      limit: limit - entries.length,
    });
    entries.push(...records.map((record) => ({ record, segmentIndex })));
  }
  return entries;
}

/** The last page has `meta.isComplete`, which is false when visible records were left out. */
export async function listWorkingSet(context, entity, { cursor, limit }) {
  assertPermission(context, entity.permissions.read);

  const position = decodeCursor(cursor);
  const previousCount = Number(position?.recordCount) || 0;
  const pageSize = Math.max(1, Math.min(limit, WORKING_SET_SIZE - previousCount));

  const entries = await findEntriesAfter(context, entity, position, pageSize + 1);
  const ids = entries.slice(0, pageSize).map(({ record }) => record.id);
  const recordsById = keyBy(await findSerializedRecords(context, entity, ids), ({ id }) => id);
  const data = ids.flatMap((id) => recordsById[id] ?? []);

  const hasMoreRecords = entries.length > pageSize;
  const recordCount = previousCount + ids.length;
  if (!hasMoreRecords || recordCount >= WORKING_SET_SIZE) {
    return { data, meta: { nextCursor: null, isComplete: !hasMoreRecords } };
  }

  const { record, segmentIndex } = entries[pageSize - 1];
  const nextPosition = { value: record.updatedAt, id: record.id, segmentIndex, recordCount };
  return { data, meta: { nextCursor: encodeCursor(nextPosition) } };
}
