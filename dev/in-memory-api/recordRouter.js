import { Router } from 'express';
import { hasListRoute } from './contractCheck';
import { sendData, sendError } from './responses';

/** The values that the server sets on a new record, and without which its row cannot render. */
function getInitialValues(entity) {
  const valuesByEntity = {
    activities: { at: new Date().toISOString() },
    suppressions: { reason: 'manual' },
  };
  return valuesByEntity[entity];
}

function splitChanges(changes) {
  return {
    records: changes.filter((change) => !change.isDeleted).map((change) => change.record),
    removedIds: changes.filter((change) => change.isDeleted).map((change) => change.record.id),
  };
}

/** Returns the `changes` of a sync state. */
function groupRecentChanges(allChanges, updatedSince) {
  const recentChanges = allChanges.filter(({ changedAt }) => changedAt > updatedSince);
  const changesByEntity = {};

  for (const entity of new Set(recentChanges.map((change) => change.entity))) {
    const changes = recentChanges.filter((change) => change.entity === entity);
    const hasBulkChanges = changes.some((change) => change.isBulk);
    const page = splitChanges(changes.filter((change) => !change.isBulk));
    changesByEntity[entity] = { ...page, isComplete: !hasBulkChanges, hasBulkChanges };
  }
  return changesByEntity;
}

export function createRecordRouter(records, faults) {
  const resultsByItemId = new Map();

  function applyItem(workspaceId, { id, entity, op, payload }) {
    const error = faults.takeItemRejection();
    if (error) {
      return { id, status: 'rejected', error };
    }

    let record = null;
    if (op === 'delete') {
      records.deleteRecord(workspaceId, entity, payload.id);
    } else if (op === 'restore') {
      record = records.restoreRecord(entity, payload.id);
    } else {
      const initialValues = op === 'create' ? getInitialValues(entity) : {};
      // Only a request has `attachmentIds`.
      const { attachmentIds, ...values } = payload;
      record = records.saveRecord(workspaceId, entity, { ...initialValues, ...values });
    }
    resultsByItemId.set(id, { id, status: 'applied', record });
    return resultsByItemId.get(id);
  }

  function processOutbox({ body: { workspaceId, items } }, response) {
    sendData(
      response,
      items.map((item) => resultsByItemId.get(item.id) ?? applyItem(workspaceId, item)),
    );
  }

  function getSyncState(
    { session: { workspace, member }, query: { scope, updatedSince } },
    response,
  ) {
    const changes = records.listChanges(workspace.id).filter(({ entity }) => hasListRoute(entity));
    const resyncRequired = (scope ?? member.role) !== member.role;
    sendData(response, {
      scope: member.role,
      resyncRequired,
      workspaceUpdatedAt: workspace.updatedAt,
      entities: Object.fromEntries(changes.map(({ entity, changedAt }) => [entity, changedAt])),
      syncedAt: changes.at(-1)?.changedAt,
      changes:
        updatedSince && !resyncRequired ? groupRecentChanges(changes, updatedSince) : undefined,
    });
  }

  function listChanges({ session, params, query: { updatedSince } }, response) {
    const changes = records
      .listChanges(session.workspace.id)
      .filter(({ entity, changedAt }) => entity === params.entity && changedAt > updatedSince);
    const page = splitChanges(changes);

    sendData(response, page.records, {
      removedIds: page.removedIds,
      syncedAt: changes.at(-1)?.changedAt ?? updatedSince,
      nextCursor: null,
    });
  }

  /** Pages through the latest changes first. It applies no filter. */
  function listPage({ session, params, query: { workingSet, limit, cursor = 0 } }, response) {
    const allRecords = records.listRecords(session.workspace.id, params.entity).reverse();
    const listedRecords = workingSet ? allRecords.slice(0, records.workingSetSize) : allRecords;
    const endIndex = Number(cursor) + Number(limit ?? listedRecords.length);

    sendData(response, listedRecords.slice(cursor, endIndex), {
      nextCursor: endIndex < listedRecords.length ? String(endIndex) : null,
      isComplete: listedRecords.length === allRecords.length,
      total: allRecords.length,
    });
  }

  function listRecords(request, response) {
    return request.query.updatedSince
      ? listChanges(request, response)
      : listPage(request, response);
  }

  function getRecord({ params }, response) {
    const record = records.findRecord(params.entity, params.id);
    return record ? sendData(response, record) : sendError(response, 404, 'NOT_FOUND');
  }

  return Router()
    .post('/outbox', processOutbox)
    .get('/sync/state', getSyncState)
    .get('/duplicates', (_request, response) => sendData(response, { pairs: [], nextCursor: null }))
    .get('/:entity', listRecords)
    .get('/:entity/:id', getRecord);
}
