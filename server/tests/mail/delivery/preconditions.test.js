import { beforeEach, describe, expect, test } from 'vitest';
import { sendInboundMail } from '../../../dev/mail/inboundSender.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import {
  createTemplateFixture,
  deliverAutomaticMail,
  pauseAutomaticMail,
  waitForMailJobs,
} from '../../helpers/mailFixtures.js';
import { publishPageFixture } from '../../helpers/marketingFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture, updateSupportSettings } from '../../helpers/ticketFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

let admin;
let email;

beforeEach(async () => {
  admin = await createAdminClient();
  email = generateEmail();
  await pauseAutomaticMail();
});

describe('a queued workflow email', () => {
  let workflow;
  let lead;

  beforeEach(async () => {
    workflow = await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });
    lead = await createLeadFixture(admin, { email, otherEmails: [generateEmail()] });
    await waitForRuns(admin);
  });

  const disableWorkflow = () => admin.updateRecord('workflows', workflow, { enabled: false });
  const suppressOtherEmail = () =>
    admin.createRecord('suppressions', { email: lead.otherEmails[0] });

  async function disableTemplate() {
    const [template] = await admin.getData('/templates');
    await admin.updateRecord('templates', template, { enabled: false });
  }

  test.each([
    ['its workflow is disabled', disableWorkflow, 'cancelled'],
    ['its template is disabled', disableTemplate, 'cancelled'],
    ["the lead's other address opts out", suppressOtherEmail, 'suppressed'],
  ])('is skipped after %s', async (_description, applyChange, skipReason) => {
    await applyChange();

    await deliverAutomaticMail(admin);

    expect(mailRecorder.listMails(email)).toEqual([]);
    expect(await waitForRuns(admin)).toMatchObject([
      { status: 'succeeded', steps: [{ status: 'skipped', skipReason }] },
    ]);
  });

  test('fails after its address is replaced', async () => {
    await admin.updateRecord('leads', lead, { email: generateEmail() });

    await deliverAutomaticMail(admin);

    expect(await admin.getData('/activities', { kind: 'email' })).toMatchObject([
      { recipientDeliveries: [{ status: 'failed', reason: 'address_changed' }] },
    ]);
  });

  test('leaves once when its failed run is retried, and then the message', async () => {
    const newEmail = generateEmail();
    await admin.updateRecord('leads', lead, { email: newEmail });
    await deliverAutomaticMail(admin);
    const [run] = await waitForRuns(admin);

    await readData(admin.http.post(`/workflow-runs/${run.id}/retry`));
    await waitForRuns(admin);
    await readData(admin.http.post(`/messages/${run.steps[0].messageId}/retry`));
    await waitForMailJobs(admin);

    expect(mailRecorder.listMails(newEmail)).toHaveLength(1);
  });
});

describe('a queued survey whose ticket is reopened', () => {
  let ticket;

  beforeEach(async () => {
    await updateSupportSettings(admin, { sendsSurveys: true });
    const resolvedTicket = await createTicketFixture(admin, { email, status: 'resolved' });
    ticket = await admin.updateRecord('tickets', resolvedTicket, { status: 'open' });
    await deliverAutomaticMail(admin);
  });

  test('does not leave, and does not mark the ticket', async () => {
    expect(mailRecorder.listMails(email)).toEqual([]);
    expect(await admin.getData(`/tickets/${ticket.id}`)).toHaveProperty('hasFailedDelivery', false);
  });

  test('leaves after the next resolution', async () => {
    await admin.updateRecord('tickets', ticket, { status: 'resolved' });
    await waitForMailJobs(admin);

    expect(mailRecorder.listMails(email)).toHaveLength(1);
  });
});

test('a queued auto-response does not leave after its template is disabled', async () => {
  const template = await createTemplateFixture(admin);
  await sendInboundMail({
    from: email,
    to: admin.workspace.supportAddress,
    subject: 'Help',
    text: 'Hi',
  });
  await expect.poll(() => admin.getData('/ticket-messages')).toHaveLength(2);

  await admin.updateRecord('templates', template, { enabled: false });
  await deliverAutomaticMail(admin);

  expect(mailRecorder.listMails(email)).toEqual([]);
});

test('a queued confirmation request does not leave after an opt-out', async () => {
  const { slug } = await publishPageFixture(admin, {
    consentText: 'Send me news',
    confirmsConsent: true,
  });
  await createHttpClient()
    .post(`/public/forms/${slug}`)
    .type('form')
    .send({ email, consent: 'yes' });

  await admin.createRecord('suppressions', { email });
  await deliverAutomaticMail(admin);

  expect(await admin.getData('/leads')).toMatchObject([{ consent: { status: 'pending' } }]);
  expect(mailRecorder.listMails(email)).toEqual([]);
});
