import { literal, Transaction } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { CustomField } from '../../../models/CustomField.js';
import { startBatchTask } from '../batchTasks/batchTasks.js';
import { publishEvent } from '../events/domainEvents.js';
import { lockDependents } from '../records/dependents.js';
import { findEntity, listRecordEntities } from '../records/entityRegistry.js';
import {
  findRecord,
  pickChangedValues,
  updateRecordBatch,
  updateRecords,
} from '../records/recordStore.js';
import { BULK_BATCH_SIZE, escapeBindMarkers } from '../records/transactions.js';
import { replaceFormerOptions } from './formerOptions.js';

/**
 * Returns the field's `formerOptions` once it has `options`. It ignores a rename that those do not
 * reflect, as when they lost a conflict.
 */
export function buildFormerOptions(customField, options, renamedOptions) {
  const renames = renamedOptions
    .map(({ from, to }) => ({ from, to: to?.trim() }))
    .filter(({ from }) => customField.options.includes(from) && !options.includes(from))
    .filter(({ to }) => options.includes(to));

  const earlierRenames = customField.formerOptions
    .filter(({ from }) => !options.includes(from))
    .map(({ from, to }) => ({ from, to: renames.find((rename) => rename.from === to)?.to ?? to }));
  return [...earlierRenames, ...renames];
}

async function renameInDependents(context, customField) {
  const entities = listRecordEntities().filter(({ dependent }) => dependent?.customFieldClauses);

  for (const entity of entities) {
    for (const record of await lockDependents(context, entity, customField.id)) {
      const changes = pickChangedValues(record, replaceFormerOptions(entity, record, customField));
      if (Object.keys(changes).length > 0) {
        await updateRecords(context, entity.model, { id: record.id }, changes);
      }
    }
  }
}

async function renameValueBatch(context, { id }) {
  const customField = await findRecord(
    context,
    CustomField,
    { id },
    { lock: Transaction.LOCK.KEY_SHARE },
  );
  if (!customField) {
    return false;
  }

  const { entity, formerOptions } = customField;
  const currentByFormerName = Object.fromEntries(formerOptions.map(({ from, to }) => [from, to]));
  const namesSql = `${sequelize.escape(JSON.stringify(currentByFormerName))}::jsonb`;
  const idSql = sequelize.escape(id);
  const valueSql = `(custom_fields ->> ${idSql})`;

  const renamedRecords = await updateRecordBatch(
    context,
    findEntity(entity).model,
    literal(`${namesSql} ? ${valueSql}`),
    {
      customFields: literal(
        escapeBindMarkers(
          `custom_fields || jsonb_build_object(${idSql}, ${namesSql} -> ${valueSql})`,
        ),
      ),
    },
  );

  const hasMoreValues = renamedRecords.length === BULK_BATCH_SIZE;
  if (!hasMoreValues) {
    await publishEvent(context, 'options_renamed', customField);
  }
  return hasMoreValues;
}

export const OPTION_RENAME_TASK = { name: 'option-rename', runBatch: renameValueBatch };

export async function applyOptionRenames(context, customField) {
  await renameInDependents(context, customField);
  await startBatchTask(context, OPTION_RENAME_TASK, { id: customField.id });
}
