import { EventEmitter } from 'node:events';
import { sequelize } from '../../../config/database.js';
import { SQLSTATE_DEADLOCK, SQLSTATE_UNIQUE_VIOLATION } from '../../../errors.js';
import { runInTransactionShare } from './poolShares.js';
import { parseStatement, runStatement } from './statements.js';

/**
 * The first parameter of every service function.
 * @typedef {object} Context
 * @property {string} workspaceId
 * @property {object} workspace
 * @property {import('../access/actors.js').Actor} actor
 * @property {import('sequelize').Transaction} [transaction] Set inside runInTransaction.
 * @property {boolean} [skipsNotifications] Set by bulk work that would notify for each record.
 * @property {() => Promise<void>} [yieldIfDue] Set by a long job, which awaits it between batches.
 * @property {boolean} [isRestoration] Set while records return from the trash.
 * @property {number} [contactCandidateLimit] Set by a search that returns only its first results.
 * @property {'allowed' | 'limited'} [formMailState] Set for the work that a public form causes.
 * @property {string} [sessionId] The session of a member's request, which stands for one phone.
 * @property {string} [aliasId] The merged duplicate that a redirected edit was made to.
 * @property {Date} [editedAt] When the user made the edit. Set inside runInTransaction.
 */

export const BULK_BATCH_SIZE = 1000;

const MAX_ATTEMPT_COUNT = 3;

// After a unique violation, the next attempt's duplicate check sees the concurrent row.
const RETRYABLE_SQL_STATES = [SQLSTATE_DEADLOCK, SQLSTATE_UNIQUE_VIOLATION];

/** Emits "commit" with the workspace id. */
export const commitEvents = new EventEmitter();

/**
 * Calls `callback` with a context that has a transaction. The callback can run again after a
 * concurrency failure, so its only side effects must be in the database, in one workspace. A
 * transaction has one connection: await each statement before sending the next.
 */
export async function runInTransaction(context, callback) {
  const editedAt = context.editedAt ?? new Date();

  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      const result = await runInTransactionShare(context, () =>
        sequelize.transaction((transaction) => callback({ ...context, editedAt, transaction })),
      );
      if (context.workspaceId) {
        commitEvents.emit('commit', context.workspaceId);
      }
      return result;
    } catch (error) {
      const isRetryable = RETRYABLE_SQL_STATES.includes(error.parent?.code);
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/** Runs SQL with `$name` parameters and returns its rows. `$workspaceId` is always bound. */
export function queryRows(context, sql, parameters = {}) {
  const { workspaceId } = context;
  return runStatement(context, parseStatement(sql), { workspaceId, ...parameters });
}

/** For a part of a statement with parameters: queryRows reads `$name` inside quoted text too. */
export function escapeBindMarkers(sql) {
  return sql.replace(/\B\$/g, () => '$$');
}

/** Serializes the workspace's transactions that use `lockName`, until this one ends. */
export async function acquireWorkspaceLock(context, lockName) {
  await queryRows(
    context,
    'SELECT pg_advisory_xact_lock(hashtext($workspaceId), hashtext($lockName))',
    { lockName },
  );
}
