import { ConflictError } from '../../../errors.js';
import { User } from '../../../models/User.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { updateUserMemberships } from '../workspaces/members.js';
import { assertPasswordCorrect } from '../auth/passwords.js';
import { endAllSessions } from '../auth/sessions.js';
import { getUser } from '../../core/users/users.js';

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

/** Member rows stay, inactive and with only the name, because the team's records refer to them. */
export async function deleteAccount(userId, password) {
  await assertPasswordCorrect(await getUser(userId), password, 'password');
  await assertNotLastAdmin(userId);

  await queryRows(
    {},
    `DELETE FROM member_mailboxes
     WHERE (workspace_id, member_id) IN (SELECT workspace_id, id FROM members WHERE user_id = $userId)`,
    { userId },
  );
  await updateUserMemberships(userId, { active: false, userId: null, email: '' });
  await runInTransaction({}, async (context) => {
    await endAllSessions(context, userId);
    await User.destroy({ where: { id: userId }, transaction: context.transaction });
  });
}
