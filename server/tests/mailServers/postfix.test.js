import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { range } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  inject,
  onTestFailed,
  onTestFinished,
  test,
} from 'vitest';
import { createMailTransports } from '../../src/config/mailTransport.js';
import { settings } from '../../src/config/settings.js';
import { readData } from '../helpers/apiClient.js';
import { createDomainFixture, requestVerification } from '../helpers/domainFixtures.js';
import { postMessage, waitForMailJobs } from '../helpers/mailFixtures.js';
import {
  createSenderClient,
  getCampaign,
  sendCampaignFixture,
} from '../helpers/marketingFixtures.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { dependencies } from '../helpers/testServer.js';
import { createTicketFixture } from '../helpers/ticketFixtures.js';
import { startDnsmasq } from './helpers/dnsmasq.js';
import { createPostfix } from './helpers/postfix.js';
import { BUSINESS_DOMAIN, CUSTOMER_DOMAIN } from './helpers/postfixConfig.js';

const [, DNS_PORT] = inject('dnsAddress').split(':');
const VERIFIER_PATH = fileURLToPath(new URL('helpers/verify_dkim.py', import.meta.url));

let dnsmasq;
let postfix;
let admin;
let email;
let businessDomain;

beforeAll(async () => {
  dnsmasq = await startDnsmasq(Number(DNS_PORT));
  return dnsmasq.stopServer;
});

beforeAll(async () => {
  postfix = await createPostfix();
  Object.assign(dependencies, createMailTransports(postfix.smtpUrl));
  return postfix.removeDirectory;
});

beforeEach(async () => {
  admin = await createSenderClient();
  email = generateCustomerAddress();
  businessDomain = `${admin.workspace.slug}.${BUSINESS_DOMAIN}`;
  onTestFailed(async () => console.error(await postfix.readLog()));
});

function generateCustomerAddress() {
  return `user-${randomUUID()}@${CUSTOMER_DOMAIN}`;
}

async function startPostfix(overrides) {
  const stopPostfix = await postfix.startServer(overrides);
  onTestFinished(stopPostfix);
  return stopPostfix;
}

/** Uses dkimpy, which shares no code with the signer or with the listener's checks. */
function verifyDkim(source) {
  return execFileSync('/usr/bin/python3', [VERIFIER_PATH, DNS_PORT], { input: source }).toString();
}

async function addVerifiedDomain() {
  const sendingDomain = await createDomainFixture(admin, businessDomain);
  await dnsmasq.publishTextRecords(sendingDomain.dnsRecords);
  await readData(requestVerification(admin, sendingDomain));
}

async function waitForMail(address) {
  await expect.poll(() => postfix.listMails(address)).toHaveLength(1);
  const [source] = await postfix.listMails(address);
  return { source, ...(await simpleParser(source)) };
}

async function postTicketReply(values) {
  const ticket = await createTicketFixture(admin, { email });
  return readData(postMessage(admin, 'ticket', ticket, values));
}

function createLeads(addresses) {
  return Promise.all(addresses.map((address) => createLeadFixture(admin, { email: address })));
}

function sendAsCustomer(message) {
  return dependencies.mailTransport.sendMail({
    from: email,
    subject: 'Hello',
    text: 'It is still broken.',
    ...message,
  });
}

async function waitForDeliveries({ id }, expectedDeliveries) {
  await expect
    .poll(() => admin.getData(`/ticket-messages/${id}`))
    .toMatchObject({ recipientDeliveries: expectedDeliveries });
}

describe('with a verified domain', () => {
  beforeEach(async () => {
    await startPostfix();
    await addVerifiedDomain();
  });

  test('a reply arrives from support@ with a valid signature', async () => {
    await postTicketReply({ body: 'Grüße  aus Köln \n.\nFrom the warehouse' });

    const { source, from, headers } = await waitForMail(email);

    expect(from.value[0].address).toBe(`support@${businessDomain}`);
    expect(headers.get('dkim-signature').params.d).toBe(businessDomain);
    expect(verifyDkim(source)).toBe('pass');
  });

  test("a campaign's signature covers its unsubscribe headers", async () => {
    await createLeads([email]);
    await sendCampaignFixture(admin);

    const { source } = await waitForMail(email);

    expect(verifyDkim(source)).toBe('pass');
    expect(verifyDkim(source.toString().replace('=One-Click', '=Two-Click'))).toBe('fail');
  });

  test.each(['replyTo', 'from'])("the customer's answer to %s joins the ticket", async (field) => {
    const { ticketId } = await postTicketReply();
    const mail = await waitForMail(email);

    await sendAsCustomer({ to: mail[field].value[0].address, inReplyTo: mail.messageId });

    await expect
      .poll(() => admin.getData('/ticket-messages', { ticketId, direction: 'in' }))
      .toMatchObject([{ body: 'It is still broken.' }]);
  });
});

describe('as a relay that refuses the verified domain', () => {
  async function sendCampaign() {
    await createLeads([email]);
    await sendCampaignFixture(admin);
  }

  test.each([
    ['reply', postTicketReply],
    ['campaign', sendCampaign],
  ])("gets a %s from the workspace's mailbox, and the admin is told", async (_kind, sendMail) => {
    await startPostfix({ header_checks: `regexp:{ {/^From:.*${BUSINESS_DOMAIN}/ REJECT} }` });
    await addVerifiedDomain();

    await sendMail();

    const { from } = await waitForMail(email);
    expect(from.value[0].address.split('@')[1]).toBe(settings.mailDomain);
    await expect
      .poll(() => admin.getData('/notifications', { kind: 'domain_refused' }))
      .toHaveLength(1);
  });
});

describe('as a forwarder', () => {
  beforeEach(async () => {
    await startPostfix();
  });

  test("makes a customer's mail that customer's ticket", async () => {
    await sendAsCustomer({ to: `support@${businessDomain}` });

    await expect
      .poll(() => admin.getData('/ticket-messages'))
      .toMatchObject([{ mail: { address: email, isAutomated: false } }]);
  });

  test("returns the set-up's test message", async () => {
    const address = `support@${businessDomain}`;

    await readData(admin.http.post('/forwarding-tests').send({ mailbox: 'support', address }));

    await expect
      .poll(() => admin.getData('/forwarding-routes'))
      .toMatchObject([{ status: 'verified' }]);
  });
});

describe('as a relay', () => {
  test('gets a reply that was sent while it was down', async () => {
    const message = await postTicketReply();
    await waitForDeliveries(message, [{ status: 'queued', reason: 'relay_unavailable' }]);

    await startPostfix();

    expect((await waitForMail(email)).text).toContain('Replacements leave today.');
  });

  test('delivers one copy to a CC while it defers the customer', async () => {
    const ccAddress = generateCustomerAddress();
    const stopPostfix = await startPostfix({
      smtpd_recipient_restrictions: `check_recipient_access inline:{ {${email} = 451 4.7.1 Later} }`,
    });
    const message = await postTicketReply({ cc: [ccAddress] });
    await waitForDeliveries(message, [{ reason: 'deferred' }, { status: 'sent' }]);
    await waitForMail(ccAddress);

    await stopPostfix();
    await startPostfix();
    await waitForMailJobs(admin);
    await waitForMail(email);

    expect(await postfix.listMails(ccAddress)).toHaveLength(1);
  });

  test.each([
    [`nobody@${CUSTOMER_DOMAIN}`, 'unknown_recipient'],
    ['ana@missing.example', 'unknown_domain'],
  ])('bounces a reply to %s as %s', async (address, expectedReason) => {
    await startPostfix();
    email = address;

    await waitForDeliveries(await postTicketReply(), [
      { status: 'failed', reason: expectedReason },
    ]);

    expect(await admin.getData('/suppressions')).toMatchObject([{ email, reason: 'bounced' }]);
  });

  test("bounces a campaign's unknown address", async () => {
    await startPostfix();
    await createLeads([email, `nobody@${CUSTOMER_DOMAIN}`]);

    const campaign = await sendCampaignFixture(admin);

    await expect
      .poll(() => getCampaign(admin, campaign))
      .toMatchObject({ stats: { delivered: 1 }, hardBouncedCount: 1 });
  });

  test('fails a campaign that it may not relay, and nobody is suppressed', async () => {
    await startPostfix({ smtpd_relay_restrictions: 'reject_unauth_destination' });
    await createLeads(['ana@other.example', 'bo@other.example']);

    const { id } = await sendCampaignFixture(admin, {}, 'failed');

    expect(await admin.getData(`/campaigns/${id}/recipients`)).toMatchObject(
      Array(2).fill({ failureReason: 'relay_refused' }),
    );
    expect(await admin.getData('/suppressions')).toEqual([]);
  });

  test('throttles a campaign, which finishes with one copy each', async () => {
    await startPostfix({
      smtpd_client_message_rate_limit: 4,
      anvil_rate_time_unit: '3s',
      smtpd_client_event_limit_exceptions: '',
    });
    const addresses = range(12).map(generateCustomerAddress);
    await createLeads(addresses);

    const { stats } = await sendCampaignFixture(admin);
    await Promise.all(addresses.map(waitForMail));

    expect(stats.delivered).toBe(addresses.length);
    expect(await postfix.readLog()).toContain('rate limit exceeded');
  });
});
