import { Router } from 'express';
import * as controller from '../controllers/attachmentsController.js';
import { requirePermission } from '../middleware/authentication.js';
import { createUploadParser } from '../middleware/fileUpload.js';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../services/core/files/attachments.js';

const parseUpload = createUploadParser({
  maxByteCount: MAX_ATTACHMENT_BYTE_COUNT,
  sizeErrorCode: 'PAYLOAD_TOO_LARGE',
});

// Every role that may send a message has "contacts.edit".
export const attachmentsRouter = Router()
  .post(
    '/attachments',
    requirePermission('contacts.edit'),
    parseUpload,
    controller.uploadAttachment,
  )
  .get('/attachments/:id', controller.downloadAttachment);
