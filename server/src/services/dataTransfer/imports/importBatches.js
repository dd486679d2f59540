import { partition } from 'es-toolkit';
import { Transaction } from 'sequelize';
import { Import } from '../../../models/Import.js';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  insertRecords,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { findImporter } from '../importers/importers.js';
import { saveOptOuts } from '../importers/suppressionImporter.js';
import { readEntry } from '../importRows/rowEntries.js';
import { saveSourceIds } from '../sourceIds/sourceIds.js';
import { rejectErasedPeople } from './erasedPeople.js';
import { buildDraft, buildNewValues, readRecordValues } from './importDrafts.js';
import { addUnusedValueNotes } from './importEvents.js';
import { listImportFields, listMappedColumns } from './importMapping.js';
import { saveOutcomes } from './importOutcomes.js';
import { getSourceId, matchDrafts } from './recordMatching.js';
import { updateDuplicates } from './recordUpdates.js';
import { addValueResolvers } from './valueMappings.js';

/** @typedef {{ chunkIndexes: number[], rows: { entry: object, values: object }[] }} Batch */

/** @returns {Promise<Batch>} */
export async function readBatch(context, importRecord, chunkIndexes) {
  const { id: importId, entity, mapping } = importRecord;
  const { workspace } = context;
  const mappedColumns = listMappedColumns(importRecord, await listImportFields(context, entity));
  const columns = await addValueResolvers(context, importRecord, mappedColumns);
  const chunks = await findRecords(
    context,
    ImportChunk,
    { importId, chunkIndex: chunkIndexes },
    { order: ['chunkIndex'] },
  );

  const file = { workspace, mapping, today: getWorkspaceDate(workspace, new Date()) };
  const rows = chunks
    .flatMap((chunk) => JSON.parse(chunk.rowsJson))
    .map((row) => {
      const entry = readEntry(row, columns, workspace.timeZone);
      return { entry, values: readRecordValues(findImporter(entity), importRecord, entry, file) };
    });
  return { chunkIndexes, rows };
}

/** Deletes the chunks. Returns false when the import has stopped or another job took one. */
async function claimChunks(context, importId, chunkIndexes) {
  const runningImport = await findRecord(
    context,
    Import,
    { id: importId, state: 'running' },
    { attributes: ['id'], lock: Transaction.LOCK.KEY_SHARE },
  );
  const where = { importId, chunkIndex: chunkIndexes };
  const options = { attributes: ['chunkIndex'], lock: true };
  const chunks = await findRecords(context, ImportChunk, where, options);
  if (!runningImport || chunks.length < chunkIndexes.length) {
    return false;
  }

  await deleteRecords(context, ImportChunk, where);
  return true;
}

async function createRecords(context, importRecord, importer, drafts) {
  if (drafts.length === 0) {
    return;
  }

  const { model, parentType } = findEntity(importer.entityName);
  for (const draft of drafts) {
    draft.newValues = buildNewValues(context, importer, importRecord, draft);
  }
  const records = importer.createRecords
    ? await importer.createRecords(context, drafts, importRecord)
    : await insertRecords(
        context,
        model,
        drafts.map((draft) => draft.newValues),
      );

  for (const [index, draft] of drafts.entries()) {
    draft.record = records[index];
  }
  if (parentType) {
    await addUnusedValueNotes(context, parentType, importRecord.fileName, drafts);
  }
}

function saveDraftSourceIds(context, { entityName }, drafts) {
  const pairs = drafts
    .map((draft) => ({ sourceId: getSourceId(draft), recordId: draft.duplicateId ?? draft.id }))
    .filter(({ sourceId, recordId }) => sourceId && sourceId !== recordId);
  return saveSourceIds(context, entityName, pairs);
}

async function importDrafts(context, importRecord, importer, drafts) {
  const isValid = ({ entry }) => entry.errors.length === 0;
  if (!importer.allowsConcurrentBatches) {
    // No unique index backs these matches, so the lock serializes concurrent imports.
    await acquireWorkspaceLock(context, `${importer.entityName}-import`);
  }
  await importer.linkDrafts?.(context, drafts.filter(isValid));

  const validDrafts = drafts.filter(isValid);
  await matchDrafts(context, importRecord.id, importer, validDrafts);

  const [duplicateDrafts, newDrafts] = partition(validDrafts, (draft) => draft.duplicateId);
  await createRecords(context, importRecord, importer, newDrafts);
  await updateDuplicates(context, importer, importRecord.duplicateAction, duplicateDrafts);
  await saveDraftSourceIds(context, importer, validDrafts);
}

/** @param {Batch} batch */
export async function writeBatch(context, importRecord, batch) {
  if (!(await claimChunks(context, importRecord.id, batch.chunkIndexes))) {
    return;
  }

  const importer = findImporter(importRecord.entity);
  const drafts = batch.rows.map((row) => buildDraft(importer, row));
  const entries = drafts.map((draft) => draft.entry);
  await rejectErasedPeople(context, entries);
  await importDrafts(context, importRecord, importer, drafts);
  await saveOptOuts(context, entries);
  await saveOutcomes(context, importRecord.id, importer, drafts);
}
