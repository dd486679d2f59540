import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { SocialPost } from '../../../src/models/SocialPost.js';
import { socialQueue } from '../../../src/queues/socialQueue.js';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { downloadImage } from '../../helpers/imageFixtures.js';
import { downloadRows } from '../../helpers/importFixtures.js';
import { baseUrl } from '../../helpers/testServer.js';
import { enqueuePendingRows, SOCIAL_PROVIDERS } from '../../helpers/vendorFixtures.js';
import { BODY, createPostScenario } from './postScenario.js';

describe.each(SOCIAL_PROVIDERS)('%s', (provider) => {
  test('publishes the whole text with a link that names the post', async () => {
    const { account, post, linkLandingPage, publishPostAndWait } =
      await createPostScenario(provider);
    const page = await linkLandingPage();

    const publishedPost = await publishPostAndWait();

    expect(account.posts).toMatchObject([{ text: `${BODY}\n\n${page.url}?ref=${post.id}` }]);
    expect(publishedPost).toMatchObject({
      status: 'published',
      externalUrl: expect.stringContaining(account.posts[0].id),
    });
  });

  test('publishes the image with the text and the link', async () => {
    const { account, post, addImage, linkLandingPage, publishPostAndWait } =
      await createPostScenario(provider);
    const page = await linkLandingPage();
    const { body: image } = await downloadImage(await addImage());

    const { externalUrl } = await publishPostAndWait();

    expect(account.posts).toMatchObject([{ text: `${BODY}\n\n${page.url}?ref=${post.id}`, image }]);
    expect(externalUrl).toContain(account.posts[0].id);
  });

  test('publishes on a retry after a rate limit', async () => {
    const { account, publishPostAndWait } = await createPostScenario(provider);
    account.injectFault('quota');
    const failedPost = await publishPostAndWait();

    const retriedPost = await publishPostAndWait();

    expect(failedPost).toMatchObject({ status: 'failed', lastErrorCode: 'VENDOR_RATE_LIMITED' });
    expect(retriedPost).toMatchObject({ status: 'published', lastErrorCode: null });
  });

  test('does not repeat a post whose response was lost', async () => {
    const { account, publishPostAndWait } = await createPostScenario(provider);
    account.injectFault('lost_response');

    expect(await publishPostAndWait()).toMatchObject({
      status: 'failed',
      lastErrorCode: 'OUTCOME_UNKNOWN',
    });
    expect(account.posts).toHaveLength(1);
  });

  test('notifies the admin when access is revoked', async () => {
    const { admin, account, publishPostAndWait, getConnection } =
      await createPostScenario(provider);
    account.revokeAccess();

    await publishPostAndWait();

    const { pageName } = await getConnection();
    expect(await admin.getData('/notifications')).toMatchObject([
      { kind: 'social_reconnect_required', title: expect.stringContaining(pageName) },
      { kind: 'post_failed', title: BODY },
    ]);
  });

  test('marks the connection when access is revoked', async () => {
    const { account, publishPostAndWait, getConnection } = await createPostScenario(provider);
    account.revokeAccess();

    await publishPostAndWait();

    expect(await getConnection()).toMatchObject({
      status: 'error',
      lastErrorCode: 'ACCESS_REVOKED',
    });
  });
});

test('fails a post whose worker stopped, instead of sending it again', async () => {
  const { account, post, waitForOutcome } = await createPostScenario('meta');
  const interruptedAttempt = {
    status: 'publishing',
    scheduledAt: new Date(0),
    attemptedAt: new Date(0),
  };

  await SocialPost.update(interruptedAttempt, { where: { id: post.id } });
  await enqueuePendingRows(socialQueue);

  expect(await waitForOutcome()).toMatchObject({ lastErrorCode: 'OUTCOME_UNKNOWN' });
  expect(account.posts).toEqual([]);
});

test('refuses a link to an unpublished landing page', async () => {
  const { admin, linkLandingPage, requestPublication } = await createPostScenario('meta');
  const page = await linkLandingPage();
  await readData(admin.http.post(`/landing-pages/${page.id}/unpublish`));

  expect((await requestPublication()).body.error.code).toBe('LANDING_PAGE_NOT_PUBLISHED');
});

test('refuses to publish a post twice', async () => {
  const { publishPostAndWait, requestPublication } = await createPostScenario('meta');
  await publishPostAndWait();

  expect((await requestPublication()).body.error.code).toBe('POST_NOT_EDITABLE');
});

test('refuses to edit a published post', async () => {
  const { admin, post, publishPostAndWait } = await createPostScenario('meta');
  await publishPostAndWait();

  const result = await admin.submitUpdate('social-posts', post, { body: 'Edited' });

  expect(result.error.code).toBe('POST_NOT_EDITABLE');
});

test('refuses publishing for a manager', async () => {
  const { admin, path } = await createPostScenario('meta');
  const manager = await addMemberClient(admin, 'manager');

  expect((await manager.http.post(`${path}/publish`).send({})).status).toBe(403);
});

test("lists once each lead that came through the post's link", async () => {
  const { admin, post, path, linkLandingPage } = await createPostScenario('meta');
  const { slug } = await linkLandingPage();
  const submitPage = (email, ref) =>
    createHttpClient()
      .post(`/public/forms/${slug}`)
      .query({ ref, workspace: admin.workspace.slug })
      .type('form')
      .send({ email });

  await submitPage('priya@example.com', post.id);
  await submitPage('priya@example.com', post.id);
  await submitPage('aiko@example.com', randomUUID());

  expect(await admin.getData(`${path}/leads`)).toMatchObject([{ email: 'priya@example.com' }]);
  expect(await admin.getData(path)).toMatchObject({ leadCount: 1 });
});

test('exports a post with its status', async () => {
  const { admin } = await createPostScenario('meta');

  expect(await downloadRows(admin, '/exports/social-posts')).toMatchObject([
    { Text: BODY, Status: 'Draft', Leads: '0' },
  ]);
});

test('refuses to publish an outdated version', async () => {
  const { admin, post, requestPublication } = await createPostScenario(SOCIAL_PROVIDERS[0]);
  await admin.updateRecord('social-posts', post, { body: 'Changed' });

  const { status, body } = await requestPublication({ expectedVersion: post.version });

  expect([status, body.error.code]).toEqual([409, 'VERSION_OUTDATED']);
});

test('reports a failed image upload as a post that did not go out', async () => {
  const { account, addImage, publishPostAndWait } = await createPostScenario('linkedin');
  await addImage();
  account.injectFault('outage', (request) => request.startsWith('PUT'));

  const post = await publishPostAndWait();

  expect(post).toMatchObject({ status: 'failed', lastErrorCode: 'VENDOR_UNAVAILABLE' });
  expect(account.posts).toEqual([]);
});

test("refuses an upload URL outside the network's origins", async () => {
  const { account, addImage, publishPostAndWait } = await createPostScenario('linkedin');
  await addImage();
  account.uploadOrigin = baseUrl;

  const post = await publishPostAndWait();

  expect(post).toMatchObject({ status: 'failed', lastErrorCode: 'UNTRUSTED_VENDOR_URL' });
});
