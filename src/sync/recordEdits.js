import { findCommandResult } from '../api/entityDeclarations';
import { generateId } from '../utils/ids';
import { amendBlockedItems, discardItem, moveActivitiesToSubject } from './outboxCorrections';
import { listActionItems, listCommandActivities, listCreatedIds } from './outboxItems';

// The screen shows an edit before its request is built, and consecutive edits share one request.
const PUSH_DELAY_MS = 100;

/** Forms hold "" or [] where a record holds nothing, and these mean the same. */
function isSameValue(firstValue, secondValue) {
  const serializeValue = (value) => JSON.stringify(value?.length === 0 ? '' : (value ?? ''));
  return serializeValue(firstValue) === serializeValue(secondValue);
}

/** Returns the entries of `values` that differ from `record`, and their previous values. */
function diffValues(record, values) {
  const changes = {};
  const baseValues = {};

  for (const [field, value] of Object.entries(values)) {
    if (field === 'customFields') {
      const nestedDiff = diffValues(record.customFields ?? {}, value ?? {});
      if (Object.keys(nestedDiff.changes).length > 0) {
        changes.customFields = nestedDiff.changes;
        baseValues.customFields = nestedDiff.baseValues;
      }
    } else if (value !== undefined && !isSameValue(value, record[field])) {
      changes[field] = value;
      baseValues[field] = record[field] ?? null;
    }
  }
  return { changes, baseValues };
}

function addEffects(change, { localValues, sideEffects = [], isDisposable, uploads } = {}) {
  const { entity, op, payload } = change;
  const ownEffect = { entity, op, payload: { ...localValues, ...payload } };
  return { ...change, isDisposable, uploads, effects: [ownEffect, ...sideEffects] };
}

/**
 * The one write path. Each function resolves once its outbox item is stored, online or not.
 *
 * Options shared by createRecord and updateRecord:
 * - `localValues`: values that the server will set, shown until it answers and never sent.
 * - `sideEffects`: RecordChange objects for other records that the server will change.
 * - `isDisposable` and `uploads`: see OutboxItem.
 */
export function createRecordEdits({ outbox, requestSync, actionId }) {
  const createActionEdits = (id) => createRecordEdits({ outbox, requestSync, actionId: id });

  async function enqueueChanges(changes) {
    if (changes.length > 0) {
      const sharedId = actionId ?? (changes.length > 1 ? generateId() : undefined);
      await outbox.addItems(changes.map((change) => ({ ...change, actionId: sharedId })));
      setTimeout(requestSync, PUSH_DELAY_MS);
    }
  }

  function listRejectedCreates(entity) {
    return outbox
      .listItems()
      .filter((item) => item.error && item.entity === entity && item.op === 'create');
  }

  async function discardAndSync(item) {
    await discardItem(outbox, item);
    requestSync();
  }

  /** Sets the same `values` on each of `records`, with one update of the screens. */
  async function updateRecords(entity, records, values, options) {
    const updates = [];
    for (const record of records) {
      const { changes, baseValues } = diffValues(record, values);
      if (Object.keys(changes).length > 0) {
        await amendBlockedItems(outbox, record.id, changes);
        const payload = { id: record.id, ...changes };
        updates.push(addEffects({ entity, op: 'update', payload, baseValues, record }, options));
      }
    }
    await enqueueChanges(updates);
  }

  return {
    updateRecords,
    discardItem: discardAndSync,

    /** Calls `makeEdits(edits)`. What it queues through `edits` is one pending change. */
    groupEdits: (makeEdits) => makeEdits(createActionEdits(actionId ?? generateId())),

    /** Returns the new record's id. */
    async createRecord(entity, values, options) {
      const payload = { id: generateId(), ...values };
      await enqueueChanges([addEffects({ entity, op: 'create', payload }, options)]);
      return payload.id;
    },

    /** `record` is the version that the user edited; only values that differ from it are sent. */
    updateRecord: (entity, record, values, options) =>
      updateRecords(entity, [record], values, options),

    /** `options.values` are extra payload fields, such as a deleted stage's replacement. */
    deleteRecord(entity, record, { values, ...options } = {}) {
      // The server never had this record, so a delete item would wait for its create forever.
      const rejectedCreate = listRejectedCreates(entity).find(
        (item) => item.payload.id === record.id,
      );
      if (rejectedCreate) {
        return discardAndSync(rejectedCreate);
      }

      const payload = { id: record.id, ...values };
      return enqueueChanges([addEffects({ entity, op: 'delete', payload, record }, options)]);
    },

    /** Takes a deleted record out of the trash. The deletion may be unsent, or its outcome unknown. */
    restoreRecord(entity, record) {
      const effects = [{ entity, op: 'create', payload: record }];
      return enqueueChanges([
        { entity, op: 'restore', payload: { id: record.id }, record, effects },
      ]);
    },

    /**
     * Queues a command such as "lead-conversions". `record` is the record that it is about. It
     * replaces the same command for that record if the server rejected it.
     */
    async submitCommand(entity, payload, { effects, record }) {
      const replacedItems = listRejectedCreates(entity).filter(
        (item) => item.record.id === record.id,
      );
      await outbox.addItems([{ entity, op: 'create', payload, effects, record, actionId }]);
      await outbox.removeItems(replacedItems);
      requestSync();
    },

    /** Replaces the values of an unsent command. A record that it still creates must keep its id. */
    async amendCommand(item, payload, { effects }) {
      const createdIds = listCreatedIds({ effects });
      const orphanedItems = listCommandActivities(outbox.listItems(), item).filter(
        (activityItem) => !createdIds.includes(activityItem.payload.parentId),
      );
      await moveActivitiesToSubject(outbox, item, orphanedItems);

      const { entityName, idField } = findCommandResult(item.entity);
      const sharedId = item.actionId ?? item.id;
      await outbox.updateItem(item.id, { payload, effects, actionId: sharedId, error: undefined });

      // The server ignores the new payload if it has applied the old one, so an update repeats it.
      if (!item.error) {
        const result = { ...item.payload, id: payload[idField] };
        await createActionEdits(sharedId).updateRecord(entityName, result, payload);
      }
      requestSync();
    },

    async retryItem(item) {
      const rejectedItems = listActionItems(outbox.listItems(), item).filter(({ error }) => error);
      for (const { id } of rejectedItems) {
        await outbox.updateItem(id, { error: undefined });
      }
      requestSync();
    },
  };
}
