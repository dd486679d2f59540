import { Router } from 'express';
import * as controller from '../controllers/imagesController.js';
import { requirePermission } from '../middleware/authentication.js';
import { createUploadParser } from '../middleware/fileUpload.js';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../services/core/files/attachments.js';

const parseUpload = createUploadParser({
  maxByteCount: MAX_ATTACHMENT_BYTE_COUNT,
  sizeErrorCode: 'PAYLOAD_TOO_LARGE',
});

export const imagesRouter = Router().post(
  '/images',
  requirePermission('marketing.edit'),
  parseUpload,
  controller.uploadImage,
);

// No rate limit applies: mailbox providers load every reader's images from a few addresses.
export const publicImagesRouter = Router().get('/public/images/:fileName', controller.getImage);
