import { User } from '../../../models/User.js';
import { createSystemActor } from '../../core/access/actors.js';
import { getEnumValues } from '../../core/records/contractSchemas.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { queueMail } from '../outgoing/outgoingMail.js';
import { buildAlertMessage } from './alertMessage.js';

const UNREAD_DELAY_MINUTES = 2;
const MIN_DIGEST_INTERVAL_MINUTES = 10;
const MAX_ALERT_AGE_HOURS = 6;

// A digest covers the notifications up to UNREAD_DELAY_MINUTES before `users.alerts_mailed_at`.
const DUE_ALERTS_SQL = `
  FROM notifications
  JOIN members ON (members.workspace_id, members.id) = (notifications.workspace_id, member_id)
  JOIN workspaces ON workspaces.id = members.workspace_id
  JOIN users ON users.id = members.user_id
  WHERE NOT read AND kind = ANY($kinds::text[])
    AND kind <> ALL(users.muted_email_kinds || users.muted_notification_kinds)
    AND members.active AND users.email_verified AND workspaces.deleted_at IS NULL
    AND notified_at > $now::timestamptz - interval '${MAX_ALERT_AGE_HOURS} hours'
    AND notified_at <= $now::timestamptz - interval '${UNREAD_DELAY_MINUTES} minutes'
    AND (alerts_mailed_at IS NULL OR (
      alerts_mailed_at <= $now::timestamptz - interval '${MIN_DIGEST_INTERVAL_MINUTES} minutes'
      AND notified_at > alerts_mailed_at - interval '${UNREAD_DELAY_MINUTES} minutes'
    ))`;

/** The user's lock keeps two workers from sending the same digest. */
async function queueDigest(context, userId, parameters) {
  const { transaction } = context;
  const user = await User.findByPk(userId, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
    raw: true,
  });
  const notifications = await queryRows(
    context,
    `SELECT notifications.id, kind, title, parent_type AS "parentType", parent_id AS "parentId",
       workspaces.id AS "workspaceId", workspaces.name AS "workspaceName"
     ${DUE_ALERTS_SQL} AND users.id = $userId
     ORDER BY notified_at`,
    { ...parameters, userId },
  );
  if (notifications.length === 0) {
    return;
  }

  await User.update({ alertsMailedAt: parameters.now }, { where: { id: userId }, transaction });
  await queueMail(context, buildAlertMessage(user.email, notifications));
}

/** Emails each user the alerts of all their workspaces that are still unread. */
export async function sendAlertDigests(now = new Date()) {
  const systemContext = { actor: createSystemActor('mail') };
  const parameters = { now, kinds: getEnumValues('EmailedNotificationKind') };
  const users = await queryPendingRows(
    `SELECT users.id, workspaces.id, min(notified_at) ${DUE_ALERTS_SQL}
     GROUP BY users.id, workspaces.id`,
    parameters,
  );

  for (const { id } of users) {
    await runInTransaction(systemContext, (context) => queueDigest(context, id, parameters));
  }
}
