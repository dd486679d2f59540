import { startInMemoryApi } from '../in-memory-api';
import { createFakePlatform } from './fakePlatform';

const cleanupFunctions = [];
const startedServers = [];

function assertResponsesMatchContract(servers) {
  const violations = servers.flatMap((server) => server.contract.listViolations());
  if (violations.length > 0) {
    throw new Error(`Responses must match server/openapi.json:\n${violations.join('\n')}`);
  }
}

afterEach(async () => {
  for (const runCleanup of cleanupFunctions.splice(0).reverse()) {
    await runCleanup();
  }
  assertResponsesMatchContract(startedServers.splice(0));
});

export function registerCleanup(runCleanup) {
  cleanupFunctions.push(runCleanup);
}

/** Starts an in-memory API with one workspace, and a phone on which its member is signed in. */
export async function createTestWorkspace({ role = 'admin', ...workspaceValues } = {}) {
  const server = await startInMemoryApi();
  registerCleanup(server.stopServer);
  startedServers.push(server);

  const { accounts, records } = server;
  const user = accounts.addUser({
    email: 'ada@example.com',
    password: 'test-password',
    displayName: 'Ada Lovell',
  });
  const workspace = accounts.addWorkspace({
    name: 'Acme Supply',
    currency: 'USD',
    ...workspaceValues,
  });
  const member = accounts.addMember(user, workspace.id, role);

  const platform = createFakePlatform(server.url);
  await platform.keychain.saveTokens(accounts.issueTokens(user));
  await platform.storage.setItem('profile', JSON.stringify(accounts.getProfile(user)));

  const listOutboxItems = () =>
    server.listRequests('POST /outbox').flatMap((request) => request.body.items);

  return {
    server,
    platform,
    user,
    workspace,
    member,
    saveRecord: (entity, values) => records.saveRecord(workspace.id, entity, values),
    listRecords: (entity) => records.listRecords(workspace.id, entity),
    listOutboxItems,
    listSentPayloads: () => listOutboxItems().map((item) => item.payload),
  };
}
