import { ConnectionAcquireTimeoutError } from 'sequelize';
import { CONNECTION_TIMEOUT_MS } from '../../../config/database.js';
import { logger } from '../../../config/logger.js';
import { ValidationError } from '../../../errors.js';
import { Attachment } from '../../../models/Attachment.js';
import { createFairSemaphore } from '../concurrency/fairSemaphore.js';
import { POOL_SHARE_SIZE } from '../records/poolShares.js';
import { updateRecords } from '../records/recordStore.js';
import { loadContent } from './fileContents.js';

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_EDGE_PIXEL_COUNT = 2048;

// Matches the content type or file name of a photo whose location convertPhoto cannot remove.
const UNSUPPORTED_PHOTO_PATTERN =
  /(^image\/(x-adobe-)?|\.)(hei[cf]|hif|avif|dng|tiff?)(-sequence)?$/i;

// Each waiter holds its transaction's connection, so all workspaces share one short queue.
const CONVERSION_QUEUE_KEY = 'process';
const conversionSemaphore = createFairSemaphore({
  name: 'image conversions',
  maxPermitCount: 1,
  maxWaiterCountPerKey: POOL_SHARE_SIZE,
  timeoutMs: CONNECTION_TIMEOUT_MS,
});

function assertPhotoFormatSupported({ fileName, contentType }) {
  if ([fileName, contentType].some((text) => UNSUPPORTED_PHOTO_PATTERN.test(text))) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'attachmentIds',
      `A photo in attachmentIds must be JPEG, PNG or WebP, received "${fileName}" (${contentType})`,
    );
  }
}

/** Returns null for content that needs no change. sharp writes no metadata unless it is asked to. */
async function convertPhoto(content) {
  const { default: sharp } = await import('sharp');
  const image = sharp(content, { failOn: 'none' });
  const { format, width, height, exif, xmp } = await image.metadata();
  const needsConversion = exif || xmp || Math.max(width, height) > MAX_EDGE_PIXEL_COUNT;
  if (!PHOTO_CONTENT_TYPES.includes(`image/${format}`) || !needsConversion) {
    return null;
  }

  return image
    .autoOrient()
    .resize(MAX_EDGE_PIXEL_COUNT, MAX_EDGE_PIXEL_COUNT, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

function acquireConversionPermit() {
  return conversionSemaphore.acquirePermit(CONVERSION_QUEUE_KEY).catch((error) => {
    // Clients retry a database error, whereas an ApiError would reject an outbox item permanently.
    throw new ConnectionAcquireTimeoutError(error);
  });
}

/** Calls `convertContent` with the attachment's content, for one image of the process at a time. */
export async function convertStoredImage(context, id, convertContent) {
  const releasePermit = await acquireConversionPermit();
  try {
    return await convertContent(await loadContent(context, Attachment, id));
  } finally {
    releasePermit();
  }
}

function convertStoredPhoto(context, id) {
  return convertStoredImage(context, id, (content) =>
    convertPhoto(content).catch((error) => {
      logger.warn({ attachmentId: id, reason: error.message }, 'Cannot decode an image');
      return null;
    }),
  );
}

/**
 * Makes a stored photo small, upright and free of metadata such as its location, and returns the
 * attachment's new metadata. Throws ValidationError for a photo format that would keep its
 * location. Any other file stays as it is.
 */
export async function reducePhoto(context, attachment) {
  assertPhotoFormatSupported(attachment);

  const { id, contentType } = attachment;
  if (!PHOTO_CONTENT_TYPES.includes(contentType)) {
    return attachment;
  }

  const content = await convertStoredPhoto(context, id);
  if (!content) {
    return attachment;
  }

  await updateRecords(context, Attachment, { id }, { content, size: content.length });
  return { ...attachment, size: content.length };
}
