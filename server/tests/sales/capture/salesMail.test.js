import { beforeEach, describe, expect, test } from 'vitest';
import { buildMailboxAddress } from '../../../src/services/mail/mailboxes/mailboxes.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { postMessage, receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import { createSenderClient, sendCampaignFixture } from '../../helpers/marketingFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;
let rep;
let email;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  email = generateEmail();
});

async function createParent(parentType) {
  if (parentType === 'lead') {
    return createLeadFixture(rep, { email });
  }
  const contact = await createContactFixture(rep, { email });
  return parentType === 'contact'
    ? contact
    : createOpportunityFixture(rep, { contactId: contact.id });
}

function receiveAnswer(mail, values) {
  return receiveMail(admin, {
    from: email,
    to: mail.from.address,
    inReplyTo: mail.messageId,
    text: 'Yes, please.',
    ...values,
  });
}

function listEmails(parent) {
  return admin.getData('/activities', { parentId: parent.id, kind: 'email' });
}

describe('capture address', () => {
  const receiveInquiry = () =>
    receiveMail(admin, {
      from: `Ana Silva <${email}>`,
      to: admin.workspace.captureAddress,
      text: 'Send a quote.',
    });

  test('mail becomes a lead with the message on its timeline', async () => {
    await receiveInquiry();

    const [lead] = await admin.getData('/leads');
    expect(lead).toMatchObject({ firstName: 'Ana', lastName: 'Silva', email, source: 'email' });
    expect(await listEmails(lead)).toMatchObject([{ direction: 'in', body: 'Send a quote.' }]);
  });

  test("mail sets the source's last lead time", async () => {
    await receiveInquiry();

    expect(await admin.getData('/capture-sources')).toMatchObject([
      { kind: 'email', lastLeadAt: expect.any(String) },
    ]);
  });

  test('a second mail makes no second lead', async () => {
    await receiveInquiry();
    await receiveInquiry();

    expect(await admin.getData('/leads')).toHaveLength(1);
  });

  test('a disabled source refuses mail', async () => {
    const [source] = await admin.getData('/capture-sources');
    await admin.updateRecord('capture-sources', source, { enabled: false });

    await expect(receiveInquiry()).rejects.toMatchObject({ responseCode: 550 });
  });
});

describe('email from a record', () => {
  test('emailing a new lead marks it contacted', async () => {
    const lead = await createParent('lead');

    await sendMessageFixture(rep, 'lead', lead);

    expect((await rep.getData(`/leads/${lead.id}`)).status).toBe('contacted');
  });

  test.each(['lead', 'contact', 'opportunity'])(
    'an answer lands on the %s and notifies the rep',
    async (parentType) => {
      const parent = await createParent(parentType);
      const { mail } = await sendMessageFixture(rep, parentType, parent, { subject: 'Your quote' });

      await receiveAnswer(mail);

      expect(await listEmails(parent)).toMatchObject([
        { direction: 'in', body: 'Yes, please.' },
        { direction: 'out', deliveryStatus: 'sent', mail: { subject: 'Your quote' } },
      ]);
      expect(await rep.getData('/notifications')).toMatchObject([
        { kind: 'email_replied', parentId: parent.id },
      ]);
    },
  );

  test('an answer without threading headers follows the last email to its sender', async () => {
    const opportunity = await createParent('opportunity');
    const { mail } = await sendMessageFixture(rep, 'opportunity', opportunity);

    await receiveAnswer(mail, { inReplyTo: undefined });

    expect(await listEmails(opportunity)).toHaveLength(2);
  });

  test("an answer to a campaign lands on the sender's lead", async () => {
    const lead = await createParent('lead');

    await receiveMail(admin, { from: email, to: buildMailboxAddress(admin.workspace, 'replies') });

    expect(await listEmails(lead)).toMatchObject([{ direction: 'in' }]);
  });

  test("an unowned lead's answer to a campaign notifies the managers", async () => {
    const manager = await addMemberClient(admin, 'manager');
    const lead = await createLeadFixture(admin, { email });

    await receiveMail(admin, { from: email, to: buildMailboxAddress(admin.workspace, 'replies') });

    expect(await manager.getData('/notifications')).toMatchObject([
      { kind: 'email_replied', parentId: lead.id },
    ]);
  });

  test('an out-of-office from an unknown address opens no ticket', async () => {
    await receiveMail(admin, {
      from: email,
      to: buildMailboxAddress(admin.workspace, 'replies'),
      headers: { 'Auto-Submitted': 'auto-replied' },
    });

    expect(await admin.getData('/tickets')).toEqual([]);
  });

  test('an answer about a deleted lead becomes a ticket', async () => {
    const lead = await createParent('lead');
    const { mail } = await sendMessageFixture(rep, 'lead', lead);
    await rep.submitDelete('leads', lead);

    await receiveAnswer(mail);

    expect(await admin.getData('/tickets')).toHaveLength(1);
  });

  test("a rep cannot email another member's lead", async () => {
    const lead = await createLeadFixture(admin, { email });

    expect((await postMessage(rep, 'lead', lead)).status).toBe(404);
  });
});

test("a campaign's out-of-office answer at the support address makes no ticket", async () => {
  const sender = await createSenderClient();
  const lead = await createLeadFixture(sender, { email });
  await sendCampaignFixture(sender);
  const [{ messageId }] = mailRecorder.listMails(email);

  await receiveMail(sender, {
    from: email,
    subject: 'Automatic reply: News',
    inReplyTo: messageId,
  });

  expect(await sender.getData('/tickets')).toEqual([]);
  expect(await sender.getData('/activities', { kind: 'email' })).toMatchObject([
    { parentId: lead.id, direction: 'in' },
  ]);
});

test("a contact's answer to a campaign goes to the contact's owner, and makes no ticket", async () => {
  const sender = await createSenderClient();
  const owner = await addMemberClient(sender, 'rep');
  const contact = await createContactFixture(sender, { email, ownerId: owner.member.id });
  await sendCampaignFixture(sender, { segment: { entities: ['contacts'] } });

  await receiveMail(sender, { from: email, to: buildMailboxAddress(sender.workspace, 'replies') });

  expect(await sender.getData('/tickets')).toEqual([]);
  expect(await owner.getData('/notifications', { kind: 'email_replied' })).toMatchObject([
    { parentId: contact.id },
  ]);
});
