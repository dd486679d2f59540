import { addDays } from 'date-fns/addDays';
import { secondsInHour } from 'date-fns/constants';
import { Op } from 'sequelize';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { Invitation } from '../../../models/Invitation.js';
import { Member } from '../../../models/Member.js';
import { getActingMember } from '../../core/access/actors.js';
import { consumeRateLimit, createSharedRateLimiter } from '../../core/access/rateLimits.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { assertEmailVerified, getUser, normalizeEmail } from '../../core/users/users.js';
import { queueInvitationMail } from '../../mail/outgoing/accountMail.js';
import {
  deleteRecords,
  findRecord,
  getRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { invitationEntity } from './entities.js';
import { joinWorkspace } from './members.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';

const INVITATION_TTL_DAYS = 7;
const MAX_INVITATIONS_PER_HOUR = 500;

const invitationLimiter = createSharedRateLimiter(
  'invitations',
  MAX_INVITATIONS_PER_HOUR,
  secondsInHour,
);

/** Inviting an address again renews its invitation, with the new role. */
export async function inviteMember(requestContext, input) {
  const email = normalizeEmail(input.email);
  await consumeRateLimit(invitationLimiter, getActingMember(requestContext).userId);

  return runInTransaction(requestContext, async (context) => {
    if (await findRecord(context, Member, { email, active: true })) {
      throw new ConflictError('ALREADY_MEMBER', `"${email}" is already an active member`);
    }

    const values = {
      email,
      role: input.role,
      invitedByName: getActingMember(context).displayName,
      expiresAt: addDays(context.editedAt, INVITATION_TTL_DAYS),
    };
    const previousInvitation = await findRecord(context, Invitation, { email }, { lock: true });
    const invitation = previousInvitation
      ? await saveRecordChanges(context, Invitation, previousInvitation, values)
      : await insertRecord(context, Invitation, values);

    await queueInvitationMail(context, invitation, INVITATION_TTL_DAYS);
    return serializeRecord(context, invitationEntity, invitation);
  });
}

export async function resendInvitation(context, invitationId) {
  return inviteMember(context, await getRecord(context, Invitation, invitationId));
}

async function deleteInvitation(context, invitationId) {
  const deletedCount = await deleteRecords(context, Invitation, { id: invitationId });
  if (deletedCount === 0) {
    throw new NotFoundError(`Invitation "${invitationId}" does not exist`);
  }
}

export function revokeInvitation(requestContext, invitationId) {
  return runInTransaction(requestContext, (context) => deleteInvitation(context, invitationId));
}

/** Anyone can register any address, so only a verified user sees its invitations. */
export async function listPendingInvitations(user) {
  if (!user.emailVerified) {
    return [];
  }
  return queryRows(
    {},
    `SELECT invitations.id, role, invited_by_name AS "invitedByName", name AS "workspaceName"
     FROM invitations JOIN workspaces ON workspaces.id = invitations.workspace_id
     WHERE email = $email AND expires_at > now() AND deleted_at IS NULL
     ORDER BY invitations.created_at`,
    { email: user.email },
  );
}

async function getReceivedInvitation(user, invitationId) {
  assertEmailVerified(user);

  const invitation = await Invitation.findOne({
    where: { id: invitationId, email: user.email, expiresAt: { [Op.gt]: new Date() } },
    raw: true,
  });
  const workspaceContext =
    invitation && (await findSystemContext(invitation.workspaceId, 'account'));
  if (!workspaceContext) {
    throw new NotFoundError(
      `Invitation "${invitationId}" does not exist or has expired`,
      'INVITATION_UNAVAILABLE',
    );
  }
  return { invitation, workspaceContext };
}

export async function acceptInvitation(session, invitationId) {
  const user = await getUser(session.userId);
  const { invitation, workspaceContext } = await getReceivedInvitation(user, invitationId);

  return runInTransaction(workspaceContext, async (context) => {
    await deleteInvitation(context, invitationId);
    return joinWorkspace(context, { session, user, role: invitation.role });
  });
}

export async function declineInvitation(session, invitationId) {
  const user = await getUser(session.userId);
  const { workspaceContext } = await getReceivedInvitation(user, invitationId);

  await runInTransaction(workspaceContext, async (context) => {
    await deleteInvitation(context, invitationId);
    await notifyAdmins(context, { kind: 'invitation_declined', title: user.displayName });
  });
}
