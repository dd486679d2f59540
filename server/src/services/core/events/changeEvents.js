/**
 * @typedef {object} ChangeEvent
 * @property {string} entity The entity's name.
 * @property {'create' | 'update' | 'delete'} op
 * @property {object | null} before The whole stored row, or null for "create". A row can hold
 *   secrets: pass on only getTrackedValues or serializeRecord of it.
 * @property {object | null} after Null for "delete".
 * @property {object} actor `context.actor`.
 *
 * @typedef {object} ChangeListener
 * @property {string[]} [entityNames] By default, it listens to every entity.
 * @property {(context: object, events: ChangeEvent[]) => Promise<void>} handleChanges Receives the
 *   events of one statement: at least one, all with the same `entity` and `op`.
 */

let changeListeners = [];

/** @param {ChangeListener[]} listeners */
export function registerChangeListeners(listeners) {
  changeListeners = listeners;
}

/** Calls the listeners inside the write's transaction. Only the record store publishes. */
export async function publishChangeEvents(context, entityName, op, changes) {
  if (changes.length === 0) {
    return;
  }
  const { actor, transaction } = context;
  if (!actor || !transaction) {
    throw new TypeError(
      `context.actor and context.transaction are required to ${op} ${entityName}`,
    );
  }

  const events = changes.map(({ before = null, after = null }) => ({
    entity: entityName,
    op,
    before,
    after,
    actor,
  }));
  for (const { entityNames, handleChanges } of changeListeners) {
    if (!entityNames || entityNames.includes(entityName)) {
      await handleChanges(context, events);
    }
  }
}
