import { beforeEach, expect, test } from 'vitest';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import {
  readMailFixture,
  receiveMail,
  receiveRawMail,
  waitForMailJobs,
} from '../../helpers/mailFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function postTest(address) {
  return admin.http.post('/forwarding-tests').send({ address, mailbox: 'support' });
}

test("Gmail's confirmation request is shown to admins and makes no ticket", async () => {
  await receiveRawMail(admin, readMailFixture('gmail-confirmation'));

  expect(await admin.getData('/forwarding-routes')).toMatchObject([
    {
      address: 'care@biz.example',
      status: 'requested',
      confirmationCode: '418306552',
      confirmationUrl: 'https://mail-settings.google.com/mail/vf-%5BANGjdJ8%5D-2XOtyTfw',
    },
  ]);
  expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'forwarding_requested' }]);
  expect(await admin.getData('/tickets')).toEqual([]);
});

test('a confirmation link to another site is left out', async () => {
  const replacements = { 'google.com/mail': 'google.com.stranger.example/mail' };

  await receiveRawMail(admin, readMailFixture('gmail-confirmation', replacements));

  expect(await admin.getData('/forwarding-routes')).toMatchObject([{ confirmationUrl: null }]);
});

test('a route is not verified before its test message arrives', async () => {
  await postTest(generateEmail());
  await waitForMailJobs(admin);

  expect(await admin.getData('/forwarding-routes')).toMatchObject([{ status: 'testing' }]);
});

test.each([
  ['supportAddress', 'support', '/tickets'],
  ['captureAddress', 'leads', '/held-mails'],
])('a test message at the %s verifies a route to %s', async (addressField, mailbox, listPath) => {
  const address = generateEmail();
  await postTest(address);
  await waitForMailJobs(admin);
  const [{ from, subject, text }] = mailRecorder.listMails(address);

  await receiveMail(admin, { from, subject, text, to: admin.workspace[addressField] });

  expect(await admin.getData('/forwarding-routes')).toMatchObject([
    { address, mailbox, status: 'verified' },
  ]);
  expect(await admin.getData(listPath)).toEqual([]);
});

test("a test of the workspace's own address is refused", async () => {
  const response = await postTest(admin.workspace.supportAddress);

  expect(response.body.error.code).toBe('FORWARDING_ADDRESS_LOCAL');
});
