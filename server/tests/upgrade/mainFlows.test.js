import nodemailer from 'nodemailer';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { generateEmail } from '../helpers/accountFixtures.js';
import { createHttpClient, createMemberClient, readData } from '../helpers/apiClient.js';
import { postMessage } from '../helpers/mailFixtures.js';
import { requestSend, waitForCampaignState } from '../helpers/marketingFixtures.js';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';
import { buildConversionItem } from '../helpers/salesFixtures.js';
import { startServerProcess } from '../helpers/serverProcess.js';
import { mailRecorder } from '../helpers/testServer.js';

// The production entry runs on the upgraded database of 1.1.0, with the members, rules, form,
// template and draft campaign that the release stored.

const RELEASE_PASSWORD = 'upgrade-fixture-password';

let database;
let server;
let admin;
let rep;
let agent;

async function logInMember(email) {
  const [workspace] = await database.queryRows('SELECT id FROM workspaces');
  const http = createHttpClient();
  const { refreshToken } = await readData(
    http.post('/auth/login').send({ email, password: RELEASE_PASSWORD }),
  );
  const { accessToken } = await readData(
    http.post('/auth/refresh').send({ refreshToken, workspaceId: workspace.id }),
  );
  const profile = await readData(createHttpClient(accessToken).get('/me'));
  return createMemberClient({ ...profile, accessToken });
}

async function findListedRecord(client, path, isMatch) {
  return (await client.getData(path)).find(isMatch);
}

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  await database.applyMigrations();
  server = await startServerProcess('all', { DATABASE_URL: database.url });
  vi.stubEnv('PUBLIC_URL', server.url);

  admin = await logInMember('ada@andes.example');
  rep = await logInMember('rui@andes.example');
  agent = await logInMember('alma@andes.example');
});

afterAll(async () => {
  vi.unstubAllEnvs();
  await server?.stopProcess();
  await database.removeDatabase();
});

test("a form's lead is scored, routed and converted", async () => {
  const form = await findListedRecord(admin, '/capture-sources', ({ name }) => name === 'Website');
  const { pathname, search } = new URL(form.url);
  const email = generateEmail();

  await readData(
    createHttpClient()
      .post(pathname + search)
      .send({ name: 'Nia Obi', company: 'Obi Foods', email }),
  );

  const lead = await findListedRecord(rep, '/leads', (record) => record.email === email);
  expect(lead).toMatchObject({ score: 20, ownerId: rep.member.id });

  const contactedLead = await rep.updateRecord('leads', lead, { status: 'contacted' });
  await rep.updateRecord('leads', contactedLead, { status: 'qualified' });
  const conversion = buildConversionItem(lead);
  await rep.submitItem(conversion);

  const { contactId, opportunityId } = conversion.payload;
  expect(await rep.getData(`/leads/${lead.id}`)).toHaveProperty('status', 'converted');
  expect(await rep.getData(`/contacts/${contactId}`)).toHaveProperty('email', email);
  expect(await rep.getData(`/opportunities/${opportunityId}`)).toHaveProperty('leadId', lead.id);
});

test('an email becomes the next ticket and is answered', async () => {
  const email = generateEmail();
  const transport = nodemailer.createTransport({ host: '127.0.0.1', port: server.smtpPort });

  await transport.sendMail({
    from: email,
    to: agent.workspace.supportAddress,
    subject: 'Customs form',
    text: 'Which form do I need?',
  });
  const findTicket = () =>
    findListedRecord(agent, '/tickets', ({ subject }) => subject === 'Customs form');
  await expect.poll(findTicket).toMatchObject({ number: 3, status: 'new' });

  await readData(postMessage(agent, 'ticket', await findTicket(), { body: 'Form 7501.' }));

  await expect
    .poll(() =>
      mailRecorder
        .listMails(email)
        .map((mail) => mail.subject)
        .sort(),
    )
    .toEqual(['Re: Customs form', 'We have request #3']);
  expect(await findTicket()).toMatchObject({ status: 'open', assigneeId: agent.member.id });
});

test('a stored draft campaign goes out to the stored leads', async () => {
  const campaign = await findListedRecord(admin, '/campaigns', ({ state }) => state === 'draft');

  await readData(requestSend(admin, campaign));

  await waitForCampaignState(admin, campaign, 'sent');
  expect(mailRecorder.listMails('zoe@mueller.example')).toMatchObject([
    { subject: 'Spring rates' },
  ]);
});

test.each([
  ['/ticket-messages', 'Order 4417'],
  ['/activities', 'Pallet: 40'],
])('a stored attachment in %s is downloaded', async (path, expectedContent) => {
  const message = await findListedRecord(admin, path, ({ attachments }) => attachments.length > 0);

  const response = await admin.http.get(`/attachments/${message.attachments[0].id}`);

  expect(response.text).toBe(expectedContent);
});
