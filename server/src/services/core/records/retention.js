import { deleteRowsInBatches } from './bulkDeletion.js';
import { queryRows } from './transactions.js';

const MIN_SESSION_RETENTION_DAYS = 30;
const IDEMPOTENCY_KEY_RETENTION_DAYS = 1;
const MAIL_RETENTION_DAYS = 30;
const WEBHOOK_DELIVERY_RETENTION_DAYS = 7;
const FORM_SUBMISSION_RETENTION_DAYS = 30;
const IMPORT_RETENTION_DAYS = 90;
const BULK_JOB_RETENTION_DAYS = 30;
const BULK_DRAFT_RETENTION_DAYS = 1;
const READ_NOTIFICATION_RETENTION_DAYS = 90;
const UNREAD_NOTIFICATION_RETENTION_DAYS = 180;

// A phone keeps its outbox through an expired session, and an item without a receipt applies again.
const OUTBOX_RECEIPT_RETENTION_DAYS = 730;

function buildAgeCondition(columnName, dayCount) {
  return `${columnName} < now() - interval '${dayCount} days'`;
}

function buildFailedMessageCondition(tableName, idColumnName) {
  return `EXISTS (
    SELECT 1 FROM ${tableName}
    WHERE workspace_id = outgoing_mails.workspace_id AND id = outgoing_mails.${idColumnName}
      AND delivery_status = 'failed'
  )`;
}

// refresh_tokens precedes sessions, because a session expires with its last token.
const EXPIRY_CONDITION_BY_TABLE = {
  verification_codes: 'expires_at < now()',
  public_codes: 'expires_at < now()',
  two_step_setups: 'expires_at < now()',
  refresh_tokens: 'expires_at < now()',
  sessions: `${buildAgeCondition('created_at', MIN_SESSION_RETENTION_DAYS)}
    AND NOT EXISTS (SELECT 1 FROM refresh_tokens WHERE session_id = sessions.id)`,
  idempotency_keys: buildAgeCondition('created_at', IDEMPOTENCY_KEY_RETENTION_DAYS),
  bulk_jobs: `CASE state
    WHEN 'running' THEN false
    WHEN 'replaced' THEN true
    WHEN 'draft' THEN ${buildAgeCondition('created_at', BULK_DRAFT_RETENTION_DAYS)}
    ELSE ${buildAgeCondition('created_at', BULK_JOB_RETENTION_DAYS)} END`,
  webhook_deliveries: `${buildAgeCondition('created_at', WEBHOOK_DELIVERY_RETENTION_DAYS)}
    OR endpoint_id NOT IN (SELECT id FROM webhook_endpoints)`,
  oauth_states: 'expires_at < now()',
  // The copy of a failed message stays, because Retry sends it. A bounce fails a sent message.
  outgoing_mails: `${buildAgeCondition('created_at', MAIL_RETENTION_DAYS)} AND status <> 'queued'
    AND NOT ${buildFailedMessageCondition('ticket_messages', 'ticket_message_id')}
    AND NOT ${buildFailedMessageCondition('activities', 'activity_id')}`,
  form_submissions: buildAgeCondition('created_at', FORM_SUBMISSION_RETENTION_DAYS),
  mail_usage: buildAgeCondition('usage_date', MAIL_RETENTION_DAYS),
  inbound_mails: `${buildAgeCondition('created_at', MAIL_RETENTION_DAYS)} AND status = 'processed'`,
  imports: `${buildAgeCondition('finished_at', IMPORT_RETENTION_DAYS)}
    AND state IN ('completed', 'failed', 'undone')`,
  outbox_receipts: buildAgeCondition('created_at', OUTBOX_RECEIPT_RETENTION_DAYS),
};

// One row of each parent table can have hundreds of thousands of these.
const LARGE_CHILD_TABLES = [
  { tableName: 'bulk_job_records', parentTableName: 'bulk_jobs', columnName: 'bulk_job_id' },
  { tableName: 'import_rows', parentTableName: 'imports', columnName: 'import_id' },
];

/** Precedes the parents' deletion, whose cascade would be one unbounded transaction. */
async function pruneChildRows({ tableName, parentTableName, columnName }) {
  const parents = await queryRows(
    {},
    `SELECT workspace_id AS "workspaceId", id FROM ${parentTableName}
     WHERE ${EXPIRY_CONDITION_BY_TABLE[parentTableName]}`,
  );

  const condition = `workspace_id = $workspaceId AND ${columnName} = $id`;
  for (const parent of parents) {
    await deleteRowsInBatches(tableName, condition, parent);
  }
}

/** Notifications are in the change feed, whose transactions must stay within one workspace. */
async function pruneNotifications() {
  const condition = `CASE
    WHEN read THEN ${buildAgeCondition('updated_at', READ_NOTIFICATION_RETENTION_DAYS)}
    ELSE ${buildAgeCondition('updated_at', UNREAD_NOTIFICATION_RETENTION_DAYS)} END`;
  const rows = await queryRows(
    {},
    `SELECT DISTINCT workspace_id AS "workspaceId" FROM notifications WHERE ${condition}`,
  );

  for (const { workspaceId } of rows) {
    await deleteRowsInBatches('notifications', `workspace_id = $workspaceId AND ${condition}`, {
      workspaceId,
    });
  }
}

export async function pruneExpiredRows() {
  for (const childTable of LARGE_CHILD_TABLES) {
    await pruneChildRows(childTable);
  }
  for (const [tableName, condition] of Object.entries(EXPIRY_CONDITION_BY_TABLE)) {
    await deleteRowsInBatches(tableName, condition);
  }
  await pruneNotifications();
}
