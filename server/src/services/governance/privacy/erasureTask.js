import { isEmptyObject, isEqual, pick, pickBy } from 'es-toolkit';
import { Erasure } from '../../../models/Erasure.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { deleteRecords, findRecord, updateRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { decryptJson } from '../../core/secrets/encryption.js';
import { buildCascadeContext } from '../../core/trash/trashBatches.js';
import { PERSONAL_TABLES } from './personalTables.js';
import { createRedactor } from './redaction.js';
import { eraseJobErrors, eraseStoredResponses } from './sharedStores.js';
import { scanTablePage } from './tableScan.js';

/** A request works on its erasure for this long, and then leaves it to the job. */
export const ERASURE_REQUEST_DURATION_MS = 5000;

async function eraseRow(context, table, subject, { row, isOwn }) {
  const { model, textFields = [], eraseOwnRow = () => null, eraseMention = () => ({}) } = table;
  const key = pick(row, model.primaryKeyAttributes);

  const values = isOwn ? eraseOwnRow(row, subject) : eraseMention(row, subject);
  if (!values) {
    await deleteRecords(context, model, key);
    return;
  }

  const { redactOwnValue, redactMentions } = subject.redactor;
  const redactValue = isOwn ? redactOwnValue : redactMentions;
  const changes = pickBy(
    { ...redactValue(pick(row, textFields)), ...values },
    (value, field) => !isEqual(value, row[field]),
  );
  if (!isEmptyObject(changes)) {
    await updateRecords(context, model, key, changes);
  }
}

/** Phones also hold derived names, reports and files, which the change feed does not replace. */
async function requireResync(context) {
  await queryRows(context, 'UPDATE workspaces SET updated_at = now() WHERE id = $workspaceId');
  await queryRows(
    context,
    'UPDATE sync_clocks SET epoch = gen_random_uuid() WHERE workspace_id = $workspaceId',
  );
}

async function completeErasure(context, { id, createdAt }, subject) {
  await eraseStoredResponses(context, subject);
  await eraseJobErrors(context, subject);

  const completedAt = new Date();
  const values = { encryptedPerson: null, tableName: null, lastKey: null, completedAt };
  await updateRecords(context, Erasure, { id }, values);

  if (completedAt - createdAt >= ERASURE_REQUEST_DURATION_MS) {
    await notifyMember(buildSystemContext(context, 'maintenance'), context.actor.member?.id, {
      kind: 'erasure_completed',
      title: context.workspace.name,
    });
  }
  await requireResync(context);
}

/**
 * Erases one page of one table in each batch.
 * @type {import('../../core/batchTasks/batchTasks.js').BatchTaskDefinition}
 */
export const ERASURE_TASK = {
  name: 'erase-person',
  async runBatch(actorContext, { id }) {
    const context = buildCascadeContext(actorContext);
    const erasure = await findRecord(context, Erasure, { id, completedAt: null }, { lock: true });
    if (!erasure) {
      return false;
    }

    const person = decryptJson(context, erasure.encryptedPerson);
    const subject = { person, redactor: createRedactor(person), erasedAt: erasure.createdAt };
    const tableIndex = PERSONAL_TABLES.findIndex(
      ({ model }) => model.tableName === erasure.tableName,
    );
    const table = PERSONAL_TABLES[tableIndex];
    const { matches, lastKey } = await scanTablePage(context, table, subject, erasure.lastKey);
    for await (const match of matches) {
      await eraseRow(context, table, subject, match);
    }

    const nextTable = lastKey ? table : PERSONAL_TABLES[tableIndex + 1];
    if (!nextTable) {
      await completeErasure(context, erasure, subject);
      return false;
    }
    await updateRecords(
      context,
      Erasure,
      { id },
      { tableName: nextTable.model.tableName, lastKey },
    );
    return true;
  },
};
