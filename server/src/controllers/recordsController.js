import { NotFoundError } from '../errors.js';
import { findEntity } from '../services/core/records/entityRegistry.js';
import * as visibleRecords from '../services/core/access/visibleRecords.js';
import { listChangedRecords } from '../services/core/sync/changeFeed.js';
import * as directWrites from '../services/core/sync/directWrites.js';
import { listWorkingSet } from '../services/core/sync/workingSet.js';
import { sendData } from './responses.js';

function getRecordEntity(entityName) {
  const entity = findEntity(entityName);
  if (!entity?.model) {
    throw new NotFoundError(`Unknown entity "${entityName}"`);
  }
  return entity;
}

function selectListFunction(query) {
  if (query.updatedSince) {
    return listChangedRecords;
  }
  return query.workingSet ? listWorkingSet : visibleRecords.listRecords;
}

export async function listRecords({ context, params, query }, response) {
  const { workingSet, ...parameters } = query;
  const listPage = selectListFunction(query);

  const { data, meta } = await listPage(context, getRecordEntity(params.entityName), parameters);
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
