import { DataTypes } from 'sequelize';
import { expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { Attachment } from '../../../src/models/Attachment.js';
import { findEntityByModel } from '../../../src/services/core/records/entityRegistry.js';
import { listReferencesTo } from '../../../src/services/core/records/references.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import { listTrashableEntities } from '../../../src/services/core/trash/trashEntries.js';

/** Lists the models whose rows the trash stores as JSON. */
function listCopiedModels() {
  const models = new Set(listTrashableEntities().map(({ model }) => model));
  for (const model of models) {
    const entity = findEntityByModel(model);
    for (const reference of entity ? listReferencesTo(entity) : []) {
      if (reference.onDelete === 'cascade' && reference.model !== Attachment) {
        models.add(reference.model);
      }
    }
  }
  return [...models].map((model) => [model.tableName, model]);
}

test('the contract lists the entities that have a trash', () => {
  const names = listTrashableEntities().map(({ name }) => name);

  expect(openApiDocument.components.schemas.TrashEntity.enum.toSorted()).toEqual(names.sort());
});

test.each(listCopiedModels())('the trash can copy every column of %s', async (tableName, model) => {
  const copiedColumns = Object.values(model.getAttributes())
    .filter(({ type }) => !(type instanceof DataTypes.BLOB))
    .map(({ field }) => field);

  const writableColumns = await queryRows(
    {},
    `SELECT attname AS name FROM pg_attribute
     WHERE attrelid = $tableName::regclass AND attnum > 0 AND NOT attisdropped
       AND attgenerated = '' AND attidentity <> 'a'`,
    { tableName },
  );

  expect(copiedColumns.sort()).toEqual(writableColumns.map(({ name }) => name).sort());
});
