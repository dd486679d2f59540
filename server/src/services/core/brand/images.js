import { subDays } from 'date-fns/subDays';
import { uniq } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { Image } from '../../../models/Image.js';
import { assertStorageAvailable } from '../limits/storageQuota.js';
import { deleteRowsInBatches } from '../records/bulkDeletion.js';
import { findRecord, generateRecordId, updateRecords } from '../records/recordStore.js';
import { convertImage } from './imageConversion.js';
import {
  buildImageUrl,
  generateImageFileName,
  listImageReferences,
  parseImageUrl,
} from './imageUrls.js';

// The draft that shows an image can wait in the outbox of a phone that is offline.
const UNUSED_IMAGE_TTL_DAYS = 90;

export async function storeImage(context, uploadedContent) {
  const { content, width, height, extension } = await convertImage(uploadedContent);
  const fileName = generateImageFileName({ width, height, extension });
  await assertStorageAvailable(context, content.length);

  await Image.create(
    { workspaceId: context.workspaceId, id: generateRecordId(), fileName, content },
    { returning: false },
  );
  return { url: buildImageUrl(fileName), width, height };
}

async function getUploadedImage(context, field, url, attributes) {
  const fileName = parseImageUrl(url)?.fileName;
  const image = fileName && (await findRecord(context, Image, { fileName }, { attributes }));
  if (!image) {
    throw new ValidationError(
      'IMAGE_NOT_FOUND',
      field,
      `${field} must be a url that POST /images returned to this workspace`,
    );
  }
  return image;
}

/** Throws ValidationError unless `values[field]` is empty or the URL of the workspace's image. */
export async function assertImageUploaded(context, values, field) {
  if (values[field]) {
    await getUploadedImage(context, field, values[field], ['id']);
  }
}

function listFileNames(text) {
  return uniq(listImageReferences(text).map(({ fileName }) => fileName));
}

/** Throws ValidationError when `values[field]` shows an upload that was deleted from this server. */
export async function assertImagesExist(context, values, field) {
  const text = values[field];
  const fileNames = listFileNames(text).filter((name) => text.includes(buildImageUrl(name)));
  if (fileNames.length === 0) {
    return;
  }

  // The text can also show another workspace's image.
  const where = { fileName: fileNames };
  if ((await Image.count({ where, transaction: context.transaction })) < fileNames.length) {
    throw new ValidationError('IMAGE_NOT_FOUND', field, `${field} has the url of a deleted image`);
  }
}

export async function loadImageContent(context, url) {
  return (await getUploadedImage(context, 'url', url, ['content'])).content;
}

/** A change listener that exempts the images of saved records from deleteUnusedImages. */
export async function markImagesUsed(context, events) {
  const fileName = listFileNames(JSON.stringify(events.map(({ after }) => after)));
  if (fileName.length > 0) {
    await updateRecords(context, Image, { fileName, isUsed: false }, { isUsed: true });
  }
}

/** Call it for the content of mail that goes out, whose readers load its images at any later time. */
export async function markImagesMailed(context, content) {
  const fileName = listFileNames(content);
  if (fileName.length > 0) {
    await updateRecords(
      context,
      Image,
      { fileName, isMailed: false },
      { isUsed: true, isMailed: true },
    );
  }
}

export function deleteUnusedImages() {
  return deleteRowsInBatches('images', 'NOT is_used AND created_at < $expiredBefore', {
    expiredBefore: subDays(new Date(), UNUSED_IMAGE_TTL_DAYS),
  });
}
