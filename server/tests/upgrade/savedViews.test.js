import { afterAll, beforeAll, expect, test } from 'vitest';
import { assertListFilters } from '../../src/services/core/records/storedFilters.js';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

let database;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test('an upgrade from 1.1.0 keeps a saved view as a valid private view of leads', async () => {
  const [savedView] = await database.queryRows('SELECT entity, shared, filters FROM saved_views');

  expect(savedView).toMatchObject({ entity: 'leads', shared: false });
  expect(() => assertListFilters({ name: 'leads' }, savedView.filters)).not.toThrow();
});
