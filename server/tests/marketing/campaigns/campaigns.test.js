import { beforeEach, describe, expect, test } from 'vitest';
import { User } from '../../../src/models/User.js';
import {
  scheduleCampaign,
  startCampaignIfDue,
} from '../../../src/services/marketing/campaigns/campaignLifecycle.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
  sendCampaignFixture,
  waitForCampaignState,
} from '../../helpers/marketingFixtures.js';

const FUTURE_TIME = '2099-03-29T07:00:00.000Z';

let admin;

beforeEach(async () => {
  admin = await createSenderClient({ timeZone: 'Europe/Paris' });
  await createAudience(admin, 1);
});

describe('audience', () => {
  function countAudience(segment) {
    return readData(admin.http.post('/campaign-audience').send({ segment }));
  }

  test.each([
    [{ statuses: [], tags: [] }, 7],
    [{ statuses: ['qualified'] }, 2],
    [{ tags: [' vip ', 'other'] }, 6],
    [{ statuses: ['new'], tags: ['vip'] }, 4],
  ])('segment %j has %i recipients', async (segment, expectedCount) => {
    await createAudience(admin, 2, { status: 'qualified', tags: ['VIP'] });
    await createAudience(admin, 4, { tags: ['vip'] });

    expect(await countAudience(segment)).toMatchObject({ recipientCount: expectedCount });
  });

  test('counts suppressed leads and leads without an address as skipped', async () => {
    const [lead] = await createAudience(admin, 1);
    await admin.createRecord('suppressions', { email: lead.email.toUpperCase() });
    await createAudience(admin, 2, { email: null });

    expect(await countAudience({})).toMatchObject({
      recipientCount: 1,
      skippedCount: 3,
      suppressedCount: 1,
      missingEmailCount: 2,
    });
  });
});

describe('refusals', () => {
  test.each([
    ['SUBJECT_REQUIRED', { subject: ' ' }],
    ['BODY_REQUIRED', { body: '' }],
    ['NO_RECIPIENTS', { segment: { tags: ['unused'] } }],
    ['SCHEDULED_AT_IN_PAST', { scheduledAt: '2020-01-01T00:00:00Z' }],
  ])('answers %s for %j and keeps the draft', async (expectedCode, values) => {
    const campaign = await createCampaignFixture(admin, values);

    const response = await requestSend(admin, campaign);

    expect(response.body.error.code).toBe(expectedCode);
    expect(await getCampaign(admin, campaign)).toMatchObject({ state: 'draft' });
  });

  test('needs a postal address', async () => {
    const newAdmin = await createAdminClient();
    await createAudience(newAdmin, 1);

    const response = await requestSend(newAdmin, await createCampaignFixture(newAdmin));

    expect(response.body.error.code).toBe('POSTAL_ADDRESS_REQUIRED');
  });

  test('needs a verified sender', async () => {
    await User.update({ emailVerified: false }, { where: { id: admin.user.id } });

    const response = await requestSend(admin, await createCampaignFixture(admin));

    expect(response.body.error.code).toBe('EMAIL_NOT_VERIFIED');
  });

  test.each([
    ['marketer', 200],
    ['manager', 403],
    ['rep', 403],
    ['agent', 403],
  ])('answers a send by a %s with %i', async (role, expectedStatus) => {
    const client = await addMemberClient(admin, role);

    const response = await requestSend(client, await createCampaignFixture(admin));

    expect(response.status).toBe(expectedStatus);
  });

  test("answers 404 for another workspace's campaign", async () => {
    const response = await requestSend(
      await createSenderClient(),
      await createCampaignFixture(admin),
    );

    expect(response.status).toBe(404);
  });

  test('refuses a new body for a sent campaign', async () => {
    const result = await admin.submitUpdate('campaigns', await sendCampaignFixture(admin), {
      body: 'New',
    });

    expect(result.error.code).toBe('CAMPAIGN_NOT_EDITABLE');
  });

  test('refuses a state in the outbox', async () => {
    const result = await admin.submitCreate('campaigns', { name: 'Update', state: 'sending' });

    expect(result.error.code).toBe('VALIDATION_FAILED');
  });
});

describe('scheduling', () => {
  async function scheduleFixture(scheduledAt = FUTURE_TIME) {
    return readData(requestSend(admin, await createCampaignFixture(admin), { scheduledAt }));
  }

  function setContextTime(context, instant) {
    return { ...context, editedAt: new Date(instant) };
  }

  test('starts at 07:00 UTC when scheduled on 2027-03-26 for 29 March, 09:00 in Paris', async () => {
    const { id } = await createCampaignFixture(admin);

    // One transaction keeps the workers, which use the real clock, away from the campaign.
    const states = await runInTransaction(
      await findSystemContext(admin.workspace.id, 'campaign'),
      async (context) => {
        const startAt = (instant) => startCampaignIfDue(setContextTime(context, instant), id);
        const draft = await startAt('2027-03-26T10:00:00Z');
        await scheduleCampaign(
          setContextTime(context, '2027-03-26T10:00:00Z'),
          draft,
          new Date('2027-03-29T09:00:00+02:00'),
        );
        return [await startAt('2027-03-29T06:59:59Z'), await startAt('2027-03-29T07:00:00Z')];
      },
    );

    expect(states).toMatchObject([{ state: 'scheduled' }, { state: 'sending' }]);
  });

  test('stores a time with an offset as UTC', async () => {
    expect(await scheduleFixture('2099-03-29T09:00:00+02:00')).toMatchObject({
      state: 'scheduled',
      scheduledAt: FUTURE_TIME,
    });
  });

  test('sends when the scheduled time arrives', async () => {
    const campaign = await scheduleFixture(new Date(Date.now() + 500).toISOString());

    const { startedAt, scheduledAt } = await waitForCampaignState(admin, campaign, 'sent');

    expect(Date.parse(startedAt)).toBeGreaterThanOrEqual(Date.parse(scheduledAt));
  });

  test('sends a scheduled campaign now for a null scheduledAt', async () => {
    const campaign = await scheduleFixture();

    await requestSend(admin, campaign, { scheduledAt: null });

    expect(await waitForCampaignState(admin, campaign, 'sent')).toMatchObject({
      scheduledAt: null,
    });
  });

  test('returns an unscheduled campaign to draft', async () => {
    const { id } = await scheduleFixture();

    const campaign = await readData(admin.http.post(`/campaigns/${id}/unschedule`));

    expect(campaign).toMatchObject({ state: 'draft', scheduledAt: null });
  });

  test('returns to draft with the reason when the audience is empty at the scheduled time', async () => {
    const campaign = await scheduleFixture();
    const [lead] = await admin.getData('/leads');
    await admin.submitDelete('leads', lead);
    const futureContext = setContextTime(
      await findSystemContext(admin.workspace.id, 'campaign'),
      FUTURE_TIME,
    );

    await runInTransaction(futureContext, (context) => startCampaignIfDue(context, campaign.id));

    expect(await getCampaign(admin, campaign)).toMatchObject({
      state: 'draft',
      errorCode: 'NO_RECIPIENTS',
    });
  });
});
