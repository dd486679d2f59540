import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { User } from '../../../src/models/User.js';
import { MEGABYTE } from '../../../src/services/core/limits/planLimits.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createMemberClient, readData } from '../../helpers/apiClient.js';
import { uploadImageFixture } from '../../helpers/imageFixtures.js';
import { uploadFile } from '../../helpers/importFixtures.js';
import { receiveMail } from '../../helpers/mailFixtures.js';
import { overrideSettings } from '../../helpers/settingsOverrides.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function postFile({ http }, byteCount) {
  return http.post('/attachments').attach('file', Buffer.alloc(byteCount), 'scan.pdf');
}

async function getUsedByteCount() {
  return (await admin.getData('/plan')).usage.storageByteCount;
}

test.each([
  ['the default quota', { storageLimitMb: 1 }],
  ["the plan's limit", { planLimits: { free: { storageMb: 1 }, team: {}, business: {} } }],
])('an upload past %s is refused with that limit', async (_description, overrides) => {
  overrideSettings(overrides);
  await readData(postFile(admin, MEGABYTE));

  const { status, body } = await postFile(admin, 1);

  expect(status).toBe(413);
  expect(body.error).toMatchObject({
    code: 'STORAGE_LIMIT_REACHED',
    details: [{ limit: MEGABYTE, remainingCount: 0 }],
  });
});

test('concurrent uploads do not pass the quota', async () => {
  overrideSettings({ storageLimitMb: 1 });

  const responses = await Promise.all(range(4).map(() => postFile(admin, MEGABYTE)));

  const storedCount = responses.filter((response) => response.ok).length;
  expect(storedCount).toBeLessThanOrEqual(1);
  expect(await getUsedByteCount()).toBe(storedCount * MEGABYTE);
});

test('the file of an import that has not started counts as storage', async () => {
  await readData(uploadFile(admin, 'leads', 'Name\nRaman'));

  expect(await getUsedByteCount()).toBe('Name\nRaman'.length);
});

test('an image counts as storage', async () => {
  await uploadImageFixture(admin);

  expect(await getUsedByteCount()).toBeGreaterThan(0);
});

test('the file of a ticket that is marked as spam counts as storage', async () => {
  const attachments = [{ filename: 'offer.txt', content: 'Buy now.' }];
  await receiveMail(admin, { from: generateEmail(), attachments });
  const [{ id: ticketId }] = await admin.getData('/tickets');

  await readData(admin.http.post('/spam-reports').send({ ticketId }));

  expect(await getUsedByteCount()).toBe('Buy now.'.length);
});

describe('a workspace that is over its quota', () => {
  let upload;

  beforeEach(async () => {
    upload = await readData(postFile(admin, 10));
    overrideSettings({ storageLimitMb: 0 });
  });

  test('still downloads its files', async () => {
    expect((await admin.http.get(`/attachments/${upload.id}`)).status).toBe(200);
  });

  test("still receives a customer's mail with its attachment", async () => {
    const attachments = [{ filename: 'invoice.txt', content: 'Net 30.' }];

    await receiveMail(admin, { from: generateEmail(), attachments });

    expect(await admin.getData('/ticket-messages')).toMatchObject([
      { attachments: [{ fileName: 'invoice.txt' }] },
    ]);
  });

  test('cannot upload an image', async () => {
    await expect(uploadImageFixture(admin)).rejects.toThrow('STORAGE_LIMIT_REACHED');
  });

  test('cannot upload an import', async () => {
    const { body } = await uploadFile(admin, 'leads', 'Name\nRaman');

    expect(body.error.code).toBe('STORAGE_LIMIT_REACHED');
  });
});

describe('an unverified account that has used its small quota', () => {
  function setEmailVerified(emailVerified) {
    return User.update({ emailVerified }, { where: { id: admin.user.id } });
  }

  beforeEach(async () => {
    overrideSettings({ unverifiedStorageLimitMb: 1 });
    await setEmailVerified(false);
    await readData(postFile(admin, MEGABYTE));
  });

  test('cannot upload', async () => {
    expect((await postFile(admin, 1)).body.error.code).toBe('EMAIL_NOT_VERIFIED');
  });

  test('cannot upload to a second workspace', async () => {
    const secondClient = createMemberClient(
      await readData(admin.http.post('/workspaces').send({ name: 'Harbor', currency: 'USD' })),
    );

    expect((await postFile(secondClient, 1)).body.error.code).toBe('EMAIL_NOT_VERIFIED');
  });

  test('can upload after verification', async () => {
    await setEmailVerified(true);

    expect((await postFile(admin, 1)).status).toBe(200);
  });
});
