import * as erasures from '../services/governance/privacy/erasures.js';
import {
  generateHtmlExport,
  generateJsonExport,
} from '../services/governance/privacy/exportFormats.js';
import * as personExport from '../services/governance/privacy/personExport.js';
import { sendFileStream } from './fileResponses.js';
import { sendData } from './responses.js';

const GENERATOR_BY_FORMAT = { html: generateHtmlExport, json: generateJsonExport };

export async function lookUpPerson({ context, body }, response) {
  sendData(response, await erasures.lookUpPerson(context, body));
}

export async function exportPerson({ context, body }, response) {
  const { format = 'json', ...personKey } = body;
  const result = await personExport.exportPerson(context, personKey);
  const chunks = GENERATOR_BY_FORMAT[format](context, result);
  await sendFileStream(response, `personal-data.${format}`, [chunks]);
}

export async function listErasures({ context }, response) {
  sendData(response, await erasures.listErasures(context));
}

export async function erasePerson({ context, body }, response) {
  sendData(response, await erasures.erasePerson(context, body));
}
