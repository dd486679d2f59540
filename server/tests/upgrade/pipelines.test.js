import { expect, onTestFinished, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

test("an upgrade from 1.1.0 makes each workspace's stages its one pipeline", async () => {
  const database = await createReleaseDatabase('1.1.0');
  onTestFinished(() => database.removeDatabase());
  const expectedRows = await database.queryRows(
    "SELECT workspace_id, 'Sales' AS name, count(*) FROM stages GROUP BY 1 ORDER BY 1",
  );

  await database.applyMigrations();

  const rows = await database.queryRows(
    `SELECT pipelines.workspace_id, pipelines.name, count(*)
     FROM pipelines JOIN stages ON pipeline_id = pipelines.id GROUP BY 1, 2, pipelines.id ORDER BY 1`,
  );
  expect(rows).toEqual(expectedRows);
});
