import { isEqual } from 'es-toolkit';
import { ConflictError, ValidationError } from '../../../errors.js';
import { CustomField } from '../../../models/CustomField.js';
import { normalizeTags, normalizeValues, toComparableText } from '../records/normalization.js';
import {
  assertBelowRecordLimit,
  findRecords,
  getNextOrder,
  insertRecord,
  saveRecordChanges,
} from '../records/recordStore.js';
import { applyOptionRemovals } from './optionRemovals.js';
import { applyOptionRenames, buildFormerOptions } from './optionRenames.js';

const MAX_CUSTOM_FIELD_COUNT = 200;

/** @param {string} entityName Such as "leads". */
export function listCustomFields(context, entityName, options = {}) {
  return findRecords(
    context,
    CustomField,
    { entity: entityName },
    { order: ['order', 'id'], ...options },
  );
}

/** Names must be unique because they are the column headers of imports and exports. */
async function assertNameUnused(context, { id, entity, name }) {
  const customFields = await listCustomFields(context, entity);
  const existingField = customFields.find(
    (customField) =>
      customField.id !== id && toComparableText(customField.name) === toComparableText(name),
  );
  if (existingField) {
    const message = `A custom field of "${entity}" with name "${name}" already exists`;
    throw new ConflictError('DUPLICATE_NAME', message, [{ field: 'name', message }]);
  }
}

function normalizeOptions(type, options = []) {
  if (type !== 'choice') {
    return [];
  }

  const uniqueOptions = normalizeTags(options);
  if (uniqueOptions.length === 0) {
    throw new ValidationError(
      'OPTIONS_REQUIRED',
      'options',
      'options must not be empty for type "choice"',
    );
  }
  return uniqueOptions;
}

export async function createCustomField(context, input) {
  const values = {
    order: await getNextOrder(context, CustomField),
    ...normalizeValues(input),
    options: normalizeOptions(input.type, input.options),
  };
  await assertBelowRecordLimit(context, CustomField, MAX_CUSTOM_FIELD_COUNT);
  await assertNameUnused(context, values);

  return insertRecord(context, CustomField, values);
}

export async function updateCustomField(context, customField, { renamedOptions = [], ...input }) {
  const changes = normalizeValues(input);
  if (changes.options) {
    changes.options = normalizeOptions(customField.type, changes.options);
    changes.formerOptions = buildFormerOptions(customField, changes.options, renamedOptions);
  }
  await assertNameUnused(context, { ...customField, ...changes });

  const savedField = await saveRecordChanges(context, CustomField, customField, changes);
  if (!isEqual(savedField.formerOptions, customField.formerOptions)) {
    await applyOptionRenames(context, savedField);
  }
  await applyOptionRemovals(context, savedField, customField.options);
  return savedField;
}
