import { countBy, range, uniq } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createHttpClient, readData } from '../helpers/apiClient.js';
import { createContactFixture } from '../helpers/salesFixtures.js';
import { listServers, queryDatabase } from './helpers/cluster.js';
import {
  countRows,
  RECIPIENT_COUNT,
  registerAdmin,
  startCampaign,
  startImport,
  subscribeToChanges,
} from './helpers/fixtures.js';

let admin;

beforeEach(async () => {
  admin = await registerAdmin();
});

async function addRep() {
  const { user, http } = await registerAdmin();
  const invitation = await readData(
    admin.http.post('/invitations').send({ email: user.email, role: 'rep' }),
  );
  return (await readData(http.post(`/invitations/${invitation.id}/accept`))).member;
}

async function postForms(postCount) {
  const { url } = await admin.createRecord('capture-sources', { name: 'Website' });
  const { pathname, search } = new URL(url);
  const http = createHttpClient();
  return Promise.all(
    range(postCount).map((index) =>
      http.post(pathname + search).send({ email: `${index}@example.com` }),
    ),
  );
}

test('round robin divides concurrent captures evenly', async () => {
  const reps = await Promise.all([addRep(), addRep(), addRep()]);
  await admin.createRecord('routing-rules', { targetMemberIds: reps.map((rep) => rep.id) });

  await postForms(60);

  const leads = await admin.getData('/leads', { limit: 500 });
  expect(Object.values(countBy(leads, (lead) => lead.ownerId))).toEqual([20, 20, 20]);
});

test('both API processes count against one public rate limit', async () => {
  const responses = await postForms(70);

  expect(countBy(responses, (response) => response.status)).toEqual({ 200: 60, 429: 10 });
});

test('a worker’s commit reaches the sockets of both API processes', async () => {
  const eventLists = await Promise.all(
    listServers('api').map((server) => subscribeToChanges(admin, server)),
  );

  await expect.poll(await startImport(admin)).toMatchObject({ state: 'completed' });

  const { entities } = await admin.getData('/sync/state');
  for (const events of eventLists) {
    await expect.poll(() => events.map((event) => event.entities.leads)).toContain(entities.leads);
  }
});

test('a scheduled campaign reaches each recipient once', async () => {
  const { getCampaign, listRecipients } = await startCampaign(admin, {
    scheduledAt: new Date(Date.now() + 2000),
  });

  await expect.poll(getCampaign).toMatchObject({ state: 'sent' });

  expect(listRecipients()).toHaveLength(RECIPIENT_COUNT);
  expect(uniq(listRecipients())).toHaveLength(RECIPIENT_COUNT);
});

test('a schedule notifies once for a ticket that is due', async () => {
  const { id: contactId } = await createContactFixture(admin);
  const ticket = await admin.createRecord('tickets', { contactId, subject: 'Late pallet' });

  await queryDatabase('UPDATE tickets SET due_at = now() WHERE id = $1', [ticket.id]);

  await expect.poll(() => countRows(admin, 'tickets', 'due_soon_notified')).toBe(1);
  expect(await countRows(admin, 'notifications', "kind = 'ticket_due_soon'")).toBe(1);
});
