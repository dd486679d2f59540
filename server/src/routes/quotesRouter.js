import { Router } from 'express';
import * as controller from '../controllers/quotesController.js';

export const quotesRouter = Router()
  .post('/quotes/:id/send', controller.sendQuote)
  .get('/quotes/:id/preview', controller.previewQuote)
  .get('/quotes/:id/pdf', controller.getQuotePdf);
