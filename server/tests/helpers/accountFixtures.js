import { randomUUID } from 'node:crypto';
import { Session } from '../../src/models/Session.js';
import { User } from '../../src/models/User.js';
import { hashPassword } from '../../src/services/accounts/auth/passwords.js';
import { runInTransaction } from '../../src/services/core/records/transactions.js';
import { joinWorkspace } from '../../src/services/accounts/workspaces/members.js';
import { findSystemContext } from '../../src/services/core/workspaces/workspaceLookup.js';
import { createWorkspace } from '../../src/services/accounts/workspaces/workspaces.js';
import { createMemberClient, readData } from './apiClient.js';

export const FIXTURE_PASSWORD = randomUUID();
const passwordHash = await hashPassword(FIXTURE_PASSWORD);

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

async function createAccount(displayName) {
  const { dataValues: user } = await User.create({
    email: generateEmail(),
    displayName,
    passwordHash,
    emailVerified: true,
  });
  return { user, session: await Session.create({ userId: user.id }) };
}

/** Creates a workspace and returns the client of its admin. */
export async function createAdminClient(workspaceValues = {}) {
  const { user, session } = await createAccount('Ada Admin');
  const membership = await createWorkspace(session, {
    name: 'Acme',
    currency: 'USD',
    ...workspaceValues,
  });
  return createMemberClient({ ...membership, user });
}

/** Adds a member to the admin's workspace and returns its client. */
export async function addMemberClient(admin, role, displayName = `Test ${role}`) {
  const { user, session } = await createAccount(displayName);
  const membership = await runInTransaction(
    await findSystemContext(admin.workspace.id, 'account'),
    (context) => joinWorkspace(context, { session, user, role }),
  );
  return createMemberClient({ ...membership, user });
}

/** Creates an API key in the admin's workspace, and returns a client that has `apiKey`. */
export async function addApiKeyClient(admin, role, values = {}) {
  const apiKey = await readData(
    admin.http.post('/api-keys').send({ name: 'Website', role, ...values }),
  );
  return {
    ...createMemberClient({ accessToken: apiKey.token, workspace: admin.workspace }),
    apiKey,
  };
}
