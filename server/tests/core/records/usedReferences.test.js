import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  findEntity,
  listRecordEntities,
} from '../../../src/services/core/records/entityRegistry.js';
import { hasDeleteRule, listReferencesTo } from '../../../src/services/core/records/references.js';
import { omitUnusedReferences } from '../../../src/services/core/records/usedReferences.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { createNoteFixture } from '../../helpers/trashFixtures.js';

let admin;
let lead;

beforeEach(async () => {
  admin = await createAdminClient();
  lead = await createLeadFixture(admin);
  await createNoteFixture(admin, 'lead', lead);
});

async function listUsedTableNames({ workspace }, entity, ids) {
  const context = { workspaceId: workspace.id };
  const references = listReferencesTo(entity).filter(hasDeleteRule);
  const usedReferences = await omitUnusedReferences(context, references, entity, ids);
  return usedReferences.map(({ model }) => model.tableName);
}

test('keeps only the references that hold one of the ids', async () => {
  const tableNames = await listUsedTableNames(admin, findEntity('leads'), [randomUUID(), lead.id]);

  expect(tableNames).toEqual(['activities']);
});

test('omits a polymorphic reference whose rows name another entity', async () => {
  expect(await listUsedTableNames(admin, findEntity('contacts'), [lead.id])).toEqual([]);
});

test('omits a reference whose rows are in another workspace', async () => {
  const otherAdmin = await createAdminClient();

  expect(await listUsedTableNames(otherAdmin, findEntity('leads'), [lead.id])).toEqual([]);
});

test('omits the references of every entity for an unused id', async () => {
  const tableNames = [];
  for (const entity of listRecordEntities()) {
    tableNames.push(...(await listUsedTableNames(admin, entity, [randomUUID()])));
  }

  expect(tableNames).toEqual([]);
});
