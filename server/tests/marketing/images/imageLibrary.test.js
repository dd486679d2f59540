import { beforeEach, describe, expect, test } from 'vitest';
import { getStorageQuota } from '../../../src/services/core/limits/storageQuota.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { downloadImage, uploadImageFixture } from '../../helpers/imageFixtures.js';
import {
  createAudience,
  createCampaignFixture,
  createLandingPageFixture,
  createSenderClient,
  requestSend,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { createSequenceFixture, startLead } from '../../helpers/sequenceFixtures.js';
import { recordStatements } from '../../helpers/statementRecorder.js';

let admin;
let image;
let body;

beforeEach(async () => {
  admin = await createSenderClient();
  await uploadImageFixture(admin);
  [image] = await admin.getData('/images');
  body = `![Van](${image.url})`;
});

function requestDeletion(query = {}) {
  return admin.http.delete(`/images/${image.id}`).query(query);
}

async function readErrorCode(pendingResponse) {
  return (await pendingResponse).body.error?.code;
}

function createSequence() {
  const steps = [{ type: 'send_email', subject: 'Hello', body }];
  return createSequenceFixture(admin, { name: 'Van', steps });
}

test('deleting an image frees its storage', async () => {
  const context = await findSystemContext(admin.workspace.id, 'maintenance');
  const { usedCount } = await getStorageQuota(context);

  await requestDeletion().expect(200);

  expect([usedCount, (await getStorageQuota(context)).usedCount]).toEqual([image.size, 0]);
});

test('a deleted image is no longer served, also after a download', async () => {
  await downloadImage(image.url).expect(200);

  await requestDeletion().expect(200);

  expect((await downloadImage(image.url)).status).toBe(404);
});

test('repeated downloads read an image’s content once', async () => {
  const listStatements = recordStatements(admin);

  await Promise.all([downloadImage(image.url), downloadImage(image.url)]);

  expect(listStatements(/"content".* FROM images/)).toHaveLength(1);
});

test('lists images in pages, newest first', async () => {
  const { url } = await uploadImageFixture(admin);

  const { body: firstPage } = await admin.http.get('/images').query({ limit: 1 });
  const secondPage = await admin.getData('/images', { cursor: firstPage.meta.nextCursor });

  expect([firstPage.data, secondPage]).toMatchObject([[{ url }], [{ url: image.url }]]);
});

test.each([
  ['campaigns', () => createCampaignFixture(admin, { name: 'Van', body })],
  [
    'landing-pages',
    () => createLandingPageFixture(admin, { title: 'Van', shareImageUrl: image.url }),
  ],
  ['templates', () => admin.createRecord('templates', { kind: 'workflow', subject: 'Van', body })],
  ['sequences', createSequence],
])(
  'names a record of %s that shows an image, and refuses to delete it',
  async (entity, createRecord) => {
    const { id } = await createRecord();

    expect(await admin.getData('/images')).toMatchObject([
      { uses: [{ entity, id, title: 'Van', isSent: false }] },
    ]);
    expect(await readErrorCode(requestDeletion({ breaksSentMail: true }))).toBe('IMAGE_IN_USE');
  },
);

test('deletes an image that only a deleted page has shown', async () => {
  await admin.submitDelete(
    'landing-pages',
    await createLandingPageFixture(admin, { content: body }),
  );

  await requestDeletion().expect(200);

  expect((await downloadImage(image.url)).status).toBe(404);
});

describe("a sent campaign's image", () => {
  beforeEach(async () => {
    await createAudience(admin, 1);
    await sendCampaignFixture(admin, { body });
  });

  test('is kept without breaksSentMail', async () => {
    expect(await readErrorCode(requestDeletion({ breaksSentMail: false }))).toBe(
      'IMAGE_IN_SENT_MAIL',
    );
  });

  test('is deleted with breaksSentMail', async () => {
    await requestDeletion({ breaksSentMail: true }).expect(200);

    expect(await admin.getData('/images')).toEqual([]);
  });
});

test("keeps the image of a deleted sequence's sent email", async () => {
  const sequence = await createSequence();
  await startLead(admin, sequence);
  await admin.submitDelete('sequences', sequence);

  expect(await readErrorCode(requestDeletion())).toBe('IMAGE_IN_SENT_MAIL');
});

describe('a text with a deleted image', () => {
  beforeEach(async () => {
    await requestDeletion().expect(200);
  });

  test('is not sent as a campaign', async () => {
    const campaign = await createCampaignFixture(admin, { body });

    expect(await readErrorCode(requestSend(admin, campaign))).toBe('IMAGE_NOT_FOUND');
  });

  test('is not published as a page', async () => {
    const { id } = await createLandingPageFixture(admin, { content: body });

    expect(await readErrorCode(admin.http.post(`/landing-pages/${id}/publish`))).toBe(
      'IMAGE_NOT_FOUND',
    );
  });
});
