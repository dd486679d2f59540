import { editOffline, launchApp, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';

let workspace;
let accounts;
let session;
let sync;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  accounts = workspace.server.accounts;
  ({ session, sync } = await launchSyncedApp(workspace));
});

function createLeadOffline() {
  return editOffline(workspace, sync, (edits) =>
    edits.createRecord('leads', { lastName: 'Raman' }),
  );
}

async function expireSession() {
  accounts.expireAccessTokens();
  accounts.expireRefreshTokens();
  await sync.requestSync();
}

async function signIn(user) {
  await session.adoptTokens(accounts.issueTokens(user));
  const { workspaceSync } = session.getState();
  await workspaceSync.requestSync();
  return workspaceSync;
}

/** Adds a workspace, and leaves the first one current. */
function addSecondWorkspace() {
  const { id } = accounts.addWorkspace({ name: 'Harborlight', currency: 'EUR' });
  accounts.addMember({ ...workspace.user }, id, 'rep');
  return id;
}

/** Runs `runAction` between the server's answer to `GET /me` and the session's use of it. */
function reloadProfileDuring(runAction) {
  const { get } = session.api;
  jest.spyOn(session.api, 'get').mockImplementationOnce(async (url) => {
    const profile = await get(url);
    await runAction();
    return profile;
  });
  return session.reloadProfile();
}

describe('token refresh', () => {
  test('runs once when five requests get 401 at once', async () => {
    accounts.expireAccessTokens();

    await Promise.all(Array.from({ length: 5 }, () => sync.api.get('/sync/state')));

    expect(workspace.server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('keeps the user signed in when its response is lost', async () => {
    accounts.expireAccessTokens();
    workspace.server.faults.loseNextResponse('POST /auth/refresh');
    await sync.requestSync();

    await sync.requestSync();

    expect(session.getState().profile).not.toBeNull();
    expect(sync.status.getState().error).toBeNull();
  });
});

describe('an expired session', () => {
  beforeEach(async () => {
    await createLeadOffline();
    await expireSession();
  });

  test('returns to sign-in with the user’s email', () => {
    expect(session.getState()).toMatchObject({ profile: null, expiredEmail: 'ada@example.com' });
  });

  test('sends its outbox when the same user signs in', async () => {
    await signIn(workspace.user);

    expect(workspace.listRecords('leads')).toMatchObject([{ lastName: 'Raman' }]);
  });

  test('neither shows nor sends its outbox for another user of the workspace', async () => {
    const otherUser = accounts.addUser({ email: 'jonas@example.com', displayName: 'Jonas Weber' });
    accounts.addMember(otherUser, workspace.workspace.id, 'admin');

    const otherSync = await signIn(otherUser);

    expect(otherSync.getRecordView('leads').records).toEqual([]);
    expect(workspace.listRecords('leads')).toEqual([]);
  });

  test('is cleared from the phone by a sign-out', async () => {
    await session.signOut();

    expect(await workspace.platform.storage.getAllKeys()).toEqual([]);
  });
});

describe('a sign-out', () => {
  test('is not undone by a profile that was already requested', async () => {
    await reloadProfileDuring(session.signOut);

    expect(session.getState().profile).toBeNull();
    expect(await workspace.platform.storage.getAllKeys()).toEqual([]);
  });

  test('is not undone by a profile that is being stored', async () => {
    const { storage } = workspace.platform;
    const { setItem } = storage;
    let pendingSignOut;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      pendingSignOut = session.signOut();
      await new Promise(setImmediate);
      await setItem(key, value);
    });

    await session.reloadProfile();
    await pendingSignOut;

    expect(session.getState().profile).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('a workspace switch', () => {
  test('is not undone by a profile that was already requested', async () => {
    const secondId = addSecondWorkspace();

    await reloadProfileDuring(() => session.switchWorkspace(secondId));

    expect(session.getState().profile.workspace.id).toBe(secondId);
    expect(workspace.user.workspaceId).toBe(secondId);
  });

  test('sends none of the previous workspace’s outbox to the next', async () => {
    const secondId = addSecondWorkspace();
    await createLeadOffline();

    await session.switchWorkspace(secondId);
    await session.getState().workspaceSync.requestSync();

    expect(workspace.server.records.listRecords(secondId, 'leads')).toEqual([]);
  });
});

describe('a deactivated member', () => {
  beforeEach(async () => {
    await createLeadOffline();
    workspace.saveRecord('members', { id: workspace.member.id, active: false });
    await session.reloadProfile();
  });

  test('loses the cache but keeps the outbox', async () => {
    expect(await workspace.platform.storage.getAllKeys()).toEqual([
      'profile',
      expect.stringContaining('/outbox/'),
    ]);
  });

  test('sends the outbox after reactivation', async () => {
    workspace.saveRecord('members', { id: workspace.member.id, active: true });

    await session.reloadProfile();
    await session.getState().workspaceSync.requestSync();

    expect(workspace.listRecords('leads')).toMatchObject([{ lastName: 'Raman' }]);
  });
});

test('starts signed out when the keychain outlived the app’s storage', async () => {
  await workspace.platform.storage.removeItem('profile');

  const app = await launchApp(workspace.platform);

  expect(app.session.getState().profile).toBeNull();
  expect(await workspace.platform.keychain.loadTokens()).toBeNull();
});

test('keeps the identity of a profile that a reload did not change', async () => {
  const { profile } = session.getState();

  await session.reloadProfile();

  expect(session.getState().profile).toBe(profile);
});
