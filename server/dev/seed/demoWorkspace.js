import { readFileSync } from 'node:fs';
import { subHours } from 'date-fns/subHours';
import { Session } from '../../src/models/Session.js';
import { User } from '../../src/models/User.js';
import { hashPassword } from '../../src/services/accounts/auth/passwords.js';
import { findUserByEmail } from '../../src/services/core/users/users.js';
import { runInTransaction } from '../../src/services/core/records/transactions.js';
import { joinWorkspace } from '../../src/services/accounts/workspaces/members.js';
import { buildMemberContext } from '../../src/services/core/access/actors.js';
import { findSystemContext } from '../../src/services/core/workspaces/workspaceLookup.js';
import {
  createWorkspace,
  updateWorkspace,
} from '../../src/services/accounts/workspaces/workspaces.js';
import { seedBrand } from './seedBrand.js';

const testLogins = JSON.parse(readFileSync(new URL('testLogins.json', import.meta.url), 'utf8'));

export async function isDemoWorkspaceSeeded() {
  const users = await Promise.all(testLogins.users.map(({ email }) => findUserByEmail(email)));
  return users.some(Boolean);
}

async function createVerifiedUser({ email, displayName }, passwordHash) {
  const user = await User.create({ email, displayName, passwordHash, emailVerified: true });
  return { user, session: await Session.create({ userId: user.id }) };
}

/** Returns the context of a past edit by `member`, or by the actor of `context` for a null member. */
export function buildPastContext(context, member, ageInHours) {
  const actorContext = member ? buildMemberContext(context, member) : context;
  return { ...actorContext, editedAt: subHours(new Date(), ageInHours) };
}

/**
 * @returns `members` by lower-case first name, the system `context`, and
 *   `runAs(member, ageInHours, callback)`, which runs a transaction as a past edit of that member,
 *   or of the system for a null member.
 */
export async function createDemoWorkspace() {
  const passwordHash = await hashPassword(testLogins.password);
  const [adminLogin, ...otherLogins] = testLogins.users;

  const { session } = await createVerifiedUser(adminLogin, passwordHash);
  const { workspace, member: admin } = await createWorkspace(session, {
    name: 'Harborlight Supply',
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const setupContext = await findSystemContext(workspace.id, 'maintenance');
  await seedBrand(setupContext);
  await updateWorkspace(setupContext, { pausesPendingTickets: true });
  const context = await findSystemContext(workspace.id, 'maintenance');

  const members = [admin];
  for (const login of otherLogins) {
    const account = await createVerifiedUser(login, passwordHash);
    const { member } = await runInTransaction(context, (joinContext) =>
      joinWorkspace(joinContext, { ...account, role: login.role }),
    );
    members.push(member);
  }

  return {
    context,
    members: Object.fromEntries(members.map((member) => [member.email.split('@')[0], member])),
    findMember: (memberId) => members.find((member) => member.id === memberId),
    runAs: (member, ageInHours, callback) =>
      runInTransaction(buildPastContext(context, member, ageInHours), callback),
  };
}
