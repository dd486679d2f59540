import { NotFoundError } from '../../../errors.js';
import { recordAccountEvent } from '../../core/history/auditEvents.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import {
  deleteSessions,
  endAllSessions,
  endOtherSessions,
  REFRESH_TOKEN_TTL_DAYS,
} from './sessions.js';

/** Lists the current session first. A session was last active when its newest token was issued. */
export function listSessions({ id, userId }) {
  return queryRows(
    {},
    `SELECT id, device_name AS "deviceName", id = $id AS "isCurrent", created_at AS "createdAt",
       coalesce(max(expires_at) - interval '${REFRESH_TOKEN_TTL_DAYS} days', created_at)
         AS "lastActiveAt"
     FROM sessions LEFT JOIN refresh_tokens ON session_id = id
     WHERE user_id = $userId AND (id = $id OR expires_at > now())
     GROUP BY id
     ORDER BY "isCurrent" DESC, "lastActiveAt" DESC`,
    { id, userId },
  );
}

/** Runs `endSessions(context)`, logs it, and returns the number of sessions that it ended. */
function runAuditedLogout(userId, endSessions) {
  return runInTransaction({}, async (context) => {
    const sessionCount = await endSessions(context);
    if (sessionCount > 0) {
      await recordAccountEvent(context, userId, 'device_signed_out');
    }
    return sessionCount;
  });
}

export async function logOutSession(userId, sessionId) {
  const sessionCount = await runAuditedLogout(userId, (context) =>
    deleteSessions(context, userId, { id: sessionId }),
  );
  if (sessionCount === 0) {
    throw new NotFoundError(`Session "${sessionId}" does not exist`);
  }
}

export async function logOutOtherSessions(session) {
  await runAuditedLogout(session.userId, (context) => endOtherSessions(context, session));
}

export async function logOutEverywhere(userId) {
  await runAuditedLogout(userId, (context) => endAllSessions(context, userId));
}
