import { generateId } from '../utils/ids';
import { listEffects, mergeValues } from './outboxItems';

/** Forms hold "" where a record holds null, and the two mean the same. */
function isSameValue(firstValue, secondValue) {
  return JSON.stringify(firstValue ?? '') === JSON.stringify(secondValue ?? '');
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

/**
 * The one write path. Each function resolves once its outbox item is stored, online or not.
 *
 * Options shared by createRecord and updateRecord:
 * - `localValues`: values that the server will set, shown until it answers and never sent.
 * - `sideEffects`: RecordChange objects for other records that the server will change.
 */
export function createRecordEdits({ outbox, requestSync }) {
  async function enqueueChange(change) {
    await outbox.addItem(change);
    requestSync();
  }

  function enqueueRecordChange(change, { localValues, sideEffects = [] } = {}) {
    const { entity, op, payload } = change;
    const ownEffect = { entity, op, payload: { ...localValues, ...payload } };
    return enqueueChange({ ...change, effects: [ownEffect, ...sideEffects] });
  }

  /** Editing a record is how the user fixes its rejected create, or its rejected field values. */
  async function amendRejectedItems(recordId, changes) {
    const rejectedItems = outbox
      .listItems()
      .filter((item) => item.error && item.payload.id === recordId);

    for (const item of rejectedItems) {
      if (item.op === 'create' || Object.keys(changes).some((field) => field in item.payload)) {
        const [ownEffect, ...sideEffects] = listEffects(item);
        await outbox.updateItem(item.id, {
          payload: mergeValues(item.payload, changes),
          effects: [
            { ...ownEffect, payload: mergeValues(ownEffect.payload, changes) },
            ...sideEffects,
          ],
          error: undefined,
        });
      }
    }
  }

  return {
    /** Returns the new record's id. */
    async createRecord(entity, values, options) {
      const payload = { id: generateId(), ...values };
      await enqueueRecordChange({ entity, op: 'create', payload }, options);
      return payload.id;
    },

    /** `record` is the version that the user edited; only values that differ from it are sent. */
    async updateRecord(entity, record, values, options) {
      const { changes, baseValues } = diffValues(record, values);
      if (Object.keys(changes).length === 0) {
        return;
      }
      await amendRejectedItems(record.id, changes);

      const payload = { id: record.id, ...changes };
      await enqueueRecordChange({ entity, op: 'update', payload, baseValues, record }, options);
    },

    /** `options.values` are extra payload fields, such as the destination of a stage's deals. */
    deleteRecord(entity, record, { values, ...options } = {}) {
      return enqueueRecordChange(
        { entity, op: 'delete', payload: { id: record.id, ...values }, record },
        options,
      );
    },

    /** Queues a command such as "lead-conversions". `record` is the record that it is about. */
    submitCommand(entity, payload, { effects, record }) {
      return enqueueChange({ entity, op: 'create', payload, effects, record });
    },
  };
}
