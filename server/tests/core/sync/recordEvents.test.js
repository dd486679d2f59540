import { once } from 'node:events';
import jwt from 'jsonwebtoken';
import { io } from 'socket.io-client';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_SOCKETS_PER_EMIT } from '../../../src/realtime/batchDelivery.js';
import { MIN_BULK_CHANGE_COUNT } from '../../../src/services/core/sync/recentChanges.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { listIds } from '../../helpers/responses.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { insertLeads, queryWorkspace } from '../../helpers/syncFixtures.js';
import { baseUrl } from '../../helpers/testServer.js';

describe('a socket that asks for records', () => {
  let admin;
  let rep;

  beforeEach(async () => {
    admin = await createAdminClient();
    rep = await addMemberClient(admin, 'rep');
  });

  async function subscribeClient({ accessToken }) {
    const socket = io(baseUrl, {
      auth: { accessToken, includesRecords: true },
      transports: ['websocket'],
      forceNew: true,
    });
    onTestFinished(() => socket.disconnect());
    const recordEvents = [];
    const changeEvents = [];
    socket.on('records', (event) => recordEvents.push(event));
    socket.on('changes', (event) => changeEvents.push(event));
    await once(socket, 'connect');

    const listPages = (entityName) =>
      recordEvents.flatMap(({ changes }) => changes[entityName] ?? []);
    const listRecordIds = (name) => listIds(listPages(name).flatMap(({ records }) => records));
    const listRemovedIds = (name) => listPages(name).flatMap(({ removedIds }) => removedIds);
    return { socket, recordEvents, changeEvents, listPages, listRecordIds, listRemovedIds };
  }

  /** Creates a contact, which every role reads, and waits until `subscriptions` have received it. */
  async function deliverContact(...subscriptions) {
    const { id } = await createContactFixture(admin);
    for (const { listRecordIds } of subscriptions) {
      await expect.poll(() => listRecordIds('contacts')).toContain(id);
    }
    return id;
  }

  async function announceContact({ changeEvents }) {
    await createContactFixture(admin);
    await expect.poll(() => changeEvents.some(({ entities }) => entities.contacts)).toBe(true);
  }

  test('gets intervals that continue its pull and each other, across others’ changes', async () => {
    const subscription = await subscribeClient(rep);
    const adminSubscription = await subscribeClient(admin);
    const { scope, syncedAt } = await rep.getData('/sync/state');

    await deliverContact(subscription);
    const lead = await createLeadFixture(admin);
    await expect.poll(() => adminSubscription.listRecordIds('leads')).toContain(lead.id);
    await deliverContact(subscription);

    const [firstEvent, secondEvent] = subscription.recordEvents;
    expect(firstEvent).toMatchObject({ scope, updatedSince: syncedAt });
    expect(secondEvent).toMatchObject({ scope, updatedSince: firstEvent.syncedAt });
    expect(subscription.changeEvents).toEqual([]);
  });

  test('gets a record once among more sockets than one emit reaches', async () => {
    const clients = Array(MAX_SOCKETS_PER_EMIT + 1).fill(rep);
    const subscriptions = await Promise.all(clients.map(subscribeClient));

    const contactId = await deliverContact(...subscriptions);

    const receivedIds = subscriptions.map(({ listRecordIds }) => listRecordIds('contacts'));
    expect(receivedIds).toEqual(clients.map(() => [contactId]));
  });

  test('gets a reassigned lead as its new owner, and its removal as the former one', async () => {
    const newOwner = await addMemberClient(admin, 'rep');
    const clients = [rep, newOwner, await addMemberClient(admin, 'rep')];
    const lead = await createLeadFixture(rep);
    const subscriptions = await Promise.all(clients.map(subscribeClient));

    await admin.updateRecord('leads', lead, { ownerId: newOwner.member.id });
    await deliverContact(...subscriptions);

    expect(subscriptions.map(({ listPages }) => listPages('leads'))).toMatchObject([
      [{ records: [], removedIds: [lead.id] }],
      [{ records: [{ id: lead.id }], removedIds: [] }],
      [],
    ]);
  });

  test('gets a lead’s notes from before an upgrade with the lead’s opportunity', async () => {
    const lead = await createLeadFixture(admin);
    const parent = { parentType: 'lead', parentId: lead.id };
    const note = await admin.createRecord('activities', {
      ...parent,
      kind: 'note',
      body: 'Called',
    });
    await createOpportunityFixture(rep);
    const condition = 'WHERE workspace_id = $workspaceId';
    await queryWorkspace(admin, `UPDATE record_changes SET reader_ids = NULL ${condition}`);
    const subscription = await subscribeClient(rep);

    const sql = `UPDATE opportunities SET lead_id = $leadId ${condition}`;
    await queryWorkspace(admin, sql, { leadId: lead.id });
    await deliverContact(subscription);

    expect(subscription.listRecordIds('activities')).toContain(note.id);
  });

  test('is asked to pull bulk work, and gets an edit beside it', async () => {
    const subscription = await subscribeClient(admin);

    await insertLeads(admin, MIN_BULK_CHANGE_COUNT);
    const lead = await createLeadFixture(admin);

    await expect.poll(() => subscription.listRecordIds('leads')).toEqual([lead.id]);
    await expect.poll(() => subscription.changeEvents).not.toEqual([]);
    const [page] = subscription.listPages('leads');
    expect(page).toMatchObject({ isComplete: false, hasBulkChanges: true });
  });

  // These statements publish no access change, as when a process misses that notification.
  test.each([
    ['a deactivation', 'UPDATE members SET active = false WHERE user_id = $userId'],
    ['a role change', "UPDATE members SET role = 'agent' WHERE user_id = $userId"],
    ['a sign-out', 'DELETE FROM sessions WHERE user_id = $userId'],
    [
      'two-step sign-in becomes required',
      `WITH enrolled_users AS (
         UPDATE users SET encrypted_two_step_secret = 'secret' FROM members
         WHERE workspace_id = $workspaceId AND users.id = user_id AND user_id <> $userId
       )
       UPDATE workspaces SET requires_two_step = true WHERE id = $workspaceId`,
    ],
  ])('gets no record after %s', async (_cause, sql) => {
    const subscription = await subscribeClient(rep);

    await queryWorkspace(admin, sql, { userId: rep.user.id });
    await announceContact(subscription);

    expect(subscription.recordEvents).toEqual([]);
  });

  describe('after its token expires', () => {
    let subscription;

    /** The server reads events in order, so the second socket's presence follows the token. */
    async function sendAccessToken(accessToken) {
      const presence = { ticketId: admin.member.id, activity: 'viewing' };
      subscription.socket.emit('accessToken', accessToken).emit('presence', presence);
      const { socket } = await subscribeClient(admin);
      socket.emit('presence', presence);
      await Promise.race([once(socket, 'presence'), once(subscription.socket, 'presence')]);
    }

    beforeEach(async () => {
      const nowSeconds = Math.floor(Date.now() / 1000);
      const claims = { ...jwt.decode(admin.accessToken), exp: nowSeconds - 1 };

      // Stands for a handshake that took place before the expiry.
      const verifySpy = vi.spyOn(jwt, 'verify').mockReturnValue(claims);
      subscription = await subscribeClient(admin).finally(() => verifySpy.mockRestore());
    });

    test('gets no record, even with another session’s token', async () => {
      await sendAccessToken(rep.accessToken);

      await announceContact(subscription);

      expect(subscription.recordEvents).toEqual([]);
    });

    test('gets records again with a refreshed token', async () => {
      await sendAccessToken(admin.accessToken);

      await deliverContact(subscription);

      expect(subscription.changeEvents).toEqual([]);
    });
  });

  test('is asked to pull the records that change while it does not read', async () => {
    await admin.createRecord('saved-views', { entity: 'contacts', name: 'Mine', filters: {} });
    const [stalled, active] = await Promise.all([admin, rep].map(subscribeClient));
    const { ws: webSocket } = stalled.socket.io.engine.transport;

    // The first event is larger than the operating system's socket buffers.
    webSocket.pause();
    await queryWorkspace(
      admin,
      `UPDATE saved_views SET filters = jsonb_build_object('q', repeat('x', 16000000))
       WHERE workspace_id = $workspaceId`,
    );
    await deliverContact(active);
    const missedId = await deliverContact(active);
    webSocket.resume();
    await expect
      .poll(() => stalled.changeEvents.at(-1)?.entities.contacts)
      .toBe(active.recordEvents.at(-1).entities.contacts);
    await deliverContact(stalled);

    const [firstEvent, secondEvent] = stalled.recordEvents;
    expect(stalled.listRecordIds('contacts')).not.toContain(missedId);
    expect(secondEvent.updatedSince > firstEvent.syncedAt).toBe(true);
  });
});
