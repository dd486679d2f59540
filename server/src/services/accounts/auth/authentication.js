import { ForbiddenError, UnauthorizedError } from '../../../errors.js';
import { Session } from '../../../models/Session.js';
import { createMemberActor } from '../../core/access/actors.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { verifyAccessToken } from './accessTokens.js';

const MEMBERSHIP_JOINS_SQL = `
  LEFT JOIN members
    ON members.user_id = sessions.user_id AND members.workspace_id = $workspaceId AND active
  LEFT JOIN workspaces ON workspaces.id = members.workspace_id AND deleted_at IS NULL`;

const NEEDS_TWO_STEP_SETUP_SQL = `(requires_two_step AND (
  SELECT encrypted_two_step_secret IS NULL FROM users WHERE users.id = sessions.user_id
))`;

function buildSessionEndedError(sessionId) {
  return new UnauthorizedError('UNAUTHENTICATED', `Session "${sessionId}" has ended`);
}

/** Returns the token's session. */
export async function authenticateUser(accessToken) {
  const { sid: sessionId } = verifyAccessToken(accessToken);

  const session = await Session.findByPk(sessionId, { raw: true });
  if (!session) {
    throw buildSessionEndedError(sessionId);
  }
  return session;
}

/**
 * Checks the session and the membership in one query, because every request runs it.
 * @param {{ sid: string, workspaceId: string | null }} claims A verified access token's claims.
 * @returns {Promise<import('../../core/records/transactions.js').Context>}
 */
export async function getMemberContext({ sid: sessionId, workspaceId }) {
  const [row] = await queryPreparedRows(
    { workspaceId },
    `SELECT members.id AS "memberId", sessions.user_id AS "userId", role, email,
       display_name AS "displayName", workspaces.id, name, slug, currency,
       requires_two_step AS "requiresTwoStep",
       ${NEEDS_TWO_STEP_SETUP_SQL} AS "needsTwoStepSetup",
       brand_color AS "brandColor", logo_id AS "logoId", webhook_event_types AS "webhookEventTypes",
       time_zone AS "timeZone", postal_address AS "postalAddress",
       business_hours AS "businessHours", ticket_assignment AS "ticketAssignment",
       ticket_due_hours AS "ticketDueHours", first_reply_hours AS "firstReplyHours",
       pauses_pending_tickets AS "pausesPendingTickets", sends_surveys AS "sendsSurveys",
       workspaces.created_at AS "createdAt", workspaces.updated_at AS "updatedAt"
     FROM sessions ${MEMBERSHIP_JOINS_SQL}
     WHERE sessions.id = $sessionId`,
    { sessionId },
  );
  if (!row) {
    throw buildSessionEndedError(sessionId);
  }

  const { memberId, userId, role, email, displayName, needsTwoStepSetup, ...workspace } = row;
  if (!workspace.id) {
    throw new ForbiddenError(
      'NOT_A_MEMBER',
      `User is not an active member of workspace "${workspaceId}"`,
    );
  }
  if (needsTwoStepSetup) {
    throw new ForbiddenError(
      'TWO_STEP_SETUP_REQUIRED',
      `Workspace "${workspaceId}" requires two-step sign-in, which the user has not enabled`,
    );
  }
  const actor = createMemberActor({ id: memberId, userId, role, email, displayName });
  return { workspaceId, workspace, actor, sessionId };
}

/**
 * Lists the sessions for which getMemberContext would now throw, or return another role.
 * @param {{ id: string, role: string }[]} sessions
 */
export async function listOutdatedSessionIds(workspaceId, sessions) {
  const rows = await queryPreparedRows(
    { workspaceId },
    `SELECT expected.id FROM json_to_recordset($sessions) AS expected (id uuid, role text)
     LEFT JOIN sessions ON sessions.id = expected.id ${MEMBERSHIP_JOINS_SQL}
     WHERE workspaces.id IS NULL OR members.role <> expected.role OR ${NEEDS_TWO_STEP_SETUP_SQL}`,
    { sessions: JSON.stringify(sessions) },
  );
  return rows.map(({ id }) => id);
}

export async function authenticateMember(accessToken) {
  return getMemberContext(verifyAccessToken(accessToken));
}
