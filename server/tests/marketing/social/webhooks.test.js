import { createHmac, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { SocialLeadEvent } from '../../../src/models/SocialLeadEvent.js';
import { socialQueue } from '../../../src/queues/socialQueue.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { dependencies } from '../../helpers/testServer.js';
import {
  createSocialScenario,
  enqueuePendingRows,
  SOCIAL_PROVIDERS,
} from '../../helpers/vendorFixtures.js';

function countEvents(admin) {
  return SocialLeadEvent.count({ where: { workspaceId: admin.workspace.id } });
}

async function waitForLead(admin) {
  await expect.poll(() => admin.getData('/leads')).toHaveLength(1);
  const [lead] = await admin.getData('/leads');
  const activities = await admin.getData('/activities', { parentId: lead.id });
  return { lead, note: activities.find(({ event }) => event.type === 'lead_captured').body };
}

describe.each(SOCIAL_PROVIDERS)('%s', (provider) => {
  test('captures a lead with its answers', async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    const { captureSourceId } = await connectPage();
    const values = { email: 'priya@example.com', phone: '555 0100', company: 'Northfield Labs' };

    await deliverLead(addLead(values));

    const { lead, note } = await waitForLead(admin);
    expect(lead).toMatchObject({
      ...values,
      firstName: 'Priya',
      lastName: 'Raman',
      source: 'social',
      sourceRef: captureSourceId,
    });
    expect(note).toContain('This quarter');
  });

  test("sets the capture source's lastLeadAt", async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    const { captureSourceId } = await connectPage();

    await deliverLead(addLead());

    const { lead } = await waitForLead(admin);
    expect(await admin.getData(`/capture-sources/${captureSourceId}`)).toMatchObject({
      lastLeadAt: lead.createdAt,
    });
  });

  test('refuses a wrong signature', async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    await connectPage();

    const response = await deliverLead(addLead(), 'wrong-secret');

    expect(response.status).toBe(401);
    expect(await countEvents(admin)).toBe(0);
  });

  test('refuses a request without a signature or body', async () => {
    const response = await createHttpClient().post(`/webhooks/${provider}`);

    expect(response.body.error.code).toBe('INVALID_SIGNATURE');
  });

  test('stores a redelivered event once', async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    await connectPage();
    const submission = addLead({ email: undefined });
    await Promise.all([deliverLead(submission), deliverLead(submission)]);
    await waitForLead(admin);

    const response = await deliverLead(submission);

    expect(response.status).toBe(200);
    expect(await countEvents(admin)).toBe(1);
  });

  test('ignores events while the capture source is off', async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    const { captureSourceId } = await connectPage();
    await admin.updateRecord('capture-sources', { id: captureSourceId }, { enabled: false });

    await deliverLead(addLead());

    expect(await countEvents(admin)).toBe(0);
  });

  test('keeps a lead whose only answer is a malformed email', async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    await connectPage();

    await deliverLead(addLead({ firstName: '', lastName: '', email: 'priya at northfield' }));

    const { lead, note } = await waitForLead(admin);
    expect(lead.email).toBeNull();
    expect(note).toContain('priya at northfield');
  });

  test('stores no name for an anonymous lead, which can still be worked', async () => {
    const { admin, connectPage, addLead, deliverLead } = await createSocialScenario(provider);
    await connectPage();
    await deliverLead(addLead({ firstName: '', lastName: '', email: undefined }));
    const { lead } = await waitForLead(admin);

    const savedLead = await admin.updateRecord('leads', lead, { status: 'contacted' });

    expect(savedLead).toMatchObject({ firstName: '', lastName: '', status: 'contacted' });
  });

  test('captures after a reconnect the lead that arrived while access was revoked', async () => {
    const scenario = await createSocialScenario(provider);
    const { id } = await scenario.connectPage();
    scenario.account.revokeAccess();
    await scenario.deliverLead(scenario.addLead());
    await expect
      .poll(scenario.getConnection)
      .toMatchObject({ status: 'error', lastErrorCode: 'ACCESS_REVOKED' });

    await scenario.authorizeAccount({ connectionId: id });

    await expect.poll(() => scenario.admin.getData('/leads')).toHaveLength(1);
  });

  test('notifies the admin once when two leads arrive after access is revoked', async () => {
    const { admin, account, connectPage, deliverLead, addLead } =
      await createSocialScenario(provider);
    const { id } = await connectPage();
    account.revokeAccess();

    await deliverLead(addLead());
    await deliverLead(addLead());

    await expect
      .poll(() => SocialLeadEvent.count({ where: { connectionId: id, nextAttemptAt: null } }))
      .toBe(2);
    expect(await admin.getData('/notifications')).toMatchObject([
      { kind: 'social_reconnect_required' },
    ]);
  });

  test('marks the connection when it lacks the permission to read a lead', async () => {
    const scenario = await createSocialScenario(provider);
    await scenario.connectPage();
    scenario.account.injectFault('forbidden');

    await scenario.deliverLead(scenario.addLead());

    await expect
      .poll(scenario.getConnection)
      .toMatchObject({ status: 'error', lastErrorCode: 'PERMISSION_DENIED' });
  });

  test('fetches the lead later after a rate limit', async () => {
    const scenario = await createSocialScenario(provider);
    const { id } = await scenario.connectPage();
    scenario.account.injectFault('quota');
    await scenario.deliverLead(scenario.addLead());
    await expect
      .poll(scenario.getConnection)
      .toMatchObject({ status: 'connected', lastErrorCode: 'VENDOR_RATE_LIMITED' });

    await SocialLeadEvent.update({ nextAttemptAt: new Date(0) }, { where: { connectionId: id } });
    await enqueuePendingRows(socialQueue);

    await expect.poll(() => scenario.admin.getData('/leads')).toHaveLength(1);
  });
});

test('refreshes an expired LinkedIn token again with the rotated refresh token', async () => {
  const { admin, account, connectPage, addLead, deliverLead } =
    await createSocialScenario('linkedin');
  await connectPage();
  account.invalidateTokens('access');
  await deliverLead(addLead());
  await waitForLead(admin);
  account.invalidateTokens('access');

  await deliverLead(addLead());

  await expect.poll(() => admin.getData('/leads')).toHaveLength(2);
  expect(account.refreshCount).toBe(2);
});

test('names Instagram on the timeline of its lead', async () => {
  const { admin, connectPage, addLead, deliverLead } = await createSocialScenario('meta');
  await connectPage();

  await deliverLead(addLead({ platform: 'ig' }));

  expect((await waitForLead(admin)).note).toContain('Platform: Instagram');
});

describe('challenge', () => {
  const sendMetaChallenge = (verifyToken) =>
    createHttpClient()
      .get('/webhooks/meta')
      .query({ 'hub.mode': 'subscribe', 'hub.verify_token': verifyToken, 'hub.challenge': '1158' });

  test("returns Meta's challenge as plain text", async () => {
    const response = await sendMetaChallenge(dependencies.vendors.meta.verifyToken);

    expect(response).toMatchObject({ type: 'text/plain', text: '1158' });
  });

  test('refuses a wrong verify token', async () => {
    expect((await sendMetaChallenge('wrong')).status).toBe(403);
  });

  test("signs LinkedIn's challenge code", async () => {
    const challengeCode = randomUUID();
    const hmac = createHmac('sha256', dependencies.vendors.linkedin.clientSecret).update(
      challengeCode,
    );

    const response = await createHttpClient().get('/webhooks/linkedin').query({ challengeCode });

    expect(response.body).toEqual({ challengeCode, challengeResponse: hmac.digest('hex') });
  });

  test('refuses to sign a challenge code that is not a UUID', async () => {
    const response = await createHttpClient()
      .get('/webhooks/linkedin')
      .query({ challengeCode: 'hmacsha256={}' });

    expect(response.status).toBe(403);
  });
});
