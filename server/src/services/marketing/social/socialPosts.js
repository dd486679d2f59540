import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ConflictError, ValidationError } from '../../../errors.js';
import { LandingPage } from '../../../models/LandingPage.js';
import { SocialConnection } from '../../../models/SocialConnection.js';
import { SocialPost } from '../../../models/SocialPost.js';
import { leadEntity } from '../../sales/leads/entities.js';
import { assertImageUploaded } from '../../core/brand/images.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { normalizeValues, truncateName } from '../../core/records/normalization.js';
import {
  deleteRecords,
  getRecord,
  insertRecord,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { listRecords } from '../../core/access/visibleRecords.js';

export const EDITABLE_POST_STATUSES = ['draft', 'scheduled', 'failed'];

export function assertPostStatus(post, statuses) {
  if (!statuses.includes(post.status)) {
    throw new ConflictError(
      'POST_NOT_EDITABLE',
      `post.status must be one of ${statuses.join(', ')}, received "${post.status}"`,
    );
  }
}

export function notifyPostPublisher(context, post, kind) {
  const recipients = { memberIds: [post.publishedByMemberId], permission: 'marketing.edit' };
  return notifyResponsibleMembers(context, recipients, {
    kind,
    title: truncateName(post.body),
    parentType: 'social_post',
    parentId: post.id,
  });
}

async function assertReferencesExist(context, values) {
  const { connectionId, landingPageId } = values;
  await assertImageUploaded(context, values, 'imageUrl');
  if (landingPageId) {
    await getRecord(context, LandingPage, landingPageId);
  }
  const connection = connectionId && (await getRecord(context, SocialConnection, connectionId));
  if (connection?.pageId === null) {
    throw new ValidationError(
      'PAGE_NOT_AVAILABLE',
      'connectionId',
      `Connection "${connectionId}" has no page`,
    );
  }
}

export async function createSocialPost(context, values) {
  await assertReferencesExist(context, values);
  return insertRecord(context, SocialPost, normalizeValues(values));
}

/** Only the member who scheduled a post can change it without scheduling it again. */
export async function updateSocialPost(context, post, input) {
  assertPostStatus(post, EDITABLE_POST_STATUSES);
  await assertReferencesExist(context, input);

  const changes = normalizeValues(input);
  const needsConfirmation =
    post.status === 'scheduled' &&
    post.publishedByMemberId !== (context.actor.member?.id ?? null) &&
    Object.keys(pickChangedValues(post, changes)).length > 0;
  if (!needsConfirmation) {
    return saveRecordChanges(context, SocialPost, post, changes);
  }

  await notifyPostPublisher(context, post, 'post_changed');
  return saveRecordChanges(context, SocialPost, post, {
    ...changes,
    status: 'draft',
    scheduledAt: null,
  });
}

/** A published post stays on the network. */
export async function deleteSocialPost(context, post) {
  assertPostStatus(post, [...EDITABLE_POST_STATUSES, 'published']);
  await deleteRecords(context, SocialPost, { id: post.id });
}

/** `ref` comes from the visitor, so it counts only when it names a post that links to `page`. */
export async function attributeLeadToPost(context, { page, lead, ref }) {
  if (!matchesSchema('Id', ref)) {
    return;
  }
  await queryRows(
    context,
    `INSERT INTO social_post_leads (workspace_id, post_id, lead_id)
     SELECT workspace_id, id, $leadId FROM social_posts
     WHERE workspace_id = $workspaceId AND id = $ref AND landing_page_id = $pageId
     ON CONFLICT DO NOTHING`,
    { ref, leadId: lead.id, pageId: page.id },
  );
}

export async function listPostLeads(context, postId, { limit, cursor }) {
  const post = await getRecord(context, SocialPost, postId);
  const leadIds = literal(
    `(SELECT lead_id FROM social_post_leads
      WHERE workspace_id = ${sequelize.escape(post.workspaceId)} AND post_id = ${sequelize.escape(post.id)})`,
  );

  const postLeadList = {
    ...leadEntity,
    buildListQuery: () => ({ where: { id: { [Op.in]: leadIds } } }),
    countRecords: () => post.leadCount,
  };
  return listRecords(context, postLeadList, { limit, cursor });
}
