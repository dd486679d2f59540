import { Router } from 'express';
import * as controller from '../controllers/attachmentsController.js';
import { parseAttachmentUpload } from '../middleware/attachmentUpload.js';
import { requirePermission } from '../middleware/authentication.js';

// Every role that may send a message has "contacts.edit".
export const attachmentsRouter = Router()
  .post(
    '/attachments',
    requirePermission('contacts.edit'),
    parseAttachmentUpload,
    controller.uploadAttachment,
  )
  .get('/attachments/:id', controller.downloadAttachment);
