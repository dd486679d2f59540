import { isUndefined, omitBy } from 'es-toolkit';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { normalizeTags } from '../../core/records/normalization.js';
import { generateRecordId } from '../../core/records/recordStore.js';
import { addError } from '../importRows/entryIssues.js';

function addImportTag(tags, { tag }) {
  return normalizeTags([...tags, tag ?? '']);
}

/** Returns the record's values that the row has, and adds the row's issues to `entry`. */
export function readRecordValues(importer, importRecord, entry, file) {
  const { tags = [], customFields, createdAt, owner: ownerId } = entry.values;
  const values = importer.readValues(entry, file);

  if (!matchesSchema('Tags', addImportTag(tags, importRecord))) {
    addError(entry, 'TOO_MANY_TAGS');
  }
  if (entry.row.cells.length > importRecord.columns.length) {
    addError(entry, 'TOO_MANY_CELLS');
  }
  return omitBy({ tags, customFields, createdAt, ownerId, ...values }, isUndefined);
}

/**
 * Copies what an importer changes, because a transaction can run more than once.
 * @returns {import('../importers/importers.js').Draft}
 */
export function buildDraft({ identityFields = [] }, { entry, values }) {
  const { errors, warnings, unusedValues } = entry;
  return {
    id: generateRecordId(),
    identityFields,
    values: { ...values },
    entry: {
      ...entry,
      errors: [...errors],
      warnings: [...warnings],
      unusedValues: [...unusedValues],
    },
  };
}

export function addDefaults(importer, values) {
  return { ...importer.buildDefaults?.(values), ...values };
}

export function buildNewValues({ editedAt }, importer, importRecord, { id, values }) {
  return {
    id,
    importId: importRecord.id,
    ...addDefaults(importer, values),
    tags: addImportTag(values.tags, importRecord),
    createdAt: values.createdAt < editedAt ? values.createdAt : editedAt,
  };
}
