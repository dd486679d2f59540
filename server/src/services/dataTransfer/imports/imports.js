import { subHours } from 'date-fns/subHours';
import { pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors.js';
import { Import } from '../../../models/Import.js';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertPermission, hasPermission } from '../../core/access/permissions.js';
import { recordAuditEvent } from '../../core/history/auditEvents.js';
import { parseImportFile } from '../importFiles/parseImportFile.js';
import { assertStorageAvailable } from '../../core/limits/storageQuota.js';
import { deleteRowsInBatches } from '../../core/records/bulkDeletion.js';
import { assertMatchesSchema, listSchemaProperties } from '../../core/records/contractSchemas.js';
import { truncateName } from '../../core/records/normalization.js';
import {
  decodeCursor,
  encodeCursor,
  findPage,
  NEWEST_FIRST,
} from '../../core/records/pagination.js';
import {
  findRecord,
  insertDerivedRecords,
  insertRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  applyFormatOverrides,
  assertMappingValid,
  listImportFields,
  collectHeaderAliases,
} from './importMapping.js';
import { findImporter } from '../importers/importers.js';
import { suggestMapping } from './mappingSuggestions.js';
import { canCreateCustomFields, createMappedCustomFields } from './newCustomFields.js';
import { findOriginalChoices } from './rejectedRows.js';
import { assertValueMappingsValid, describeColumnValues } from './valueMappings.js';

export const IMPORT_QUEUE_NAME = 'imports';

const DRAFT_TTL_HOURS = 24;

function pickSchemaFields(schemaName, values) {
  return pick(values, listSchemaProperties(schemaName));
}

async function serializeImport(context, importRecord) {
  const fields = await listImportFields(context, importRecord.entity);
  return {
    ...pickSchemaFields('Import', addProcessedCount(importRecord)),
    columns: importRecord.columns.map((column) => pickSchemaFields('ImportColumn', column)),
    fields: fields.map((field) =>
      pickSchemaFields('ImportField', { ...field, hasOptions: Boolean(field.listOptions) }),
    ),
    canCreateCustomFields: canCreateCustomFields(context, importRecord),
  };
}

function addProcessedCount(importRecord) {
  const { createdCount, duplicateCount, rejectedCount } = importRecord;
  return { ...importRecord, processedCount: createdCount + duplicateCount + rejectedCount };
}

/** A member who may import only leads and suppressions sees only their own imports. */
function buildVisibilityCondition(context) {
  assertPermission(context, 'leads.import');
  return hasPermission(context, 'records.import')
    ? {}
    : { memberId: getActingMember(context).id, entity: ['leads', 'suppressions'] };
}

export async function getVisibleImport(context, id, options) {
  const importRecord = await findRecord(
    context,
    Import,
    { ...buildVisibilityCondition(context), id },
    options,
  );
  if (!importRecord) {
    throw new NotFoundError(`Import "${id}" does not exist or is not visible`);
  }
  return importRecord;
}

export async function getImport(context, id) {
  return serializeImport(context, await getVisibleImport(context, id));
}

/** @param {{ columnIndex: number, field: string }} query */
export async function getImportValues(context, id, query) {
  const importRecord = await getVisibleImport(context, id);
  const fields = await listImportFields(context, importRecord.entity);
  return describeColumnValues(context, importRecord, fields, query);
}

export async function listImports(context, { limit, cursor }) {
  const { records, nextPosition } = await findPage(context, Import, {
    where: { ...buildVisibilityCondition(context), state: { [Op.ne]: 'draft' } },
    sort: NEWEST_FIRST,
    position: decodeCursor(cursor),
    limit,
  });
  return {
    data: records.map((record) => pickSchemaFields('ImportSummary', addProcessedCount(record))),
    meta: { nextCursor: nextPosition && encodeCursor(nextPosition) },
  };
}

async function insertDraft(context, values, readChunkPages) {
  const { entity, columns } = values;
  const fields = await listImportFields(context, entity);
  const condition = { ...buildVisibilityCondition(context), entity };
  const draft = await insertRecord(context, Import, {
    ...values,
    memberId: getActingMember(context).id,
    mapping: suggestMapping(fields, values),
    ...(await findOriginalChoices(context, condition, columns, fields)),
  });

  for await (const chunks of readChunkPages()) {
    await insertDerivedRecords(context, ImportChunk, chunks, { importId: draft.id });
  }
  return serializeImport(context, draft);
}

/** @param {{ fileName: string, content: Buffer }} upload Also the fields of ImportUpload. */
export async function createImport(requestContext, upload) {
  const { entity, encoding, sheetName, hasHeader, fileName, content } = upload;
  assertMatchesSchema('ImportUpload', { ...upload, file: fileName });
  assertPermission(requestContext, findImporter(entity).permission);
  await assertStorageAvailable(requestContext, content.length);

  const values = { entity, encoding, fileName: truncateName(fileName), fileSize: content.length };
  const options = {
    headerAliases: collectHeaderAliases(await listImportFields(requestContext, entity)),
    encoding,
    sheetName,
    hasHeader: hasHeader && hasHeader === 'true',
  };
  return parseImportFile(requestContext, content, options, (table, readChunkPages) =>
    runInTransaction(requestContext, (context) =>
      insertDraft(context, { ...table, ...values }, readChunkPages),
    ),
  );
}

async function applyOptions(context, draft, input) {
  const options = { ...draft, ...input };
  const tag = options.tag?.trim() || null;
  if (tag && !findImporter(draft.entity).fields.tags) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'tag',
      `tag is not supported for entity "${draft.entity}"`,
    );
  }

  const mapping = await createMappedCustomFields(context, draft, options.mapping);
  const columns = applyFormatOverrides(draft.columns, options);
  const fields = await listImportFields(context, draft.entity);
  assertMappingValid({ columns, mapping }, fields);
  await assertValueMappingsValid(context, input.valueMappings ?? [], fields);

  const choices = pick(options, ['valueMappings', 'duplicateAction', 'runWorkflows']);
  return { ...choices, mapping, columns, tag };
}

async function saveAndEnqueue(context, { id }, changes) {
  const [importRecord] = await updateRecords(context, Import, { id }, changes);
  // The job of the previous state can still be active, and the queue would ignore its id.
  enqueueJobAfterCommit(context, IMPORT_QUEUE_NAME, importRecord, {
    jobId: changes.state === 'undoing' ? `undo-${id}` : id,
  });
  return serializeImport(context, importRecord);
}

/** Repeating the request changes nothing, so a client can retry after a lost response. */
export function startImport(requestContext, id, options) {
  return runInTransaction(requestContext, async (context) => {
    const importRecord = await getVisibleImport(context, id, { lock: true });

    if (importRecord.state === 'draft') {
      const values = await applyOptions(context, importRecord, options);
      await recordAuditEvent(context, {
        entity: 'imports',
        op: 'create',
        recordId: id,
        newValues: { name: importRecord.fileName, rowCount: importRecord.rowCount },
      });
      return saveAndEnqueue(context, importRecord, { ...values, state: 'running' });
    }
    if (importRecord.state === 'failed') {
      return saveAndEnqueue(context, importRecord, { state: 'running', finishedAt: null });
    }
    return serializeImport(context, importRecord);
  });
}

export function undoImport(requestContext, id) {
  return runInTransaction(requestContext, async (context) => {
    const importRecord = await getVisibleImport(context, id, { lock: true });

    if (['draft', 'running'].includes(importRecord.state)) {
      throw new ConflictError(
        'IMPORT_NOT_FINISHED',
        `import.state must be "completed" or "failed", received "${importRecord.state}"`,
      );
    }
    if (['undoing', 'undone'].includes(importRecord.state)) {
      return serializeImport(context, importRecord);
    }
    await recordAuditEvent(context, { entity: 'imports', op: 'undo', recordId: id });
    return saveAndEnqueue(context, importRecord, { state: 'undoing' });
  });
}

export function deleteExpiredDrafts() {
  return deleteRowsInBatches('imports', "state = 'draft' AND created_at < $expiredBefore", {
    expiredBefore: subHours(new Date(), DRAFT_TTL_HOURS),
  });
}
