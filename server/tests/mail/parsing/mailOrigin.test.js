import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import {
  createTemplateFixture,
  readMailFixture,
  receiveMail,
  receiveRawMail,
  sendMessageFixture,
} from '../../helpers/mailFixtures.js';
import { moveTicketToStatus } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
  await createTemplateFixture(admin);
});

function listMessages(direction) {
  return admin.getData('/ticket-messages', { direction });
}

describe.each([
  'google-group',
  'google-group-rewritten',
  'gmail-auto-forward',
  'exchange-redirect-rule',
  'exchange-forward-rule',
])('mail through %s', (fixtureName) => {
  async function openTicket() {
    await receiveRawMail(admin, readMailFixture(fixtureName));
    const [ticket] = await admin.getData('/tickets');
    return ticket;
  }

  test("is the customer's, and gets one auto-response", async () => {
    expect(await openTicket()).toMatchObject({
      contactName: 'Ana Diaz',
      subject: 'The cold room is warm',
    });
    expect(await listMessages('out')).toMatchObject([
      { mail: { address: 'ana@customer.example', cc: [] } },
    ]);
  });

  test('is answered to both customers, and not to the forwarding inbox', async () => {
    const { mail } = await sendMessageFixture(admin, 'ticket', await openTicket());

    expect(mail.recipients).toEqual(['ana@customer.example', 'dana@customer.example']);
  });

  test('reopens a resolved ticket and notifies the team', async () => {
    await moveTicketToStatus(admin, await openTicket(), 'resolved');
    const [, firstId] = /^Message-ID: (.*)$/m.exec(readMailFixture(fixtureName));
    const replacements = { [firstId]: `<second@customer.example>\nIn-Reply-To: ${firstId}` };

    await receiveRawMail(admin, readMailFixture(fixtureName, replacements));

    expect(await admin.getData('/tickets')).toMatchObject([{ status: 'open' }]);
    expect(await admin.getData('/notifications')).toMatchObject([
      { kind: 'ticket_replied' },
      { kind: 'ticket_unassigned' },
    ]);
  });
});

describe('classification', () => {
  test.each([
    ['exchange-out-of-office', {}, 'auto_reply'],
    ['google-group', { 'Subject:': 'Auto-Submitted: auto-replied\nSubject:' }, 'auto_reply'],
    ['google-group', { 'Subject:': 'X-Campaign: spring\nSubject:' }, 'bulk'],
    ['google-group-rewritten', { 'ana@': 'no-reply@' }, 'notification'],
    ['google-group', { 'biz.example': 'googlegroups.com' }, 'uncertain'],
  ])('%s with %j is %s and gets no answer', async (fixtureName, replacements, expectedKind) => {
    await receiveRawMail(admin, readMailFixture(fixtureName, replacements));

    expect(await admin.getData('/ticket-messages')).toMatchObject([
      { direction: 'in', mail: { kind: expectedKind } },
    ]);
  });

  test.each(['service-request', 'owner-operator'])('%s@ is a person', async (localPart) => {
    await receiveMail(admin, { from: `${localPart}@customer.example` });

    expect(await listMessages('out')).toHaveLength(1);
  });
});

describe("a member's forward", () => {
  let rep;

  beforeEach(async () => {
    rep = await addMemberClient(admin, 'rep');
  });

  function readForward(fixtureName, replacements) {
    return readMailFixture(fixtureName, { 'rep@biz.example': rep.member.email, ...replacements });
  }

  test.each(['forward-gmail', 'forward-outlook', 'forward-apple-mail', 'forward-as-attachment'])(
    "in the form of %s makes the rep's lead, with the remark as a note",
    async (fixtureName) => {
      await receiveRawMail(admin, readForward(fixtureName), admin.workspace.captureAddress);

      const activities = await rep.getData('/activities');
      expect(await admin.getData('/leads')).toMatchObject([
        { firstName: 'Bo', email: 'bo@customer.example', ownerId: rep.member.id },
      ]);
      expect(activities.find(({ kind }) => kind === 'email').body).toBe('What would 40 bays cost?');
      expect(activities.find(({ kind, event }) => kind === 'note' && !event)).toMatchObject({
        body: 'Wants it by March.',
        byMemberId: rep.member.id,
      });
    },
  );

  test('makes a lead of an original sender without a name', async () => {
    const rawMail = readForward('forward-gmail', { 'Bo Lind <': '<' });

    await receiveRawMail(admin, rawMail, admin.workspace.captureAddress);

    expect(await admin.getData('/leads')).toMatchObject([
      { lastName: '', email: 'bo@customer.example', ownerId: rep.member.id },
    ]);
  });

  test("at support makes the original sender's ticket, with an internal note", async () => {
    await receiveRawMail(admin, readForward('forward-gmail'));

    expect(await admin.getData('/tickets')).toMatchObject([
      { contactName: 'Bo Lind', subject: 'Racking for the new depot' },
    ]);
    expect(await listMessages('internal')).toMatchObject([{ body: 'Wants it by March.' }]);
  });

  test('keeps the end of a long original', async () => {
    const body = `${'A bay.\n'.repeat(2000)}Thank you.`;

    await receiveRawMail(admin, readForward('forward-gmail', { 'What would 40 bays cost?': body }));

    expect(await listMessages('in')).toMatchObject([{ body }]);
  });

  test.each(['ana@customer.example', 'website@customer.example'])(
    'is not imitated by a forward from %s',
    async (email) => {
      await receiveRawMail(admin, readMailFixture('forward-gmail', { 'rep@biz.example': email }));

      expect(await admin.getData('/contacts')).toMatchObject([{ email }]);
    },
  );
});

describe('a form mailer without Reply-To', () => {
  async function receiveSubmissions(fixtureName, to) {
    await receiveRawMail(admin, readMailFixture(fixtureName), to);
    await receiveRawMail(admin, readMailFixture(fixtureName, { Cy: 'Di', 'cy@': 'di@' }), to);
  }

  test.each(['form-plain', 'form-contact-form-7', 'form-html-table'])(
    'in the form of %s makes a lead for each visitor',
    async (fixtureName) => {
      await receiveSubmissions(fixtureName, admin.workspace.captureAddress);

      expect(await admin.getData('/leads', { sort: 'newest' })).toMatchObject([
        { firstName: 'Di', lastName: 'Novak', email: 'di@customer.example', company: null },
        { firstName: 'Cy', email: 'cy@customer.example', phone: '555 0101' },
      ]);
    },
  );

  test.each([
    'Vorname: Cy\nName: Novak\nIhre E-Mail-Adresse: cy@customer.example\nTelefon: 555 0101',
    'Prénom : Cy\nNom : Novak\nCourriel : cy@customer.example\nTéléphone : 555 0101',
    'Tu nombre: Cy Novak\nCorreo electrónico: cy@customer.example\nTeléfono: 555 0101',
  ])('is read with the labels of %j', async (text) => {
    const to = admin.workspace.captureAddress;

    await receiveMail(admin, { from: 'office@biz.example', to, text });

    expect(await admin.getData('/leads')).toMatchObject([
      { firstName: 'Cy', lastName: 'Novak', email: 'cy@customer.example', phone: '555 0101' },
    ]);
  });

  test.each([
    ['Namn: Sven Ek\nE-post: sven@customer.example', { email: 'sven@customer.example' }],
    ['Name: Gil Ho\nEmail: gil at nowhere', { name: 'Gil Ho', email: null }],
  ])("of the business's own website finds the visitor in %j", async (text, expectedContact) => {
    await receiveRawMail(admin, `From: wordpress@biz.example\nTo: care@biz.example\n\n${text}`);

    expect(await admin.getData('/contacts')).toMatchObject([expectedContact]);
  });

  test('makes a ticket for each visitor', async () => {
    await receiveSubmissions('form-plain');

    expect(await admin.getData('/tickets')).toHaveLength(2);
    expect(await listMessages('out')).toMatchObject([
      { mail: { address: 'di@customer.example' } },
      { mail: { address: 'cy@customer.example' } },
    ]);
  });

  test('is not assumed of a customer who names a colleague', async () => {
    const text = 'Please also ask:\nName: Dana Ruiz\nEmail: dana@customer.example';

    await receiveMail(admin, { from: 'ana@customer.example', text });

    expect(await admin.getData('/contacts')).toMatchObject([{ email: 'ana@customer.example' }]);
  });
});
