import { beforeEach, describe, expect, test } from 'vitest';
import { recheckSendingDomains } from '../../../src/services/mail/domains/domainVerification.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createDomainFixture,
  generateDomain,
  requestDomain,
  requestVerification,
} from '../../helpers/domainFixtures.js';
import { sendMessageFixture } from '../../helpers/mailFixtures.js';
import {
  createAudience,
  createSenderClient,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { readError } from '../../helpers/responses.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { dnsServer, mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const DOMAIN_TAKEN = { status: 409, code: 'DOMAIN_TAKEN' };

let admin;
let sendingDomain;
let domain;

beforeEach(async () => {
  admin = await createSenderClient();
  sendingDomain = await createDomainFixture(admin);
  domain = sendingDomain.domain;
});

const verifyDomain = () => readData(requestVerification(admin, sendingDomain));

function publishRecords({ dnsRecords }) {
  dnsRecords.forEach(({ name, value }) => dnsServer.publishRecords(name, { TXT: [value] }));
}

async function sendTicketReply() {
  return (await sendMessageFixture(admin, 'ticket', await createTicketFixture(admin))).mail;
}

describe('a new domain', () => {
  test('is pending, with the full names of its records', () => {
    expect(sendingDomain).toMatchObject({
      status: 'pending',
      supportAddress: `support@${domain}`,
      dnsRecords: [
        { type: 'TXT', name: `tercet1._domainkey.${domain}` },
        { type: 'TXT', name: `_tercet.${domain}` },
        { type: 'TXT', name: `_dmarc.${domain}` },
      ],
    });
  });

  test('has its key encrypted and left out of responses', async () => {
    const rows = await queryWorkspace(
      admin,
      'SELECT * FROM sending_domains WHERE workspace_id = $workspaceId',
    );

    expect(JSON.stringify(rows)).not.toContain('PRIVATE KEY');
    expect(JSON.stringify(sendingDomain)).not.toContain(rows[0].encrypted_private_key);
  });

  test('keeps its records when it is added again', async () => {
    const { dnsRecords } = await createDomainFixture(admin, domain.toUpperCase());

    expect(dnsRecords).toEqual(sendingDomain.dnsRecords);
  });

  test('is not used before it is verified', async () => {
    const mail = await sendTicketReply();

    expect(mail.from.address).toBe(admin.workspace.supportAddress);
    expect(mail.headerLines).not.toHaveProperty('dkim-signature');
  });

  test('refuses a second domain', async () => {
    expect(await readError(requestDomain(admin, generateDomain()))).toEqual({
      status: 409,
      code: 'SENDING_DOMAIN_EXISTS',
    });
  });

  test('refuses a support address at another domain', async () => {
    const request = requestDomain(admin, domain, { supportAddress: `help@not${domain}` });

    expect(await readError(request)).toEqual({ status: 400, code: 'ADDRESS_NOT_ON_DOMAIN' });
  });

  test.each([
    [['v=DMARC1; p=reject; rua=mailto:reports@example.com'], 'verified'],
    [['v=DMARC1; p=reject', 'v=DMARC1; p=none'], 'pending'],
    [['v=spf1 -all'], 'pending'],
  ])('with the policy records %j is %s', async (values, expectedStatus) => {
    publishRecords(sendingDomain);
    dnsServer.publishRecords(`_dmarc.${domain}`, { TXT: values });

    expect(await verifyDomain()).toHaveProperty('status', expectedStatus);
  });

  test("is not verified by another workspace's records", async () => {
    publishRecords(await createDomainFixture(await createAdminClient(), domain));

    expect(await verifyDomain()).toMatchObject({
      status: 'pending',
      dnsRecords: [{ isFound: false }, { isFound: false }, { isFound: true }],
    });
  });

  test('cannot be verified while another workspace holds it', async () => {
    const otherAdmin = await createAdminClient();
    const otherDomain = await createDomainFixture(otherAdmin, domain);
    publishRecords(otherDomain);
    await readData(requestVerification(otherAdmin, otherDomain));
    publishRecords(sendingDomain);

    expect(await readError(requestVerification(admin, sendingDomain))).toEqual(DOMAIN_TAKEN);
  });
});

describe('a verified domain', () => {
  beforeEach(async () => {
    publishRecords(sendingDomain);
    await verifyDomain();
  });

  async function runDailyCheck() {
    await queryWorkspace(
      admin,
      "UPDATE sending_domains SET checked_at = now() - interval '25 hours' WHERE workspace_id = $workspaceId",
    );
    await recheckSendingDomains();
  }

  test('cannot be added to another workspace', async () => {
    expect(await readError(requestDomain(await createAdminClient(), domain))).toEqual(DOMAIN_TAKEN);
  });

  test('signs a ticket reply from its support address, with answers to the mailbox', async () => {
    expect(await sendTicketReply()).toMatchObject({
      from: { address: `support@${domain}` },
      replyTo: { address: admin.workspace.supportAddress },
      headerLines: { 'dkim-signature': expect.stringContaining(`d=${domain}`) },
    });
  });

  test.each([
    ['', 'ana'],
    ['not', 'support'],
  ])('sends the mail of ana@%s<domain> as %s@', async (domainPrefix, expectedLocalPart) => {
    const rep = await addMemberClient(admin, 'rep');
    await queryWorkspace(
      admin,
      'UPDATE members SET email = $email WHERE workspace_id = $workspaceId AND id = $id',
      { id: rep.member.id, email: `ana@${domainPrefix}${domain}` },
    );
    const lead = await createLeadFixture(rep, { email: generateEmail() });

    const { mail } = await sendMessageFixture(rep, 'lead', lead);

    expect(mail.from.address).toBe(`${expectedLocalPart}@${domain}`);
    expect(mail.replyTo.address).toMatch(/^replies-/);
  });

  test('signs a reply whose file exceeds what Nodemailer buffers in memory', async () => {
    const size = 2 * 1024 * 1024;
    const { id } = await readData(
      admin.http.post('/attachments').attach('file', Buffer.alloc(size), 'plan.bin'),
    );
    const ticket = await createTicketFixture(admin);

    const { mail } = await sendMessageFixture(admin, 'ticket', ticket, { attachmentIds: [id] });

    expect(mail).toMatchObject({
      attachments: [{ size }],
      headerLines: { 'dkim-signature': expect.stringContaining(`d=${domain}`) },
    });
  });

  test('signs a campaign', async () => {
    const [lead] = await createAudience(admin, 1);

    await sendCampaignFixture(admin);

    expect(mailRecorder.listMails(lead.email)).toMatchObject([
      {
        from: { address: `support@${domain}` },
        replyTo: { address: expect.stringMatching(/^replies-/) },
        headerLines: { 'dkim-signature': expect.stringContaining('list-unsubscribe-post') },
      },
    ]);
  });

  test('falls back and notifies the admin once when a record is gone', async () => {
    dnsServer.removeRecords(sendingDomain.dnsRecords[0].name);

    await runDailyCheck();
    await runDailyCheck();

    expect((await sendTicketReply()).from.address).toBe(admin.workspace.supportAddress);
    expect(await admin.getData('/notifications')).toMatchObject([
      { kind: 'domain_unverified', title: domain },
    ]);
  });

  test('stays verified while DNS does not answer', async () => {
    dnsServer.failDomain(domain);

    await runDailyCheck();

    expect(await admin.getData('/sending-domains')).toMatchObject([
      { status: 'verified', hasLookupFailed: true },
    ]);
  });

  test('is not used after its removal', async () => {
    await admin.submitDelete('sending-domains', sendingDomain);

    expect((await sendTicketReply()).from.address).toBe(admin.workspace.supportAddress);
  });
});
