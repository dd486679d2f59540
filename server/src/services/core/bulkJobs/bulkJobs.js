import { isEqual } from 'es-toolkit';
import { Op } from 'sequelize';
import { NIL as NIL_UUID } from 'uuid';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { BulkJob } from '../../../models/BulkJob.js';
import { BulkJobRecord } from '../../../models/BulkJobRecord.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { getActingMember } from '../access/actors.js';
import { buildVisibleListQuery } from '../access/visibleRecords.js';
import { findEntity } from '../records/entityRegistry.js';
import {
  countRecords,
  deleteRecords,
  findRecord,
  findRecords,
  insertRecord,
  updateRecords,
} from '../records/recordStore.js';
import { assertListFilters } from '../records/storedFilters.js';
import { queryRows, runInTransaction } from '../records/transactions.js';
import { getBulkAction } from './bulkActions.js';
import { serializeBulkJob } from './bulkJobResults.js';

export const BULK_JOB_QUEUE_NAME = 'bulk-jobs';

const SELECTION_PAGE_SIZE = 10_000;
const LISTED_JOB_COUNT = 20;

export async function updateBulkJob(context, { id }, values) {
  const [job] = await updateRecords(context, BulkJob, { id }, values);
  return job;
}

function insertJobRecords(context, { id }, { recordIds, isHandPicked }) {
  return queryRows(
    context,
    `INSERT INTO bulk_job_records (workspace_id, bulk_job_id, record_id, is_hand_picked)
     SELECT $workspaceId::uuid, $id::uuid, unnest($recordIds::uuid[]), $isHandPicked::boolean
     ON CONFLICT DO NOTHING`,
    { id, recordIds, isHandPicked },
  );
}

/** Yields the `idField` of every row that matches `where`, a page a statement. */
async function* readIdPages(context, model, idField, where) {
  let ids = [NIL_UUID];
  do {
    const rows = await findRecords(
      context,
      model,
      { [Op.and]: [where, { [idField]: { [Op.gt]: ids.at(-1) } }] },
      { attributes: [idField], order: [idField], limit: SELECTION_PAGE_SIZE },
    );
    ids = rows.map((row) => row[idField]);
    yield ids;
  } while (ids.length === SELECTION_PAGE_SIZE);
}

async function storeMatchingIds(context, job, { model }, where) {
  for await (const recordIds of readIdPages(context, model, 'id', where)) {
    await insertJobRecords(context, job, { recordIds, isHandPicked: false });
  }
}

async function assertDraftExists(context, condition) {
  if (!(await findRecord(context, BulkJob, condition))) {
    throw new ConflictError(
      'SELECTION_CHANGED',
      `previousDraftId must name the current draft, received "${condition.id}"`,
    );
  }
}

/** The copies count as picked by hand, because they need not match the filters of `job`. */
async function copyJobRecords(context, job, bulkJobId) {
  for await (const recordIds of readIdPages(context, BulkJobRecord, 'recordId', { bulkJobId })) {
    await insertJobRecords(context, job, { recordIds, isHandPicked: true });
  }
}

/**
 * Fixes the selection as a draft, so that a record that matches later is never changed. Each page
 * commits by itself; the member learns the draft's id only when it is complete.
 */
export async function createBulkJob(context, { entity: entityName, filters, previousDraftId }) {
  const entity = findEntity(entityName);
  assertListFilters(entity, filters);
  const { where } = buildVisibleListQuery(context, entity, filters);

  const values = { memberId: getActingMember(context).id, entity: entity.name, state: 'draft' };
  if (previousDraftId) {
    await assertDraftExists(context, { ...values, id: previousDraftId });
  }

  const job = await insertRecord(context, BulkJob, { ...values, filters });
  if (previousDraftId) {
    await copyJobRecords(context, job, previousDraftId);
  }
  await storeMatchingIds(context, job, entity, where);
  // pruneExpiredRows deletes a replaced draft's records in batches.
  const earlierDrafts = { ...values, id: { [Op.lt]: job.id } };
  await updateRecords(context, BulkJob, earlierDrafts, { state: 'replaced' });

  const recordCount = await countRecords(context, BulkJobRecord, { bulkJobId: job.id });
  return serializeBulkJob(context, await updateBulkJob(context, job, { recordCount }));
}

async function lockOwnJob(context, id) {
  const memberId = getActingMember(context).id;
  const job = await findRecord(context, BulkJob, { id, memberId }, { lock: true });
  if (!job || job.state === 'replaced') {
    throw new NotFoundError(`BulkJob "${id}" does not exist`);
  }
  return job;
}

async function adjustSelection(context, job, { addedIds = [], excludedIds = [], expectedCount }) {
  await insertJobRecords(context, job, { recordIds: addedIds, isHandPicked: true });
  await deleteRecords(context, BulkJobRecord, { bulkJobId: job.id, recordId: excludedIds });

  const recordCount = await countRecords(context, BulkJobRecord, { bulkJobId: job.id });
  if (recordCount !== expectedCount) {
    throw new ConflictError(
      'SELECTION_CHANGED',
      `expectedCount must be the selection's ${recordCount}, received ${expectedCount}`,
    );
  }
}

async function startDraft(context, job, { name, action, ...selection }) {
  const entity = findEntity(job.entity);
  await getBulkAction(entity, action.type).validateRequest(context, entity, action.values ?? {});
  await adjustSelection(context, job, selection);

  enqueueJobAfterCommit(context, BULK_JOB_QUEUE_NAME, job);
  const recordCount = selection.expectedCount;
  return updateBulkJob(context, job, { name, action, recordCount, state: 'running' });
}

/** A repeated request returns the job that the first one started. */
export function startBulkJob(requestContext, id, input) {
  return runInTransaction(requestContext, async (context) => {
    const job = await lockOwnJob(context, id);
    if (job.state === 'draft') {
      return serializeBulkJob(context, await startDraft(context, job, input));
    }
    if (!isEqual(job.action, input.action)) {
      throw new ConflictError('SELECTION_CHANGED', `BulkJob "${id}" already has another action`);
    }
    return serializeBulkJob(context, job);
  });
}

/** Records that the job has already changed stay changed. */
export function stopBulkJob(requestContext, id) {
  return runInTransaction(requestContext, async (context) => {
    const job = await lockOwnJob(context, id);
    const state = job.state === 'running' ? 'stopped' : job.state;
    return serializeBulkJob(context, await updateBulkJob(context, job, { state }));
  });
}

export async function listBulkJobs(context) {
  const jobs = await findRecords(
    context,
    BulkJob,
    { memberId: getActingMember(context).id, state: { [Op.notIn]: ['draft', 'replaced'] } },
    { order: [['createdAt', 'DESC']], limit: LISTED_JOB_COUNT },
  );

  const serializedJobs = [];
  for (const job of jobs) {
    serializedJobs.push(await serializeBulkJob(context, job));
  }
  return serializedJobs;
}

export function findRunningBulkJobs() {
  const where = { state: 'running' };
  return BulkJob.findAll({ attributes: ['id', 'workspaceId'], where, raw: true });
}
