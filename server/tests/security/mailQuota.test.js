import { beforeEach, expect, test } from 'vitest';
import { settings } from '../../src/config/settings.js';
import { consumeMailQuota } from '../../src/services/mail/mailQuota.js';
import { generateEmail } from '../support/accountFixtures.js';
import { createMemberClient, readData } from '../support/apiClient.js';
import { sendMessageFixture, waitForMailJobs } from '../support/mailFixtures.js';
import { readError } from '../support/responses.js';
import { createLeadFixture } from '../support/salesFixtures.js';
import { postRegistration, readSession, waitForCode } from '../support/sessionFixtures.js';
import { mailRecorder } from '../support/testServer.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../support/workflowFixtures.js';

let session;
let admin;

async function createWorkspaceClient() {
  const request = session.http.post('/workspaces').send({ name: 'Acme', currency: 'USD' });
  return createMemberClient(await readData(request));
}

function consumeQuota(mailCount = settings.unverifiedMailsPerDay) {
  return Promise.all(Array.from({ length: mailCount }, () => consumeMailQuota(admin.workspace.id)));
}

async function sendMessage(client) {
  const lead = await createLeadFixture(client, { email: generateEmail() });
  return (await sendMessageFixture(client, 'lead', lead)).message;
}

beforeEach(async () => {
  session = await readSession(postRegistration());
  admin = await createWorkspaceClient();
});

test('sends an unverified user’s mail up to the daily quota', async () => {
  await consumeQuota(settings.unverifiedMailsPerDay - 1);

  expect(await sendMessage(admin)).toHaveProperty('deliveryStatus', 'sent');
  expect(await sendMessage(admin)).toHaveProperty('deliveryStatus', 'failed');
});

test('shares the quota between the user’s workspaces', async () => {
  await consumeQuota();

  const message = await sendMessage(await createWorkspaceClient());

  expect(message.deliveryError).toContain('Confirm your email address');
});

test('applies the quota to workflow email', async () => {
  await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });
  await consumeQuota();

  const lead = await createLeadFixture(admin, { email: generateEmail() });
  await waitForRuns(admin);
  await waitForMailJobs(admin);

  expect(await admin.getData('/activities', { parentId: lead.id })).toContainEqual(
    expect.objectContaining({ kind: 'email', deliveryStatus: 'failed' }),
  );
});

test('refuses an invitation past the quota', async () => {
  await consumeQuota();

  const request = admin.http.post('/invitations').send({ email: generateEmail(), role: 'rep' });

  expect(await readError(request)).toEqual({ status: 403, code: 'EMAIL_NOT_VERIFIED' });
});

test('sends a retried message after the user verifies their address', async () => {
  await consumeQuota();
  const message = await sendMessage(admin);

  const code = await waitForCode(session.user.email);
  await readData(session.http.post('/auth/verify-email').send({ code }));
  await readData(admin.http.post(`/messages/${message.id}/retry`));

  await expect.poll(() => mailRecorder.listMails(message.mail.address)).toHaveLength(1);
});
