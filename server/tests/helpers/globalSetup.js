import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

export const WORKER_COUNT = 2;

export async function setup(project) {
  const databaseUrls = await Promise.all(
    Array.from({ length: WORKER_COUNT }, createTemporaryDatabase),
  );
  project.provide('databaseUrls', databaseUrls);

  return () => Promise.all(databaseUrls.map(dropDatabase));
}
