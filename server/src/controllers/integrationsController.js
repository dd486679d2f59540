import { integrationEntity } from '../services/dataTransfer/integrations/entities.js';
import * as connection from '../services/dataTransfer/integrations/integrationConnection.js';
import * as integrations from '../services/dataTransfer/integrations/integrations.js';
import * as skippedRecords from '../services/dataTransfer/integrations/skippedRecords.js';
import * as writeBackPreview from '../services/dataTransfer/integrations/writeBackPreview.js';
import { serializeRecord } from '../services/core/access/visibleRecords.js';
import { sendData } from './responses.js';

export function listProviders({ app }, response) {
  sendData(response, connection.listIntegrationProviders(app.locals.dependencies.vendors));
}

export async function authorizeIntegration({ app, context, body }, response) {
  const { vendors } = app.locals.dependencies;
  const authorizationUrl = await connection.authorizeIntegration(context, vendors, body);
  sendData(response, { authorizationUrl });
}

export async function connectWithApiToken({ app, context, body }, response) {
  const { vendors } = app.locals.dependencies;
  const integration = await connection.connectWithApiToken(context, vendors, body);
  sendData(response, await serializeRecord(context, integrationEntity, integration));
}

export async function updateIntegration({ context, params, body }, response) {
  const integration = await integrations.updateIntegration(context, params.id, body);
  sendData(response, await serializeRecord(context, integrationEntity, integration));
}

export async function requestSync({ context, params }, response) {
  const integration = await integrations.requestSync(context, params.id);
  sendData(response, await serializeRecord(context, integrationEntity, integration));
}

export async function disconnectIntegration({ context, params }, response) {
  const integration = await integrations.disconnectIntegration(context, params.id);
  sendData(response, await serializeRecord(context, integrationEntity, integration));
}

export async function listSkippedRecords({ context, params, query }, response) {
  const { data, meta } = await skippedRecords.listSkippedRecords(context, params.id, query);
  sendData(response, data, meta);
}

export async function previewWriteBack({ context, params }, response) {
  sendData(response, await writeBackPreview.previewWriteBack(context, params.id));
}
