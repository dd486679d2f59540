import { Router } from 'express';
import * as controller from '../controllers/accountDeletionController.js';
import { parsePublicFormBody } from '../middleware/publicFormBody.js';
import { limitAuthRequests } from '../middleware/rateLimit.js';

const { PAGE_PATH } = controller;

export const accountDeletionRouter = Router()
  .get(PAGE_PATH, controller.showDeletionPage)
  .post(PAGE_PATH, parsePublicFormBody, limitAuthRequests, controller.submitDeletionPage)
  .use(PAGE_PATH, controller.sendDeletionErrorPage);
