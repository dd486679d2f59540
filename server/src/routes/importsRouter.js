import { Router } from 'express';
import * as controller from '../controllers/importsController.js';
import { refuseApiKey, requirePermission } from '../middleware/authentication.js';
import { createUploadParser } from '../middleware/fileUpload.js';
import { getContractSchema } from '../services/core/records/contractSchemas.js';

const parseUpload = createUploadParser({
  maxByteCount: getContractSchema('ImportFileByteCount').maximum,
  sizeErrorCode: 'FILE_TOO_LARGE',
});

// An import belongs to the member who uploaded it.
export const importsRouter = Router()
  .use('/imports', refuseApiKey)
  .get('/imports', controller.listImports)
  .post('/imports', requirePermission('leads.import'), parseUpload, controller.createImport)
  .get('/imports/:id', controller.getImport)
  .get('/imports/:id/values', controller.getImportValues)
  .post('/imports/:id/start', controller.startImport)
  .post('/imports/:id/undo', controller.undoImport)
  .get('/imports/:id/rows', controller.listImportRows)
  .get('/imports/:id/rejected-rows', controller.exportRejectedRows);
