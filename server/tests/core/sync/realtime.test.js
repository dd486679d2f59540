import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { MAX_QUEUED_PULL_COUNT } from '../../../src/realtime/socketAccess.js';
import { syncStateSemaphore } from '../../../src/services/core/sync/pullSemaphores.js';
import {
  addMemberClient,
  createAdminClient,
  FIXTURE_PASSWORD,
} from '../../helpers/accountFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { startServerProcess } from '../../helpers/serverProcess.js';
import { postLogin, readSession } from '../../helpers/sessionFixtures.js';
import { baseUrl } from '../../helpers/testServer.js';

let secondServer;
let admin;
let rep;

beforeAll(async () => {
  secondServer = await startServerProcess('api');
});

afterAll(() => secondServer.stopProcess());

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

test('admits a socket only once few of its workspace’s pulls are queued', async () => {
  const waiterCounts = [
    MAX_QUEUED_PULL_COUNT + 2,
    MAX_QUEUED_PULL_COUNT + 1,
    MAX_QUEUED_PULL_COUNT,
  ];
  const countSpy = vi.spyOn(syncStateSemaphore, 'getWaiterCount');
  countSpy.mockImplementation(() => waiterCounts.shift());
  const auth = { accessToken: rep.accessToken };
  const socket = io(baseUrl, { auth, transports: ['websocket'], forceNew: true });
  onTestFinished(() => {
    socket.disconnect();
    countSpy.mockRestore();
  });

  await once(socket, 'connect');

  expect(waiterCounts).toEqual([]);
});

describe.each([
  ['the process that handles the request', () => baseUrl],
  ['another process', () => secondServer.url],
])('a socket on %s', (_description, getServerUrl) => {
  function openSocket(accessToken, serverUrl = getServerUrl()) {
    const socket = io(serverUrl, {
      auth: { accessToken },
      transports: ['websocket'],
      forceNew: true,
    });
    onTestFinished(() => socket.disconnect());
    return socket;
  }

  /** Returns the connected socket and the list that collects its `[name, payload]` events. */
  async function subscribeClient({ accessToken }) {
    const events = [];
    const socket = openSocket(accessToken).onAny((...event) => events.push(event));
    await once(socket, 'connect');
    return { socket, events };
  }

  test('gets the presence of a teammate on the same ticket, unless its role reads no tickets', async () => {
    const agent = await addMemberClient(admin, 'agent');
    const ticketId = randomUUID();
    const listActivities = ({ events }) =>
      events.filter(([name]) => name === 'presence').map(([, { activity }]) => activity);
    const viewer = await subscribeClient(admin);
    const outsiders = [
      await subscribeClient(rep),
      await subscribeClient(await createAdminClient()),
    ];
    for (const { socket } of [...outsiders, viewer]) {
      socket.emit('presence', { ticketId, activity: 'viewing' });
    }
    const writerSocket = openSocket(agent.accessToken, baseUrl);

    await expect
      .poll(() => {
        writerSocket.emit('presence', { ticketId, activity: 'writing' });
        return listActivities(viewer);
      })
      .toContain('writing');
    writerSocket.disconnect();

    await expect.poll(() => listActivities(viewer).at(-1)).toBe('left');
    expect(outsiders.flatMap(listActivities)).toEqual([]);
  });

  function listChangeTimes(events, entityName) {
    return events.flatMap(([, payload]) => payload.entities?.[entityName] ?? []);
  }

  test('receives the change time of a teammate’s edit, without record data', async () => {
    const { events } = await subscribeClient(admin);

    const lead = await createLeadFixture(rep);

    const { entities } = await admin.getData('/sync/state');
    await expect.poll(() => listChangeTimes(events, 'leads')).toContain(entities.leads);
    expect(JSON.stringify(events)).not.toContain(lead.id);
  });

  test('receives nothing from another workspace', async () => {
    const { events } = await subscribeClient(admin);

    await createLeadFixture(await createAdminClient());
    await createContactFixture(admin);

    await expect.poll(() => listChangeTimes(events, 'contacts')).not.toEqual([]);
    expect(listChangeTimes(events, 'leads')).toEqual([]);
  });

  test('is told of a reassigned lead only if its member can read the lead, or could', async () => {
    const [newOwner, otherRep, agent] = await Promise.all(
      ['rep', 'rep', 'agent'].map((role) => addMemberClient(admin, role)),
    );
    const lead = await createLeadFixture(rep);
    const subscriptions = await Promise.all(
      [admin, rep, newOwner, otherRep, agent].map(subscribeClient),
    );
    const listOutcomes = (entityName) =>
      subscriptions.map(({ events }) => listChangeTimes(events, entityName).length > 0);

    await admin.updateRecord('leads', lead, { ownerId: newOwner.member.id });
    await createContactFixture(admin);

    await expect.poll(() => listOutcomes('contacts')).not.toContain(false);
    expect(listOutcomes('leads')).toEqual([true, true, true, false, false]);
    expect(listOutcomes('activities')).toEqual([true, true, true, false, false]);
    expect(listOutcomes('notifications')).toEqual([false, false, true, false, false]);
  });

  test('is told of the records that its member’s new role reads', async () => {
    const { events } = await subscribeClient(rep);
    await admin.http.patch(`/members/${rep.member.id}`).send({ role: 'manager' });
    await expect.poll(() => listChangeTimes(events, 'members')).not.toEqual([]);

    await createLeadFixture(admin);

    await expect.poll(() => listChangeTimes(events, 'leads')).not.toEqual([]);
  });

  test('is told of a change to the workspace', async () => {
    const { events } = await subscribeClient(rep);

    await admin.http.patch(`/workspaces/${admin.workspace.id}`).send({ name: 'Renamed' });

    const { workspaceUpdatedAt } = await rep.getData('/sync/state');
    await expect.poll(() => events.at(-1)).toMatchObject(['changes', { workspaceUpdatedAt }]);
  });

  test('is refused without a valid token', async () => {
    const [error] = await once(openSocket('invalid'), 'connect_error');

    expect(error.message).toBe('UNAUTHENTICATED');
  });

  test.each([
    [
      'deactivation',
      'NOT_A_MEMBER',
      () => admin.http.patch(`/members/${rep.member.id}`).send({ active: false }),
    ],
    [
      'workspace deletion',
      'NOT_A_MEMBER',
      () => admin.http.post(`/workspaces/${admin.workspace.id}/delete`).send({ name: 'Acme' }),
    ],
    ['sign-out everywhere', 'UNAUTHENTICATED', () => rep.http.post('/auth/logout-all')],
  ])('is disconnected on %s with code %s', async (_cause, code, revokeAccess) => {
    const { socket, events } = await subscribeClient(rep);

    await revokeAccess();

    await expect.poll(() => socket.connected).toBe(false);
    expect(events).toContainEqual(['accessRevoked', { code }]);
  });

  test('stays subscribed when only the user’s other session ends', async () => {
    const { events } = await subscribeClient(rep);
    const otherSubscription = await subscribeClient(await readSession(postLogin(rep.user)));

    const passwords = { currentPassword: FIXTURE_PASSWORD, newPassword: 'a new password' };
    await rep.http.post('/auth/change-password').send(passwords);
    await expect.poll(() => otherSubscription.socket.connected).toBe(false);
    await createLeadFixture(rep);

    await expect.poll(() => listChangeTimes(events, 'leads')).not.toEqual([]);
  });
});
