import { integrationEntity } from '../services/integrations/entities.js';
import * as connection from '../services/integrations/integrationConnection.js';
import * as integrations from '../services/integrations/integrations.js';
import * as skippedRecords from '../services/integrations/skippedRecords.js';
import { runInTransaction } from '../services/records/transactions.js';
import { serializeRecord } from '../services/records/visibleRecords.js';
import { sendData } from './responses.js';

async function sendChangedIntegration({ context, params, body }, response, changeIntegration) {
  const integration = await runInTransaction(context, (changeContext) =>
    changeIntegration(changeContext, params.id, body),
  );
  sendData(response, await serializeRecord(context, integrationEntity, integration));
}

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

export function updateIntegration(request, response) {
  return sendChangedIntegration(request, response, integrations.updateIntegration);
}

export function requestSync(request, response) {
  return sendChangedIntegration(request, response, integrations.requestSync);
}

export function disconnectIntegration(request, response) {
  return sendChangedIntegration(request, response, integrations.disconnectIntegration);
}

export async function listSkippedRecords({ context, params, query }, response) {
  const { data, meta } = await skippedRecords.listSkippedRecords(context, params.id, query);
  sendData(response, data, meta);
}
