import { ApiError, NETWORK_ERROR_CODE } from '../../src/api/ApiError';
import { createSession } from '../../src/api/session';
import { connectChangeSocket } from '../../src/realtime/changeSocket';
import { countStoredChanges, removeInaccessibleData } from '../../src/sync/storedWorkspaces';
import { openWorkspaceSync } from '../../src/sync/workspaceSync';
import { createFakeKeychain } from '../stand-ins/fakeKeychain';
import { createFakeNotifications } from '../stand-ins/fakeNotifications';
import { createFakePendingFiles } from '../stand-ins/fakePendingFiles';
import { createMemoryStorage } from './memoryStorage';

function addNetworkFaults(api, network) {
  const wrapMethod =
    (sendRequest) =>
    async (...parameters) => {
      network.requestCount += 1;
      const response = network.state === 'offline' ? null : await sendRequest(...parameters);
      if (network.state !== 'online') {
        throw new ApiError({ code: NETWORK_ERROR_CODE, message: `Network is ${network.state}` });
      }
      return response;
    };
  return Object.fromEntries(
    Object.entries(api).map(([name, method]) => [name, wrapMethod(method)]),
  );
}

/**
 * Runs the app's session and sync engine in Node, without screens, for one workspace of a server.
 * Set `network.state` to "online", "offline" or "losingResponses".
 */
export async function startSimulatedPhone(apiUrl, tokens) {
  const network = { state: 'online', requestCount: 0 };
  const storage = createMemoryStorage();
  const session = createSession(
    { apiUrl, storage, keychain: createFakeKeychain(), notifications: createFakeNotifications() },
    prepareWorkspace,
  );

  async function prepareWorkspace(profile, previousSync) {
    // As in the app, so that a later push cannot store a removed item again.
    if (!profile.workspace) {
      previousSync.closeSync();
    }
    await removeInaccessibleData(storage, profile);
    if (previousSync) {
      return previousSync;
    }
    const identity = { userId: profile.user.id, workspaceId: profile.workspace.id };
    const api = addNetworkFaults(session.createWorkspaceApi(identity), network);
    return openWorkspaceSync({
      ...identity,
      api,
      storage,
      pendingFiles: createFakePendingFiles(),
      reloadProfile: session.reloadProfile,
      listWorkspaces: () => [profile.workspace],
    });
  }

  await session.adoptTokens(tokens);
  const { workspaceSync } = session.getState();
  await workspaceSync.requestSync();
  const waitForSync = () => new Promise((resolve) => workspaceSync.status.subscribe(resolve));
  let disconnectSocket;

  return {
    ...workspaceSync,
    network,
    getProfile: () => session.getState().profile,
    getRecord: (entity, id) => workspaceSync.getRecordView(entity).getRecord(id),
    countStoredChanges: () => countStoredChanges(storage, workspaceSync),

    /**
     * Resolves after the sync that follows the connection.
     * @param {(event: object) => void} [handleRemoteChanges] Takes the events in the engine's place.
     */
    connectSocket(handleRemoteChanges = workspaceSync.handleRemoteChanges) {
      disconnectSocket = connectChangeSocket({
        apiUrl,
        session,
        workspaceSync: { ...workspaceSync, handleRemoteChanges },
      });
      return waitForSync();
    },

    deliverEvent(event) {
      workspaceSync.handleRemoteChanges(event);
      return waitForSync();
    },

    stopPhone() {
      disconnectSocket?.();
      workspaceSync.closeSync();
    },
  };
}
