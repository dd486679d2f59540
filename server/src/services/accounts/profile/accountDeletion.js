import { ConflictError } from '../../../errors.js';
import { User } from '../../../models/User.js';
import { clearAccountEventClients } from '../../core/history/auditEvents.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { listUserWorkspaces } from '../../core/workspaces/memberLookup.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { requestPublicCode, verifyPublicCode } from '../auth/publicCodes.js';
import { confirmPassword } from '../auth/passwords.js';
import { endAllSessions } from '../auth/sessions.js';
import { assertSecondStep } from '../auth/secondStep.js';
import { reportOpenRecords } from '../workspaces/departures.js';
import { updateUserMemberships } from '../workspaces/members.js';

/** The error's details name each workspace that needs another admin, or deletion, first. */
async function assertNotLastAdmin(userId) {
  const workspaces = await queryRows(
    {},
    `SELECT workspaces.id, workspaces.name
     FROM members JOIN workspaces ON workspaces.id = members.workspace_id
     WHERE user_id = $userId AND role = 'admin' AND active AND deleted_at IS NULL
       AND NOT EXISTS (
         SELECT 1 FROM members AS others
         WHERE others.workspace_id = members.workspace_id AND others.id <> members.id
           AND others.role = 'admin' AND others.active
       )`,
    { userId },
  );
  if (workspaces.length > 0) {
    throw new ConflictError(
      'LAST_ADMIN',
      `User "${userId}" is the last active admin of each workspace in details`,
      workspaces.map(({ id, name }) => ({ field: 'workspace', message: name, recordId: id })),
    );
  }
}

async function reportDeletion({ displayName }, workspaces) {
  for (const { id, memberId } of workspaces) {
    const context = await findSystemContext(id, 'account');
    if (context) {
      await reportOpenRecords(context, { id: memberId, displayName }, 'member_account_deleted');
    }
  }
}

/** Member rows stay, inactive and with only the name, because the team's records refer to them. */
async function deleteUser(user, twoStepCode, client) {
  const userId = user.id;
  // A refusal after the second step would use up its code.
  await assertNotLastAdmin(userId);
  await assertSecondStep(user, twoStepCode, client);
  const workspaces = await listUserWorkspaces({}, userId);

  await queryRows(
    {},
    `DELETE FROM member_mailboxes
     WHERE (workspace_id, member_id) IN (SELECT workspace_id, id FROM members WHERE user_id = $userId)`,
    { userId },
  );
  await clearAccountEventClients({}, userId);
  await updateUserMemberships(userId, { active: false, userId: null, email: '' });
  await runInTransaction({}, async (context) => {
    await endAllSessions(context, userId);
    await User.destroy({ where: { id: userId }, transaction: context.transaction });
  });
  await reportDeletion(user, workspaces);
}

export async function deleteAccount(session, { password, twoStepCode }, client) {
  await deleteUser(await confirmPassword(session, password, 'password'), twoStepCode, client);
}

export function requestDeletionCode(email, client) {
  return requestPublicCode('delete_account', email, client);
}

/** For the public page, whose visitor may have neither the app nor the password. */
export async function deleteAccountByCode({ email, code, twoStepCode }, client) {
  const { user } = await verifyPublicCode('delete_account', { email, code }, client);
  await deleteUser(user, twoStepCode, client);
}
