import { NotFoundError } from '../errors.js';
import { findEntity } from '../services/core/records/entityRegistry.js';
import { assertFieldsExist, pickFields } from '../services/core/records/fieldSelection.js';
import * as visibleRecords from '../services/core/access/visibleRecords.js';
import { listChangedRecords } from '../services/core/sync/changeFeed.js';
import * as directWrites from '../services/core/sync/directWrites.js';
import { runWithPagePermit } from '../services/core/sync/pullSemaphores.js';
import { listWorkingSet } from '../services/core/sync/workingSet.js';
import { sendData } from './responses.js';

function getRecordEntity(entityName) {
  const entity = findEntity(entityName);
  if (!entity?.model) {
    throw new NotFoundError(`Unknown entity "${entityName}"`);
  }
  return entity;
}

async function loadPage(context, entity, { workingSet, ...parameters }) {
  if (!parameters.updatedSince && !workingSet) {
    return visibleRecords.listRecords(context, entity, parameters);
  }

  const loadSyncPage = parameters.updatedSince ? listChangedRecords : listWorkingSet;
  const { data, meta } = await runWithPagePermit(context.workspaceId, parameters.cursor, () =>
    loadSyncPage(context, entity, parameters),
  );
  return { data: pickFields(data, parameters.fields), meta };
}

export async function listRecords({ context, params, query }, response) {
  const entity = getRecordEntity(params.entityName);
  if (query.fields) {
    assertFieldsExist(entity, query.fields);
  }

  const { data, meta } = await loadPage(context, entity, query);
  sendData(response, data, meta);
}

export async function getRecord({ context, params }, response) {
  const entity = getRecordEntity(params.entityName);
  const record = await visibleRecords.getVisibleRecord(context, entity, params.id);
  sendData(response, await visibleRecords.serializeRecord(context, entity, record));
}

// The contract has a write route only for an operation that the entity declares.

export async function createRecord({ context, params, body }, response) {
  const record = await directWrites.createRecord(context, findEntity(params.entityName), body);
  sendData(response.status(201), record);
}

export async function updateRecord({ context, params, body }, response) {
  const entity = findEntity(params.entityName);
  sendData(response, await directWrites.updateRecord(context, entity, params.id, body));
}

export async function deleteRecord({ context, params, query }, response) {
  await directWrites.deleteRecord(context, findEntity(params.entityName), params.id, query);
  sendData(response);
}
