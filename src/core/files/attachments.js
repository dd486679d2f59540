import { t } from 'i18next';
import { getContractSchema } from '../../api/validation';
import { formatNumber } from '../../utils/numbers';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;
const MAX_TOTAL_BYTE_COUNT = getContractSchema('AttachmentByteCount').maximum;
const MAX_ATTACHMENT_COUNT = getContractSchema('AttachmentIds').maxItems;

// A thumbnail downloads the whole image, without a tap.
const THUMBNAIL_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];
const MAX_THUMBNAIL_BYTE_COUNT = 10 * MEGABYTE;
const MAX_THUMBNAIL_COUNT = 6;

const UNSUPPORTED_PHOTO_PATTERN =
  /(^image\/(x-adobe-)?|\.)(hei[cf]|hif|avif|dng|tiff?)(-sequence)?$/i;

/** The server refuses such a photo on a note, because it cannot remove the photo's location. */
export function isUnsupportedPhoto({ name, type }) {
  return [name, type].some((text) => UNSUPPORTED_PHOTO_PATTERN.test(text));
}

export function hasThumbnail({ contentType, size }) {
  return THUMBNAIL_TYPES.includes(contentType) && size <= MAX_THUMBNAIL_BYTE_COUNT;
}

export function listThumbnailImages(attachments) {
  return attachments.filter(hasThumbnail).slice(0, MAX_THUMBNAIL_COUNT);
}

export function formatFileSize(byteCount) {
  if (byteCount < MEGABYTE) {
    return t('messages:fileSize.kilobytes', {
      size: formatNumber(Math.ceil(byteCount / KILOBYTE)),
    });
  }
  if (byteCount >= GIGABYTE) {
    const gigabyteCount = Number((byteCount / GIGABYTE).toFixed(1));
    return t('messages:fileSize.gigabytes', { size: formatNumber(gigabyteCount) });
  }
  const megabyteCount = Number((byteCount / MEGABYTE).toFixed(1));
  return t('messages:fileSize.megabytes', { size: formatNumber(megabyteCount) });
}

/** Returns the error code of the limit that `files` exceed as one message's attachments, if any. */
export function findExceededLimit(files) {
  if (files.length > MAX_ATTACHMENT_COUNT) {
    return 'TOO_MANY_ATTACHMENTS';
  }
  const totalByteCount = files.reduce((sum, { size }) => sum + size, 0);
  return totalByteCount > MAX_TOTAL_BYTE_COUNT ? 'ATTACHMENTS_TOO_LARGE' : undefined;
}
