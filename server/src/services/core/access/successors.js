import { Op } from 'sequelize';
import { findEntityByParentType } from '../records/entityRegistry.js';
import { buildReferenceCondition, listSuccessions } from '../records/references.js';
import { findVisibleRecord, findVisibleRecords } from './visibleRecords.js';

// A successor continues another record's work and shares its history, as an opportunity does for a
// converted lead.

/** Matches the successors of the record `id`. */
function buildSuccessorCondition(
  { successorEntity: { model }, predecessorEntity, references },
  id,
) {
  const buildCondition = (reference) =>
    buildReferenceCondition({ ...reference, model }, predecessorEntity, [id]);
  return { [Op.or]: references.map(buildCondition) };
}

/**
 * Returns the most recently changed successor that the actor may read.
 * @returns {Promise<{ type: string, record: object } | null>}
 */
export async function findSuccessor(context, { parentType, parentId }, options) {
  const succession = listSuccessions().find(
    ({ predecessorEntity }) => predecessorEntity.parentType === parentType,
  );
  if (!succession) {
    return null;
  }

  const { successorEntity } = succession;
  const [record] = await findVisibleRecords(
    context,
    successorEntity,
    buildSuccessorCondition(succession, parentId),
    { ...options, order: [['updatedAt', 'DESC']] },
  );
  return record ? { type: successorEntity.parentType, record } : null;
}

/** Returns the record through which the actor reads a parent's history: itself, else a successor. */
export async function findVisibleParent(context, { parentType, parentId }, options) {
  const entity = findEntityByParentType(parentType);
  const record = await findVisibleRecord(context, entity, parentId, options);
  return record
    ? { type: parentType, record }
    : findSuccessor(context, { parentType, parentId }, options);
}
