import { findEntity } from '../../core/records/entityRegistry.js';
import { toComparableText } from '../../core/records/normalization.js';

/** A custom field that has the name of a standard column gets a suffix. */
export function getCustomFieldHeader({ entity, name }) {
  const { exportColumns = {} } = findEntity(entity);
  const standardHeaders = Object.keys(exportColumns).map(toComparableText);
  return standardHeaders.includes(toComparableText(name)) ? `${name} (custom)` : name;
}

/** @returns {{ header: string, getCell: (record: object, lookups: object) => unknown }[]} */
export function listExportColumns(standardColumns, customFields) {
  return [
    ...Object.entries(standardColumns).map(([header, getCell]) => ({ header, getCell })),
    ...customFields.map((customField) => ({
      header: getCustomFieldHeader(customField),
      getCell: (record) => record.customFields[customField.id],
    })),
  ];
}
