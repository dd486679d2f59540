import { partition } from 'es-toolkit';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { findRecord, findRecordsByIds } from '../records/recordStore.js';
import { loadReferencedRecords } from '../records/referencedRecords.js';
import { listReferencedIds, listReferences, replaceReferencedIds } from '../records/references.js';
import { isChangedByDeletion, isObjectSetReference, saveTrashBatch } from './trashBatches.js';
import { HOLDS_RECORD_CONDITION } from './trashEntries.js';

// Merges and deletions do not reach rows in the trash, so a restore applies their effects.

function listReferencesOf(model) {
  return listReferences().filter((reference) => reference.model === model);
}

/** Replaces the ids of merged records, and of deleted stages, in rows of `model`. */
export async function replaceAliases(context, model, rows) {
  const references = listReferencesOf(model).filter(({ field }) => field in rows[0]);
  const ids = rows.flatMap((row) =>
    references.flatMap((reference) => listReferencedIds(reference, row[reference.field])),
  );
  const aliases = await findRecordsByIds(context, RecordAlias, [...new Set(ids)]);

  function resolveId({ onDelete }, id) {
    const alias = aliases.find((candidate) => candidate.id === id);
    return !alias || (alias.isReplacement && onDelete === 'keep') ? id : alias.recordId;
  }

  return rows.map((row) => {
    const resolvedRow = { ...row };
    for (const reference of references) {
      const { field } = reference;
      const replaceId = (id) => resolveId(reference, id);
      resolvedRow[field] = replaceReferencedIds(reference, resolvedRow[field], replaceId);
    }
    return resolvedRow;
  });
}

/** Leaves out the rows whose parent is gone, and gives the others their parent's present owner. */
function followParents({ field }, rows, parentsById) {
  return rows
    .filter((row) => !row[field] || parentsById.has(row[field]))
    .map((row) =>
      row[field] && 'parentOwnerId' in row
        ? { ...row, parentOwnerId: parentsById.get(row[field]).record.ownerId ?? null }
        : row,
    );
}

/** Returns the row's `value` without `targetId`, and the batch that brings the id back. */
function splitLink(reference, row, targetId) {
  const { field, key } = reference;
  if (!isObjectSetReference(reference)) {
    const batch = { op: 'update', oldValues: { [field]: targetId }, newValues: { [field]: null } };
    return { value: null, batch };
  }

  const [elements, value] = partition(row[field], (element) => element[key] === targetId);
  return { value, batch: { op: 'remove_element', oldValues: { [field]: elements } } };
}

/** A link to a record that is in the trash returns with that record. */
async function removeBrokenLinks(context, reference, row, targetsById) {
  const { model, field } = reference;
  const repairedRow = { ...row };

  for (const id of listReferencedIds(reference, row[field])) {
    if (targetsById.has(id)) {
      continue;
    }
    const { value, batch } = splitLink(reference, repairedRow, id);
    repairedRow[field] = value;
    if (await findRecord(context, TrashEntry, { id, ...HOLDS_RECORD_CONDITION })) {
      await saveTrashBatch(context, id, model, { ...batch, rows: [{ id: row.id }] });
    }
  }
  return repairedRow;
}

async function repairReference(context, reference, rows) {
  const targetsById = await loadReferencedRecords(context, [reference], rows);
  if (reference.onDelete === 'cascade') {
    return followParents(reference, rows, targetsById);
  }

  const repairedRows = [];
  for (const row of rows) {
    repairedRows.push(await removeBrokenLinks(context, reference, row, targetsById));
  }
  return repairedRows;
}

/** Returns those of the trashed `rows` that can be stored again, with references that are valid. */
export async function repairReferences(context, model, rows) {
  let repairedRows = await replaceAliases(context, model, rows);
  for (const reference of listReferencesOf(model).filter(isChangedByDeletion)) {
    repairedRows = await repairReference(context, reference, repairedRows);
  }
  return repairedRows;
}
