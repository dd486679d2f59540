import { Router } from 'express';
import * as controller from '../controllers/importsController.js';
import { receiveImportFile } from '../middleware/importUpload.js';

export const importsRouter = Router()
  .get('/imports', controller.listImports)
  .post('/imports', receiveImportFile, controller.createImport)
  .get('/imports/:id', controller.getImport)
  .post('/imports/:id/start', controller.startImport)
  .post('/imports/:id/undo', controller.undoImport)
  .get('/imports/:id/rows', controller.listImportRows)
  .get('/imports/:id/rejected-rows', controller.exportRejectedRows);
