import { EventEmitter } from 'node:events';

/** Emits "change" with the id of a user or workspace whose connections may have lost access. */
export const accessEvents = new EventEmitter();

/** @param {string} subjectId A user id or a workspace id. */
export function publishAccessChangeAfterCommit({ transaction }, subjectId) {
  transaction.afterCommit(() => accessEvents.emit('change', subjectId));
}
