import { Router } from 'express';
import * as controller from '../controllers/publicQuotesController.js';
import { parsePublicFormBody } from '../middleware/publicFormBody.js';
import { limitPublicRequests } from '../middleware/rateLimit.js';

const QUOTE_PATH = '/public/quotes/:token';

export const publicQuotesRouter = Router()
  .get(QUOTE_PATH, controller.showQuotePage)
  .get(`${QUOTE_PATH}/pdf`, limitPublicRequests, controller.getQuotePdf)
  .post(QUOTE_PATH, limitPublicRequests, parsePublicFormBody, controller.answerQuote)
  .use(QUOTE_PATH, controller.sendQuoteErrorPage);
