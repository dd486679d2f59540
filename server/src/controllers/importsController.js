import * as importResults from '../services/dataTransfer/imports/importResults.js';
import * as imports from '../services/dataTransfer/imports/imports.js';
import { sendCsvFile } from './fileResponses.js';
import { sendData } from './responses.js';

export async function listImports({ context, query }, response) {
  const { data, meta } = await imports.listImports(context, query);
  sendData(response, data, meta);
}

export async function createImport({ context, body, file }, response) {
  const upload = { ...body, fileName: file.originalname, content: file.buffer };
  sendData(response, await imports.createImport(context, upload));
}

export async function getImport({ context, params }, response) {
  sendData(response, await imports.getImport(context, params.id));
}

export async function getImportValues({ context, params, query }, response) {
  sendData(response, await imports.getImportValues(context, params.id, query));
}

export async function startImport({ context, params, body = {} }, response) {
  sendData(response, await imports.startImport(context, params.id, body));
}

export async function undoImport({ context, params }, response) {
  sendData(response, await imports.undoImport(context, params.id));
}

export async function listImportRows({ context, params, query }, response) {
  const { data, meta } = await importResults.listImportRows(context, params.id, query);
  sendData(response, data, meta);
}

export async function exportRejectedRows({ context, params }, response) {
  await sendCsvFile(response, await importResults.exportRejectedRows(context, params.id));
}
