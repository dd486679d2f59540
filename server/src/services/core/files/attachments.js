import { subDays } from 'date-fns/subDays';
import { pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { NotFoundError, ValidationError } from '../../../errors.js';
import { Attachment } from '../../../models/Attachment.js';
import { getActingMember } from '../access/actors.js';
import { findEntity } from '../records/entityRegistry.js';
import { truncateName } from '../records/normalization.js';
import { findRecords, getRecord } from '../records/recordStore.js';
import { findVisibleRecords } from '../access/visibleRecords.js';

export const MAX_MAIL_BYTE_COUNT = 25 * 1024 * 1024;

const UNUSED_UPLOAD_TTL_DAYS = 30;
const METADATA_FIELDS = ['id', 'fileName', 'contentType', 'size'];
const UNUSED_CONDITION = { ticketMessageId: null, activityId: null };

/** Stores a file that no message has yet, and returns its metadata. */
export async function storeAttachment(context, { fileName, contentType, content }) {
  const { dataValues: attachment } = await Attachment.create(
    {
      workspaceId: context.workspaceId,
      byMemberId: context.actor.member?.id ?? null,
      // A client saves the download under this name, so it must not hold a path.
      fileName: truncateName(fileName.toWellFormed().replace(/[\p{Cc}/\\]/gu, '_')),
      contentType,
      size: content.length,
      content,
    },
    { transaction: context.transaction, returning: false },
  );
  return pick(attachment, METADATA_FIELDS);
}

/** Returns the metadata of files that the same member stored and that no message has. */
export async function lockUnusedAttachments(context, attachmentIds) {
  const attachments = await findRecords(
    context,
    Attachment,
    { ...UNUSED_CONDITION, id: attachmentIds, byMemberId: context.actor.member?.id ?? null },
    { attributes: METADATA_FIELDS, order: ['createdAt'], lock: true },
  );
  if (attachments.length !== attachmentIds.length) {
    throw new ValidationError(
      'ATTACHMENT_NOT_FOUND',
      'attachmentIds',
      "attachmentIds must name this member's uploads that no message has",
    );
  }
  return attachments;
}

async function isAttachmentVisible(context, { ticketMessageId, activityId, byMemberId }) {
  if (!ticketMessageId && !activityId) {
    return byMemberId === getActingMember(context).id;
  }
  const entity = findEntity(ticketMessageId ? 'ticket-messages' : 'activities');
  const messages = await findVisibleRecords(context, entity, { id: ticketMessageId ?? activityId });
  return messages.length > 0;
}

/** Throws the same NotFoundError for a missing attachment and for a hidden one. */
export async function getVisibleAttachment(context, id) {
  const metadata = await getRecord(context, Attachment, id, {
    attributes: { exclude: ['content'] },
  });
  if (!(await isAttachmentVisible(context, metadata))) {
    throw new NotFoundError(`Attachment "${id}" does not exist`);
  }
  return getRecord(context, Attachment, id);
}

export async function deleteUnusedUploads() {
  const createdAt = { [Op.lt]: subDays(new Date(), UNUSED_UPLOAD_TTL_DAYS) };
  await Attachment.destroy({ where: { ...UNUSED_CONDITION, createdAt } });
}
