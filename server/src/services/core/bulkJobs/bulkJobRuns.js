import { Op } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { isTransientDatabaseError, toApiError } from '../../../errors.js';
import { BulkJob } from '../../../models/BulkJob.js';
import { BulkJobRecord } from '../../../models/BulkJobRecord.js';
import { Member } from '../../../models/Member.js';
import { buildMemberContext } from '../access/actors.js';
import { hasPermission } from '../access/permissions.js';
import { buildVisibleListQuery, findVisibleRecords } from '../access/visibleRecords.js';
import { findEntity } from '../records/entityRegistry.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  getRecord,
  updateRecords,
} from '../records/recordStore.js';
import { queryRows, runInTransaction } from '../records/transactions.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';
import { getBulkAction } from './bulkActions.js';
import { notifyJobAuthor, notifyNewOwner } from './bulkJobNotifications.js';
import { updateBulkJob } from './bulkJobs.js';

// Each record takes a savepoint, and PostgreSQL slows down past 64 of them in a transaction.
export const BULK_JOB_BATCH_SIZE = 50;

function getErrorCode(error) {
  const apiError = toApiError(error);
  if (!apiError) {
    logger.error({ err: error }, 'Bulk action failed');
  }
  return apiError?.code ?? 'INTERNAL_ERROR';
}

/** Returns the error code of a refusal, which leaves the record unchanged, or null. */
async function attemptAction(context, entity, record, { type, values = {} }) {
  await queryRows(context, 'SAVEPOINT bulk_action');
  try {
    await getBulkAction(entity, type).applyAction(context, entity, record, values);
    return null;
  } catch (error) {
    if (isTransientDatabaseError(error)) {
      throw error;
    }
    await queryRows(context, 'ROLLBACK TO SAVEPOINT bulk_action');
    return getErrorCode(error);
  }
}

/** Returns for each of `rows` its locked `record`, or the `errorCode` for which it is skipped. */
async function lockTargets(context, entity, filters, rows) {
  const id = rows.map((row) => row.recordId);
  const records = await findVisibleRecords(context, entity, { id }, { lock: true, order: ['id'] });
  const { where } = buildVisibleListQuery(context, entity, filters);
  const matches = await findRecords(
    context,
    entity.model,
    { [Op.and]: [where, { id }] },
    { attributes: ['id'] },
  );

  return rows.map(({ recordId, isHandPicked }) => {
    const record = records.find((candidate) => candidate.id === recordId);
    if (!record) {
      return { recordId, errorCode: 'NOT_FOUND' };
    }
    const isSelected = isHandPicked || matches.some((match) => match.id === recordId);
    return isSelected ? { recordId, record } : { recordId, errorCode: 'FILTER_MISMATCH' };
  });
}

/** Applies the action to the records of `rows`, and returns the job with its new counts. */
async function applyBatch(context, job, rows) {
  const entity = findEntity(job.entity);
  const appliedIds = [];

  for (const target of await lockTargets(context, entity, job.filters, rows)) {
    const { recordId, record } = target;
    const errorCode =
      target.errorCode ?? (await attemptAction(context, entity, record, job.action));
    if (errorCode) {
      await updateRecords(context, BulkJobRecord, { bulkJobId: job.id, recordId }, { errorCode });
    } else {
      appliedIds.push(recordId);
    }
  }

  await deleteRecords(context, BulkJobRecord, { bulkJobId: job.id, recordId: appliedIds });
  return updateBulkJob(context, job, {
    appliedCount: job.appliedCount + appliedIds.length,
    skippedCount: job.skippedCount + rows.length - appliedIds.length,
    state: rows.length < BULK_JOB_BATCH_SIZE ? 'completed' : 'running',
  });
}

/** The member is read for each batch, so a role change or a deactivation applies at once. */
async function advanceJob(systemContext, job) {
  const member = await getRecord(systemContext, Member, job.memberId);
  const context = { ...buildMemberContext(systemContext, member), skipsNotifications: true };
  if (!member.active || !hasPermission(context, findEntity(job.entity).permissions.read)) {
    return updateBulkJob(context, job, { state: 'stopped' });
  }

  const rows = await findRecords(
    context,
    BulkJobRecord,
    { bulkJobId: job.id, errorCode: null },
    { order: ['recordId'], limit: BULK_JOB_BATCH_SIZE },
  );
  return applyBatch(context, job, rows);
}

/**
 * Commits one batch together with the job's progress, so a restart repeats and omits nothing.
 * @returns {Promise<boolean>} Whether the job has more records.
 */
export async function runBulkJobBatch({ id, workspaceId }) {
  const systemContext = await findSystemContext(workspaceId, 'maintenance');
  if (!systemContext) {
    return false;
  }

  return runInTransaction(systemContext, async (context) => {
    const runningJob = await findRecord(context, BulkJob, { id, state: 'running' }, { lock: true });
    if (!runningJob) {
      return false;
    }

    const job = await advanceJob(context, runningJob);
    if (job.state !== 'running') {
      await notifyJobAuthor(context, job);
      await notifyNewOwner(context, job);
    }
    return job.state === 'running';
  });
}
