import { describe, expect, test } from 'vitest';
import { SocialPost } from '../../../src/models/SocialPost.js';
import { socialQueue } from '../../../src/queues/socialQueue.js';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { enqueuePendingRows } from '../../helpers/vendorFixtures.js';
import { createPostScenario } from './postScenario.js';

const FUTURE_INSTANT = '2099-01-15T09:00:00.000Z';

test('holds a scheduled post until its time', async () => {
  const { post, requestPublication } = await createPostScenario('meta');

  await readData(requestPublication({ scheduledAt: FUTURE_INSTANT }));

  expect(await socialQueue.findPendingRows()).not.toContainEqual(
    expect.objectContaining({ id: post.id }),
  );
});

test('publishes a scheduled post at its time', async () => {
  const { post, requestPublication, waitForOutcome } = await createPostScenario('meta');
  await requestPublication({ scheduledAt: FUTURE_INSTANT });

  await SocialPost.update({ scheduledAt: new Date(0) }, { where: { id: post.id } });
  await enqueuePendingRows(socialQueue);

  expect(await waitForOutcome()).toMatchObject({ status: 'published' });
});

test('turns a scheduled post back into a draft', async () => {
  const { admin, path, requestPublication } = await createPostScenario('meta');
  await requestPublication({ scheduledAt: FUTURE_INSTANT });

  const post = await readData(admin.http.post(`${path}/unschedule`));

  expect(post).toMatchObject({ status: 'draft', scheduledAt: null });
});

test('refuses a time in the past', async () => {
  const { requestPublication } = await createPostScenario('meta');

  const response = await requestPublication({ scheduledAt: '2020-01-01T00:00:00Z' });

  expect(response.body.error.code).toBe('SCHEDULED_AT_IN_PAST');
});

describe('an edit of a scheduled post', () => {
  test('keeps the schedule of the member who made it', async () => {
    const { admin, post, path, requestPublication } = await createPostScenario('meta');
    await readData(requestPublication({ scheduledAt: FUTURE_INSTANT }));

    await admin.updateRecord('social-posts', post, { body: 'Changed' });

    expect(await admin.getData(path)).toMatchObject({ status: 'scheduled', body: 'Changed' });
  });

  test("cancels a colleague's schedule and notifies them", async () => {
    const { admin, post, path, requestPublication } = await createPostScenario('meta');
    const marketer = await addMemberClient(admin, 'marketer');
    await readData(requestPublication({ scheduledAt: FUTURE_INSTANT }));

    await marketer.updateRecord('social-posts', post, { body: 'Changed' });

    expect(await admin.getData(path)).toMatchObject({ status: 'draft', body: 'Changed' });
    expect(await admin.getData('/notifications')).toContainEqual(
      expect.objectContaining({ kind: 'post_changed', parentId: post.id }),
    );
  });
});
