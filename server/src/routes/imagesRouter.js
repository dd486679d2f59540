import { Router } from 'express';
import * as controller from '../controllers/imagesController.js';
import { requirePermission } from '../middleware/authentication.js';
import { createUploadParser } from '../middleware/fileUpload.js';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../services/core/files/attachments.js';

const parseUpload = createUploadParser({
  maxByteCount: MAX_ATTACHMENT_BYTE_COUNT,
  sizeErrorCode: 'PAYLOAD_TOO_LARGE',
});

const requireEditor = requirePermission('marketing.edit');

export const imagesRouter = Router()
  .get('/images', requireEditor, controller.listImages)
  .post('/images', requireEditor, parseUpload, controller.uploadImage)
  .delete('/images/:id', requireEditor, controller.deleteImage);

// No rate limit applies: mailbox providers load every reader's images from a few addresses.
export const publicImagesRouter = Router().get('/public/images/:fileName', controller.getImage);
