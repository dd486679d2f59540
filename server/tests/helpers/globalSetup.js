import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

export async function setup(project) {
  const databaseUrls = await Promise.all(
    Array.from({ length: project.config.maxWorkers }, createTemporaryDatabase),
  );
  project.provide('databaseUrls', databaseUrls);

  return () => Promise.all(databaseUrls.map(dropDatabase));
}
