// Rewrites the lists in openapi.yaml, and openapi.json, from the files in openapi/ and the entity
// declarations.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bundle } from '@apidevtools/json-schema-ref-parser';
import { parse, parseDocument } from 'yaml';
import { applyDevEnvironment } from '../dev/environment.js';
import { listRecordWriteRoutes } from './recordWriteRoutes.js';

const ROOT_URL = new URL('../openapi.yaml', import.meta.url);
const BUNDLE_URL = new URL('../openapi.json', import.meta.url);
const RESOURCE_DIRECTORY_URL = new URL('../openapi/', import.meta.url);
const ROOT_PATH_BY_SECTION = {
  paths: ['paths'],
  parameters: ['components', 'parameters'],
  responses: ['components', 'responses'],
  schemas: ['components', 'schemas'],
};

async function readResource(fileName) {
  const source = await readFile(new URL(fileName, RESOURCE_DIRECTORY_URL), 'utf8');
  return { fileName, sections: parse(source) };
}

function buildReferences(resources, sectionName) {
  const references = {};
  for (const { fileName, sections } of resources) {
    for (const key of Object.keys(sections[sectionName] ?? {})) {
      if (key in references) {
        throw new Error(`${fileName} redefines ${sectionName} entry "${key}"`);
      }
      references[key] = {
        $ref: `openapi/${fileName}#/${sectionName}/${key.replaceAll('/', '~1')}`,
      };
    }
  }
  return references;
}

/** Joins the files' `enumValues` sections, so that each resource lists only its own values. */
function buildEnumSchemas(resources) {
  const schemas = {};
  for (const { fileName, sections } of resources) {
    for (const [schemaName, values] of Object.entries(sections.enumValues ?? {})) {
      const previousValues = schemas[schemaName]?.enum ?? [];
      const repeatedValue = values.find((value) => previousValues.includes(value));
      if (repeatedValue) {
        throw new Error(`${fileName} repeats ${schemaName} value "${repeatedValue}"`);
      }
      schemas[schemaName] = { type: 'string', enum: [...previousValues, ...values].sort() };
    }
  }
  return schemas;
}

/** The server's modules read their settings and openapi.json on import. They open no connection. */
async function loadEntities() {
  applyDevEnvironment();
  process.env.SMTP_URL ??= 'smtp://unused.invalid';
  const { collectFromFeatures } = await import('../src/features/index.js');
  return collectFromFeatures('entities');
}

function writeRootDocument(document) {
  return writeFile(ROOT_URL, document.toString({ lineWidth: 0 }));
}

function writeBundle(bundledContract) {
  return writeFile(BUNDLE_URL, `${JSON.stringify(bundledContract)}\n`);
}

const fileNames = await readdir(RESOURCE_DIRECTORY_URL);
const resources = await Promise.all(fileNames.sort().map(readResource));
const rootDocument = parseDocument(await readFile(ROOT_URL, 'utf8'));

for (const [sectionName, rootPath] of Object.entries(ROOT_PATH_BY_SECTION)) {
  rootDocument.setIn(rootPath, rootDocument.createNode(buildReferences(resources, sectionName)));
}
for (const [schemaName, schema] of Object.entries(buildEnumSchemas(resources))) {
  rootDocument.setIn([...ROOT_PATH_BY_SECTION.schemas, schemaName], schema);
}
await writeRootDocument(rootDocument);

export const contract = await bundle(fileURLToPath(ROOT_URL));
await writeBundle(contract);

export const entities = await loadEntities();
for (const { path, method, operation } of listRecordWriteRoutes(contract, entities)) {
  const node = rootDocument.createNode(operation, { aliasDuplicateObjects: false });
  rootDocument.setIn(['paths', path, method], node);
  contract.paths[path] = { ...contract.paths[path], [method]: operation };
}
await writeRootDocument(rootDocument);
await writeBundle(contract);
