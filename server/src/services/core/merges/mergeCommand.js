/**
 * Declares the command that merges two records of `entityName`.
 * @returns {import('../records/entityRegistry.js').Entity}
 */
export function defineMergeCommand({ name, schemaName, entityName, permission, mergeRecords }) {
  return {
    name,
    schemaName,
    result: { entityName, idField: 'survivorId' },
    payloadReferences: [
      { field: 'survivorId', entity: entityName },
      { field: 'duplicateId', entity: entityName },
    ],
    permissions: { create: permission },
    operations: { create: mergeRecords },
  };
}
