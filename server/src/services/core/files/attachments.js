import { subDays } from 'date-fns/subDays';
import { pick } from 'es-toolkit';
import { NotFoundError, ValidationError } from '../../../errors.js';
import { Attachment } from '../../../models/Attachment.js';
import { hasPermission } from '../access/permissions.js';
import { findVisibleRecord } from '../access/visibleRecords.js';
import { assertStorageAvailable } from '../limits/storageQuota.js';
import { deleteRowsInBatches } from '../records/bulkDeletion.js';
import { getContractSchema } from '../records/contractSchemas.js';
import { findEntity } from '../records/entityRegistry.js';
import { truncateName } from '../records/normalization.js';
import {
  findRecord,
  findRecords,
  generateRecordId,
  getRecord,
  updateRecords,
} from '../records/recordStore.js';
import { getContentSize, readContentSlices } from './fileContents.js';

/**
 * The record whose visibility, merge and deletion an attachment follows.
 * @typedef {object} AttachmentParent
 * @property {string} parentEntity An entity's name, or WORKSPACE_PARENT_ENTITY.
 * @property {string} parentId
 */

export const MAX_ATTACHMENT_BYTE_COUNT = getContractSchema('AttachmentByteCount').maximum;

/** For a file of the workspace itself, which every member may read. */
export const WORKSPACE_PARENT_ENTITY = 'workspaces';

/** Replaces the `parentEntity` of a file whose record is in the trash. Nobody may read it. */
export const TRASH_PARENT_ENTITY = 'trash';

const UNUSED_UPLOAD_TTL_DAYS = 30;
const METADATA_FIELDS = ['id', 'fileName', 'contentType', 'size'];

export const attachmentTable = {
  model: Attachment,
  references: [
    { field: 'parentId', typeField: 'parentEntity', typeProperty: 'name', onDelete: 'cascade' },
    { field: 'byMemberId', entity: 'members', onDelete: 'restrict' },
  ],
};

/**
 * Stores a file and returns its metadata. It ignores the storage quota, so that a customer's mail
 * keeps its attachments; storeUpload enforces it.
 * @param {AttachmentParent} [parent] Without it, the file is an upload for attachUploads.
 */
export async function storeAttachment(context, { id, fileName, contentType, content }, parent) {
  const { dataValues: attachment } = await Attachment.create(
    {
      ...parent,
      id: id ?? generateRecordId(),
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

/** The second check catches concurrent uploads, which a lock would make wait for each other. */
async function storeWithinQuota(context, upload) {
  await assertStorageAvailable(context, upload.content.length);
  const attachment = await storeAttachment(context, upload);
  try {
    await assertStorageAvailable(context, 0);
  } catch (error) {
    await deleteAttachments(context, { parentId: null }, [attachment.id]);
    throw error;
  }
  return attachment;
}

/** A repeated `upload.id` returns the metadata of the file that the same actor stored. */
export async function storeUpload(context, upload) {
  const condition = { id: upload.id, byMemberId: context.actor.member?.id ?? null };
  const storedUpload =
    upload.id &&
    (await findRecord(context, Attachment, condition, { attributes: METADATA_FIELDS }));
  return storedUpload ?? storeWithinQuota(context, upload);
}

/** @param {AttachmentParent} parent */
export async function deleteAttachments({ workspaceId, transaction }, parent, attachmentIds) {
  if (attachmentIds.length > 0) {
    await Attachment.destroy({ where: { ...parent, workspaceId, id: attachmentIds }, transaction });
  }
}

/**
 * Gives `parent` uploads that the same actor stored, and returns their metadata. The caller checks
 * that the actor may edit the parent, and locks or inserts it in this transaction.
 * @param {AttachmentParent} parent
 */
export async function attachUploads(context, parent, attachmentIds) {
  if (attachmentIds.length === 0) {
    return [];
  }

  const uploads = await findRecords(
    context,
    Attachment,
    { id: attachmentIds, parentId: null, byMemberId: context.actor.member?.id ?? null },
    { attributes: METADATA_FIELDS, order: ['createdAt'], lock: true },
  );
  if (uploads.length !== attachmentIds.length) {
    throw new ValidationError(
      'ATTACHMENT_NOT_FOUND',
      'attachmentIds',
      "attachmentIds must name this member's uploads that no record has",
    );
  }

  await updateRecords(context, Attachment, { id: attachmentIds }, parent);
  return uploads;
}

/**
 * Returns the metadata of the attachments, oldest first. It checks no permission.
 * @param {AttachmentParent} parent
 */
export function listAttachments(context, parent) {
  const options = { attributes: METADATA_FIELDS, order: ['createdAt'] };
  return findRecords(context, Attachment, parent, options);
}

async function isAttachmentVisible(context, { parentEntity, parentId, byMemberId }) {
  if (!parentId) {
    return byMemberId === context.actor.member?.id;
  }
  if (parentEntity === WORKSPACE_PARENT_ENTITY) {
    return hasPermission(context, 'workspace.read');
  }
  if (parentEntity === TRASH_PARENT_ENTITY) {
    return false;
  }
  return Boolean(await findVisibleRecord(context, findEntity(parentEntity), parentId));
}

/**
 * Throws the same NotFoundError for a missing attachment and for a hidden one.
 * @returns {Promise<{ fileName: string, size: number, slices: AsyncIterable<Buffer> }>}
 */
export async function openVisibleAttachment(context, id) {
  const metadata = await getRecord(context, Attachment, id, {
    attributes: { exclude: ['content'] },
  });
  if (!(await isAttachmentVisible(context, metadata))) {
    throw new NotFoundError(`Attachment "${id}" does not exist`);
  }

  const size = await getContentSize(context, Attachment, id);
  const slices = readContentSlices(context, Attachment, { id, size });
  return { fileName: metadata.fileName, size, slices };
}

export function deleteUnusedUploads() {
  return deleteRowsInBatches('attachments', 'parent_id IS NULL AND created_at < $expiredBefore', {
    expiredBefore: subDays(new Date(), UNUSED_UPLOAD_TTL_DAYS),
  });
}
