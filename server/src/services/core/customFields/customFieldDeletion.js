import { literal } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { CustomField } from '../../../models/CustomField.js';
import { startBatchTask } from '../batchTasks/batchTasks.js';
import { findEntity } from '../records/entityRegistry.js';
import { deleteRecords, updateRecordBatch } from '../records/recordStore.js';
import { BULK_BATCH_SIZE } from '../records/transactions.js';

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

export const FIELD_DELETION_TASK = { name: 'custom-field-deletion', runBatch: clearValueBatch };

export async function deleteCustomField(context, { id, entity }) {
  await deleteRecords(context, CustomField, { id });
  await startBatchTask(context, FIELD_DELETION_TASK, { id, entity });
}
