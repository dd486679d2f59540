import { Router } from 'express';
import * as controller from '../controllers/messagesController.js';

export const messagesRouter = Router()
  .post('/messages', controller.sendMessage)
  .post('/messages/:id/retry', controller.retryMessage);
