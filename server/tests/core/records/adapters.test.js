import { expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { collectFromFeatures } from '../../../src/features/index.js';
import { IMPORTERS } from '../../../src/services/dataTransfer/importers/importers.js';

const { schemas } = openApiDocument.components;

function listEntityNames(isIncluded) {
  return collectFromFeatures('entities')
    .filter(isIncluded)
    .map(({ name }) => name)
    .sort();
}

test('the search results have a list for each searchable entity', () => {
  expect(Object.keys(schemas.SearchResults.properties).sort()).toEqual(
    listEntityNames((entity) => entity.isSearchable),
  );
});

test('custom fields can be defined for each entity that stores them', () => {
  expect(schemas.CustomFieldEntity.enum.toSorted()).toEqual(
    listEntityNames(({ model }) => model?.getAttributes().customFields),
  );
});

test('the import entities are those with an importer', () => {
  expect(schemas.ImportEntity.enum.toSorted()).toEqual(
    IMPORTERS.map(({ entityName }) => entityName).sort(),
  );
});

test('the entities with an export path are those with export columns', () => {
  expect(listEntityNames(({ name }) => `/exports/${name}` in openApiDocument.paths)).toEqual(
    listEntityNames((entity) => entity.exportColumns),
  );
});
