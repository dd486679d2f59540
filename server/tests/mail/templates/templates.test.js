import { beforeEach, describe, expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { sendTemplateEmail } from '../../../src/services/mail/templates/templateEmails.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { waitForMailJobs } from '../../helpers/mailFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const TEMPLATE = { kind: 'workflow', subject: 'Welcome', body: 'Hi **{{firstName|there}}**' };

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('editing', () => {
  test.each([
    [{ subject: ' ' }, 'SUBJECT_REQUIRED'],
    [{ body: ' ' }, 'BODY_REQUIRED'],
  ])('rejects %o', async (values, expectedCode) => {
    const result = await admin.submitCreate('templates', { ...TEMPLATE, ...values });

    expect(result.error.code).toBe(expectedCode);
  });

  test('an agent reads a saved reply, which needs no subject', async () => {
    const agent = await addMemberClient(admin, 'agent');
    const template = await admin.createRecord('templates', { kind: 'saved_reply', body: 'Thanks' });

    expect(await agent.getData('/templates', { kind: 'saved_reply' })).toEqual([template]);
  });

  test('an agent cannot create a template', async () => {
    const agent = await addMemberClient(admin, 'agent');

    expect((await agent.submitCreate('templates', TEMPLATE)).error.code).toBe('FORBIDDEN');
  });
});

describe('preview', () => {
  const postPreview = (client, values) =>
    client.http.post('/templates/preview').send({ ...TEMPLATE, ...values });

  test('has a value for every merge field in the contract', async () => {
    const { mergeValues } = await readData(postPreview(admin));

    expect(Object.keys(mergeValues).toSorted()).toEqual(
      openApiDocument.components.schemas.TemplateMergeField.enum.toSorted(),
    );
  });

  test("merges a ticket's contact", async () => {
    const ticket = await createTicketFixture(admin);

    const preview = await readData(
      postPreview(admin, { parentType: 'ticket', parentId: ticket.id }),
    );

    expect(preview).toMatchObject({
      text: 'Hi Priya',
      html: expect.stringContaining('<strong>Priya</strong>'),
    });
  });

  test('does not reveal a hidden record', async () => {
    const rep = await addMemberClient(admin, 'rep');
    const ticket = await createTicketFixture(admin);

    expect((await postPreview(rep, { parentType: 'ticket', parentId: ticket.id })).status).toBe(
      404,
    );
  });
});

describe('template email to a lead', () => {
  async function sendToLead(leadValues, contextValues) {
    const record = await createLeadFixture(admin, leadValues);
    const systemContext = {
      ...(await findSystemContext(admin.workspace.id, 'workflow')),
      ...contextValues,
    };
    const result = await runInTransaction(systemContext, (context) =>
      sendTemplateEmail(context, { type: 'lead', record }, TEMPLATE),
    );
    await waitForMailJobs(admin);
    return result;
  }

  test('has an unsubscribe link and header', async () => {
    const email = generateEmail();

    await sendToLead({ email });

    const [mail] = mailRecorder.listMails(email);
    expect(mail.text).toMatch(/^Hi there\n\nUnsubscribe: http/);
    expect(mail.headerLines).toHaveProperty('list-unsubscribe');
  });

  test('is skipped without an address', async () => {
    expect(await sendToLead({ email: null })).toEqual({ skipReason: 'no_email' });
  });

  test('is skipped when automated mail caused it', async () => {
    expect(await sendToLead({ email: generateEmail() }, { isAutomatedMail: true })).toEqual({
      skipReason: 'automated_mail',
    });
  });
});
