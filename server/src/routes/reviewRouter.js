import { Router } from 'express';
import * as controller from '../controllers/reviewController.js';

export const reviewRouter = Router()
  .get('/pipeline-review', controller.getReview)
  .get('/pipeline-review/opportunities', controller.listReviewEntries)
  .get('/pipeline-review/pdf', controller.getReviewPdf);
