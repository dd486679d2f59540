import { literal } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { CustomField } from '../../../models/CustomField.js';
import { CustomFieldDeletion } from '../../../models/CustomFieldDeletion.js';
import { findEntity } from '../records/entityRegistry.js';
import { deleteRecords, insertRecord, updateRecordBatch } from '../records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../records/transactions.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';

/** Clears the field on one batch of records, and returns whether others can still hold it. */
async function clearValueBatch(context, { id, entity }) {
  const idSql = sequelize.escape(id);
  const clearedRecords = await updateRecordBatch(
    context,
    findEntity(entity).model,
    literal(`custom_fields ? ${idSql}`),
    { customFields: literal(`custom_fields - ${idSql}`) },
  );
  return clearedRecords.length === BULK_BATCH_SIZE;
}

/** Clears the first batch of values at once, and leaves the rest to clearDeletedFieldValues. */
export async function deleteCustomField(context, customField) {
  await deleteRecords(context, CustomField, { id: customField.id });

  if (await clearValueBatch(context, customField)) {
    await insertRecord(context, CustomFieldDeletion, customField);
  }
}

export async function clearDeletedFieldValues() {
  for (const deletion of await CustomFieldDeletion.findAll({ raw: true })) {
    const context = await findSystemContext(deletion.workspaceId, 'maintenance');
    if (!context) {
      continue;
    }

    let hasMoreValues = true;
    while (hasMoreValues) {
      hasMoreValues = await runInTransaction(context, (batchContext) =>
        clearValueBatch(batchContext, deletion),
      );
    }
    await deleteRecords(context, CustomFieldDeletion, { id: deletion.id });
  }
}
