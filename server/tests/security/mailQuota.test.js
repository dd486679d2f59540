import { range } from 'es-toolkit';
import supertest from 'supertest';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { settings } from '../../src/config/settings.js';
import { Workspace } from '../../src/models/Workspace.js';
import { startCampaignIfDue } from '../../src/services/marketing/campaigns/campaignLifecycle.js';
import {
  consumeMailQuota,
  CREATOR_LIMIT_FACTOR,
} from '../../src/services/mail/outgoing/mailQuota.js';
import { runInTransaction } from '../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../src/services/core/workspaces/workspaceLookup.js';
import { generateEmail } from '../helpers/accountFixtures.js';
import { createHttpClient, createMemberClient, readData } from '../helpers/apiClient.js';
import {
  createTemplateFixture,
  postMessage,
  receiveMail,
  waitForMailJobs,
} from '../helpers/mailFixtures.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
  sendCampaignFixture,
  waitForCampaignState,
} from '../helpers/marketingFixtures.js';
import { readError } from '../helpers/responses.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { startServerProcess } from '../helpers/serverProcess.js';
import { postRegistration, readSession, waitForCode } from '../helpers/sessionFixtures.js';
import { queryWorkspace } from '../helpers/syncFixtures.js';
import { mailRecorder } from '../helpers/testServer.js';
import { createTicketFixture } from '../helpers/ticketFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../helpers/workflowFixtures.js';

const ACCEPTED = { status: 200 };
const MAIL_LIMIT_REACHED = { status: 409, code: 'MAIL_LIMIT_REACHED' };
const FUTURE_TIME = '2099-03-29T07:00:00.000Z';

let admin;

async function createWorkspaceClient({ http }) {
  const request = http.post('/workspaces').send({ name: 'Acme', currency: 'USD' });
  return createMemberClient(await readData(request));
}

function consumeQuota({ workspace }, recipientCount, kind) {
  return runInTransaction({ workspaceId: workspace.id }, (context) =>
    consumeMailQuota(context, recipientCount, kind),
  );
}

function setRemainingQuota(remainingCount, kind) {
  return consumeQuota(admin, settings.newWorkspaceMailsPerDay - remainingCount, kind);
}

function moveUsageToYesterday() {
  return queryWorkspace(
    admin,
    'UPDATE mail_usage SET usage_date = usage_date - 1 WHERE used_by_workspace_id = $workspaceId',
  );
}

async function postLeadMessage(client = admin) {
  return postMessage(client, 'lead', await createLeadFixture(client, { email: generateEmail() }));
}

function postInvitation(http = admin.http) {
  return http.post('/invitations').send({ email: generateEmail(), role: 'rep' });
}

function postTestSend() {
  return admin.http.post('/campaign-tests').send({ subject: 'News', body: 'Hello' });
}

async function postSurvey() {
  const { id } = await createTicketFixture(admin, { status: 'resolved' });
  return admin.http.post(`/tickets/${id}/survey`);
}

beforeEach(async () => {
  admin = await createSenderClient();
});

describe('mail that a member sends', () => {
  test.each([
    ['message', postLeadMessage],
    ['invitation', postInvitation],
    ['test send', postTestSend],
    ['survey', postSurvey],
  ])('refuses the first %s past the limit', async (_description, postMail) => {
    await setRemainingQuota(1);
    await readData(postMail());

    expect(await readError(postMail())).toEqual(MAIL_LIMIT_REACHED);
  });

  test('stores no message for a refused request', async () => {
    await setRemainingQuota(0);

    await postLeadMessage();

    expect(await admin.getData('/activities', { kind: 'email' })).toEqual([]);
  });

  test('counts each CC address', async () => {
    await receiveMail(admin, { from: generateEmail(), cc: generateEmail() });
    const [ticket] = await admin.getData('/tickets');
    await setRemainingQuota(1);

    expect(await readError(postMessage(admin, 'ticket', ticket))).toEqual(MAIL_LIMIT_REACHED);
  });

  test('accepts exactly the remaining count of concurrent requests to two processes', async () => {
    const otherServer = await startServerProcess('api');
    onTestFinished(() => otherServer.stopProcess());
    const otherHttp = supertest.agent(otherServer.url).auth(admin.accessToken, { type: 'bearer' });
    await setRemainingQuota(5);

    const responses = await Promise.all(
      range(10).flatMap(() => [postInvitation(otherHttp), postInvitation()]),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(5);
  });

  test('mails a password reset code past the limit', async () => {
    await setRemainingQuota(0);

    await createHttpClient().post('/auth/forgot-password').send({ email: admin.user.email });

    expect(await waitForCode(admin.user.email)).toMatch(/^\d{6}$/);
  });
});

describe('automatic mail past the limit', () => {
  beforeEach(() => setRemainingQuota(0));

  async function triggerAutoResponse() {
    await createTemplateFixture(admin);
    await receiveMail(admin, { from: generateEmail() });
    const [autoResponse] = await admin.getData('/ticket-messages', { direction: 'out' });
    return autoResponse;
  }

  test('marks an auto-response failed and names the limit', async () => {
    expect(await triggerAutoResponse()).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: 'The limit of 5,000 emails a day was reached',
    });
  });

  test('sends a retried auto-response once on the next day', async () => {
    const { id, mail } = await triggerAutoResponse();
    await moveUsageToYesterday();

    await readData(admin.http.post(`/messages/${id}/retry`));
    await waitForMailJobs(admin);

    expect(mailRecorder.listMails(mail.address)).toHaveLength(1);
  });

  test('marks a workflow email failed', async () => {
    await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });

    await createLeadFixture(admin, { email: generateEmail() });
    await waitForRuns(admin);

    expect(await admin.getData('/activities', { kind: 'email' })).toMatchObject([
      { deliveryStatus: 'failed' },
    ]);
  });
});

describe('a campaign to three leads', () => {
  let leads;

  beforeEach(async () => {
    leads = await createAudience(admin, 3);
  });

  test('is refused whole, with the limit and the remaining count', async () => {
    await setRemainingQuota(2, 'campaign');
    const campaign = await createCampaignFixture(admin);

    const { body } = await requestSend(admin, campaign);

    expect(body.error).toMatchObject({
      code: 'MAIL_LIMIT_REACHED',
      details: [{ limit: settings.newWorkspaceMailsPerDay, remainingCount: 2 }],
    });
    expect(await getCampaign(admin, campaign)).toHaveProperty('state', 'draft');
  });

  test('counts the recipients that are not suppressed', async () => {
    await admin.createRecord('suppressions', { email: leads[0].email });
    await setRemainingQuota(2, 'campaign');

    await sendCampaignFixture(admin);

    const { body } = await requestSend(admin, await createCampaignFixture(admin));
    expect(body.error.details).toMatchObject([{ remainingCount: 0 }]);
  });

  test('leaves the quota for replies', async () => {
    await setRemainingQuota(3, 'campaign');
    await setRemainingQuota(1);

    await sendCampaignFixture(admin);

    expect(await readError(postLeadMessage())).toEqual(ACCEPTED);
  });

  test('does not count a retried recipient again', async () => {
    await setRemainingQuota(3, 'campaign');
    leads.forEach(({ email }) => mailRecorder.refuseRecipient(email, 550, 'relay not permitted'));
    const campaign = await sendCampaignFixture(admin, {}, 'failed');
    leads.forEach(({ email }) => mailRecorder.acceptRecipient(email));

    await readData(admin.http.post(`/campaigns/${campaign.id}/retry`));

    expect(await waitForCampaignState(admin, campaign, 'sent')).toHaveProperty('stats.sent', 3);
  });

  test('can be scheduled for another day when no quota remains today', async () => {
    await setRemainingQuota(0, 'campaign');

    const campaign = await createCampaignFixture(admin, { scheduledAt: FUTURE_TIME });

    expect(await readData(requestSend(admin, campaign))).toHaveProperty('state', 'scheduled');
  });

  test('returns to draft when too little quota remains at its scheduled time', async () => {
    const campaign = await createCampaignFixture(admin, { scheduledAt: FUTURE_TIME });
    await readData(requestSend(admin, campaign));
    await setRemainingQuota(2, 'campaign');
    const systemContext = await findSystemContext(admin.workspace.id, 'campaign');

    await runInTransaction({ ...systemContext, editedAt: new Date(FUTURE_TIME) }, (context) =>
      startCampaignIfDue(context, campaign.id),
    );

    expect(await getCampaign(admin, campaign)).toMatchObject({
      state: 'draft',
      errorCode: 'MAIL_LIMIT_REACHED',
    });
  });
});

describe('the workspaces of one creator', () => {
  test('each have their own limit', async () => {
    await setRemainingQuota(0);

    expect(await readError(postLeadMessage(await createWorkspaceClient(admin)))).toEqual(ACCEPTED);
  });

  test('share a limit, which deleting them does not reset', async () => {
    for (let index = 0; index < CREATOR_LIMIT_FACTOR; index += 1) {
      const client = await createWorkspaceClient(admin);
      const { id, name } = client.workspace;
      await consumeQuota(client, settings.newWorkspaceMailsPerDay);
      await readData(client.http.post(`/workspaces/${id}/delete`).send({ name }));
      await expect.poll(() => Workspace.count({ where: { id } })).toBe(0);
    }

    expect(await readError(postLeadMessage())).toEqual(MAIL_LIMIT_REACHED);
  });
});

describe('an unverified creator at UNVERIFIED_MAIL_LIMIT', () => {
  let session;

  beforeEach(async () => {
    session = await readSession(postRegistration());
    admin = await createWorkspaceClient(session);
    await consumeQuota(admin, settings.unverifiedMailsPerDay);
  });

  test('is refused in a new workspace too', async () => {
    const error = await readError(postLeadMessage(await createWorkspaceClient(session)));

    expect(error).toEqual({ status: 403, code: 'EMAIL_NOT_VERIFIED' });
  });

  test('can send after verifying the address', async () => {
    const code = await waitForCode(session.user.email);

    await readData(session.http.post('/auth/verify-email').send({ code }));

    expect(await readError(postLeadMessage())).toEqual(ACCEPTED);
  });
});
