import { subMinutes } from 'date-fns/subMinutes';
import { Op } from 'sequelize';
import { ConflictError, ValidationError } from '../../../errors.js';
import { LandingPage } from '../../../models/LandingPage.js';
import { SocialConnection } from '../../../models/SocialConnection.js';
import { SocialPost } from '../../../models/SocialPost.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { buildPageUrl } from '../landingPages/landingPages.js';
import { loadImageContent } from '../../core/brand/images.js';
import { buildImageUrl, parseImageUrl } from '../../core/brand/imageUrls.js';
import { findRecord, getRecord, updateRecords } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { SOCIAL_VENDORS } from '../../vendors/registry/socialVendors.js';
import {
  CLEARED_FAILURE,
  describeFailure,
  isDefiniteRejection,
} from '../../vendors/client/vendorErrors.js';
import { createConnectionApi, markConnectionFailed } from './connectionAccess.js';
import { SOCIAL_QUEUE_NAME } from './queueName.js';
import { assertPostStatus, EDITABLE_POST_STATUSES, notifyPostPublisher } from './socialPosts.js';
import { assertExpectedVersion } from '../../core/records/expectedVersion.js';

const ATTEMPT_TIMEOUT_MINUTES = 3;

async function savePost(context, { id }, values) {
  const [post] = await updateRecords(
    context,
    SocialPost,
    { id },
    { ...values, updatedAt: context.editedAt },
  );
  return post;
}

/** The `ref` parameter attributes the page's submissions to the post. */
async function buildPostLink(context, { id, landingPageId }) {
  if (!landingPageId) {
    return undefined;
  }
  const page = await findRecord(context, LandingPage, { id: landingPageId, published: true });
  if (!page) {
    throw new ConflictError(
      'LANDING_PAGE_NOT_PUBLISHED',
      `Landing page "${landingPageId}" is unpublished or deleted`,
    );
  }
  return `${buildPageUrl(context.workspace, page)}?ref=${id}`;
}

async function assertPublishable(context, post) {
  assertPostStatus(post, EDITABLE_POST_STATUSES);
  const { status } = await getRecord(context, SocialConnection, post.connectionId);
  if (status !== 'connected') {
    throw new ConflictError(
      'RECONNECT_REQUIRED',
      `connection.status must be "connected", received "${status}"`,
    );
  }
  await buildPostLink(context, post);
}

/** Publishes now or at `scheduledAt`. It also retries a failed post. */
export function publishPost(requestContext, postId, { scheduledAt, expectedVersion }) {
  return runInTransaction(requestContext, async (context) => {
    const post = await getRecord(context, SocialPost, postId, { lock: true });
    await assertPublishable(context, post);
    assertExpectedVersion(post, expectedVersion);
    if (scheduledAt && !(new Date(scheduledAt) > context.editedAt)) {
      throw new ValidationError(
        'SCHEDULED_AT_IN_PAST',
        'scheduledAt',
        `scheduledAt must be in the future, received ${scheduledAt}`,
      );
    }

    if (!scheduledAt) {
      enqueueJobAfterCommit(context, SOCIAL_QUEUE_NAME, post);
    }
    return savePost(context, post, {
      ...CLEARED_FAILURE,
      status: scheduledAt ? 'scheduled' : 'publishing',
      scheduledAt: scheduledAt ?? context.editedAt,
      attemptedAt: null,
      publishedByMemberId: context.actor.member?.id ?? null,
    });
  });
}

export function unschedulePost(requestContext, postId) {
  return runInTransaction(requestContext, async (context) => {
    const post = await getRecord(context, SocialPost, postId, { lock: true });
    assertPostStatus(post, ['draft', 'scheduled']);
    return savePost(context, post, { status: 'draft', scheduledAt: null });
  });
}

export function findDuePosts() {
  return queryRows(
    {},
    `SELECT posts.id, workspace_id AS "workspaceId"
     FROM social_posts posts JOIN workspaces ON workspaces.id = workspace_id
     WHERE status IN ('scheduled', 'publishing') AND scheduled_at <= now()
       AND workspaces.deleted_at IS NULL`,
  );
}

/** Neither network has idempotency keys, so an interrupted attempt fails instead of repeating. */
async function claimDuePost(context, id) {
  const condition = {
    id,
    status: ['scheduled', 'publishing'],
    scheduledAt: { [Op.lte]: new Date() },
  };
  const post = await findRecord(context, SocialPost, condition, { lock: true });
  if (!post) {
    return null;
  }
  if (!post.attemptedAt) {
    return savePost(context, post, { status: 'publishing', attemptedAt: context.editedAt });
  }

  if (post.attemptedAt < subMinutes(context.editedAt, ATTEMPT_TIMEOUT_MINUTES)) {
    const lastError = 'The worker stopped before the network responded';
    await savePost(context, post, {
      status: 'failed',
      lastErrorCode: 'OUTCOME_UNKNOWN',
      lastError,
    });
    await notifyPostPublisher(context, post, 'post_failed');
  }
  return null;
}

function describeDefiniteFailure(error) {
  return error instanceof ConflictError
    ? { lastErrorCode: error.code, lastError: error.message }
    : describeFailure(error);
}

/** Returns the `image` that `vendor.publishPost` takes. */
async function prepareImage(context, { vendor, callApi, pageId }, imageUrl) {
  if (!imageUrl) {
    return undefined;
  }
  return vendor.uploadImage
    ? vendor.uploadImage(callApi, pageId, await loadImageContent(context, imageUrl))
    : buildImageUrl(parseImageUrl(imageUrl).fileName);
}

async function requestPublication({ vendor, callApi, pageId }, content) {
  try {
    const externalUrl = await vendor.publishPost(callApi, pageId, content);
    return { status: 'published', publishedAt: new Date(), externalUrl };
  } catch (error) {
    const failure = { status: 'failed', ...describeFailure(error) };
    return isDefiniteRejection(error) ? failure : { ...failure, lastErrorCode: 'OUTCOME_UNKNOWN' };
  }
}

/** Returns the values that record the attempt's outcome. */
async function sendPost(context, vendors, post, connection) {
  try {
    const link = await buildPostLink(context, post);
    const network = {
      vendor: SOCIAL_VENDORS[connection.provider],
      callApi: createConnectionApi(context, vendors, connection),
      pageId: connection.pageId,
    };
    const image = await prepareImage(context, network, post.imageUrl);
    return await requestPublication(network, { body: post.body, link, image });
  } catch (error) {
    return { status: 'failed', ...describeDefiniteFailure(error) };
  }
}

/** Does nothing unless `postId` names a post that is due. */
export async function deliverPost(context, vendors, postId) {
  const post = await runInTransaction(context, (claimContext) =>
    claimDuePost(claimContext, postId),
  );
  if (!post) {
    return;
  }
  const connection = await getRecord(context, SocialConnection, post.connectionId);
  const outcome = await sendPost(context, vendors, post, connection);

  await runInTransaction(context, async (saveContext) => {
    await savePost(saveContext, post, outcome);
    if (outcome.status === 'failed') {
      await notifyPostPublisher(saveContext, post, 'post_failed');
    }
    if (outcome.lastErrorCode === 'ACCESS_REVOKED') {
      await markConnectionFailed(saveContext, connection, outcome);
    }
  });
}
