import { Op } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { BatchTask } from '../../../models/BatchTask.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { deleteRecords, findRecord, insertRecord, updateRecords } from '../records/recordStore.js';
import { runInTransaction } from '../records/transactions.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';
import { recordBatchFailure } from './batchFailures.js';

/**
 * Work of one edit or schedule that can change any number of rows. A manifest lists it.
 * @typedef {object} BatchTaskDefinition
 * @property {string} name
 * @property {(context: object, payload: object) => Promise<boolean>} runBatch Changes at most about
 *   BULK_BATCH_SIZE rows in `context.transaction`, and returns whether others can remain.
 */

export const BATCH_TASK_QUEUE_NAME = 'batch-tasks';

let definitionsByName = new Map();

/** @param {BatchTaskDefinition[]} definitions */
export function registerBatchTasks(definitions) {
  definitionsByName = new Map(definitions.map((definition) => [definition.name, definition]));
}

/** Leaves every batch to a job, which acts as `context.actor`. `payload` is stored as JSON. */
export async function queueBatchTask(context, { name }, payload) {
  const task = await insertRecord(context, BatchTask, { name, payload, actor: context.actor });
  enqueueJobAfterCommit(context, BATCH_TASK_QUEUE_NAME, task);
}

/** Runs the first batch in the caller's transaction, and leaves any others to a job. */
export async function startBatchTask(context, definition, payload) {
  if (await definition.runBatch(context, payload)) {
    await queueBatchTask(context, definition, payload);
  }
}

/** Starts a schedule's task in each workspace. Its next run retries a workspace that fails. */
export async function startScheduledBatchTasks(workspaceIds, definition) {
  for (const workspaceId of workspaceIds) {
    try {
      const systemContext = await findSystemContext(workspaceId, 'maintenance');
      if (systemContext) {
        await runInTransaction(systemContext, (context) => startBatchTask(context, definition, {}));
      }
    } catch (error) {
      logger.error({ err: error, workspaceId, taskName: definition.name }, 'Cannot start task');
    }
  }
}

export function findPendingBatchTasks() {
  return BatchTask.findAll({
    attributes: ['id', 'workspaceId'],
    where: { [Op.or]: [{ nextAttemptAt: null }, { nextAttemptAt: { [Op.lte]: new Date() } }] },
    raw: true,
  });
}

async function runNextBatch(context, id) {
  const task = await findRecord(context, BatchTask, { id }, { lock: true });
  if (!task) {
    return false;
  }

  const { runBatch } = definitionsByName.get(task.name);
  const hasMoreRows = await runBatch({ ...context, actor: task.actor }, task.payload);
  if (!hasMoreRows) {
    await deleteRecords(context, BatchTask, { id });
  } else if (task.failureCount > 0) {
    await updateRecords(context, BatchTask, { id }, { failureCount: 0, nextAttemptAt: null });
  }
  return hasMoreRows;
}

/** Commits one batch, and returns whether the task has more. */
export async function advanceBatchTask({ id, workspaceId }) {
  const systemContext = await findSystemContext(workspaceId, 'maintenance');
  if (!systemContext) {
    return false;
  }

  try {
    return await runInTransaction(systemContext, (context) => runNextBatch(context, id));
  } catch (error) {
    await runInTransaction(systemContext, (context) => recordBatchFailure(context, id));
    throw error;
  }
}
