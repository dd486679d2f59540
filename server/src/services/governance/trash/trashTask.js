import { isEqual, pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { isTransientDatabaseError, toApiError } from '../../../errors.js';
import { Notification } from '../../../models/Notification.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { findRecord, findRecordByKey, findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { continueRestoring } from '../../core/trash/restoration.js';
import { getRemainingRowCount } from '../../core/trash/trashBatches.js';
import {
  buildActorCondition,
  TRASH_TASK_NAME,
  updateTrashEntry,
} from '../../core/trash/trashEntries.js';
import { continueTrashing } from '../../core/trash/trashing.js';

// Each entry takes a savepoint, and PostgreSQL slows down past 64 of them in a transaction.
export const TRASH_TASK_BATCH_SIZE = 25;

const REQUEST_FIELDS = ['entity', 'state', 'deletedBy', 'restoredBy'];

function buildUnfinishedCondition({ actor }) {
  return {
    [Op.or]: [
      { state: 'trashing', deletedBy: buildActorCondition(actor) },
      { state: 'restoring', restoredBy: buildActorCondition(actor) },
    ],
  };
}

/** One unread notification stands for all the failures of a bulk request. */
async function notifyActor(context, kind, { title }) {
  const memberId = context.actor.member?.id;
  const condition = { kind, read: false, ...(memberId && { memberId }) };

  if (!(await findRecord(context, Notification, condition))) {
    await notifyResponsibleMembers(
      buildSystemContext(context, 'maintenance'),
      { memberIds: [memberId], permission: 'settings.manage' },
      { kind, title },
    );
  }
}

/** A deletion that cannot finish is reverted, and a restore that cannot start stays in the trash. */
async function cancelRequest(context, entry) {
  if (entry.state === 'trashing') {
    await updateTrashEntry(context, entry, { state: 'restoring', restoredBy: entry.deletedBy });
    await notifyActor(context, 'deletion_failed', entry);
  } else {
    await updateTrashEntry(context, entry, { state: 'trashed', restoredBy: null });
    await notifyActor(context, 'restore_failed', entry);
  }
}

async function advanceEntry(context, entry, record) {
  await queryRows(context, 'SAVEPOINT trash_step');
  try {
    // A record that was merged during its deletion leaves its moved rows to the survivor.
    await (entry.state === 'trashing' && record
      ? continueTrashing(context, findEntity(entry.entity), record)
      : continueRestoring(context, entry));
  } catch (error) {
    const isRecordRestored = entry.state === 'restoring' && !entry.fields;
    if ((isRecordRestored && entry.hasFailed) || isTransientDatabaseError(error)) {
      throw error;
    }
    if (!toApiError(error)) {
      logger.error({ err: error, recordId: entry.id }, 'Trash step failed');
    }
    await queryRows(context, 'ROLLBACK TO SAVEPOINT trash_step');
    await (isRecordRestored
      ? updateTrashEntry(context, entry, { hasFailed: true })
      : cancelRequest(context, entry));
  }
}

/** An entry that has failed comes last and alone, so that its retries block no other. */
async function listNextEntries(context) {
  const condition = buildUnfinishedCondition(context);
  const options = { attributes: ['id', ...REQUEST_FIELDS], order: [['deletedAt', 'DESC']] };
  const entries = await findRecords(
    context,
    TrashEntry,
    { ...condition, hasFailed: false },
    { ...options, limit: TRASH_TASK_BATCH_SIZE },
  );
  return entries.length > 0
    ? entries
    : findRecords(context, TrashEntry, condition, { ...options, limit: 1 });
}

/** Skips an entry that has changed since it was listed. A later batch lists it again if it is due. */
async function lockAndAdvanceEntry(context, { id, ...listedRequest }) {
  const { model } = findEntity(listedRequest.entity);
  const record = await findRecordByKey(context, model, { id }, { lock: true });
  const entry = await findRecordByKey(context, TrashEntry, { id }, { lock: true });

  if (entry && isEqual(pick(entry, REQUEST_FIELDS), listedRequest)) {
    await advanceEntry(context, entry, record);
  }
}

/**
 * Finishes the actor's deletions and restores, the latest deletion first.
 * @type {import('../../core/batchTasks/batchTasks.js').BatchTaskDefinition}
 */
export const TRASH_TASK = {
  name: TRASH_TASK_NAME,
  async runBatch(context) {
    const entries = await listNextEntries(context);
    for (const entry of entries) {
      await lockAndAdvanceEntry(context, entry);
      if (getRemainingRowCount(context) === 0) {
        break;
      }
    }
    return entries.length > 0;
  },
};
