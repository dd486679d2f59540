import { Router } from 'express';
import * as controller from '../controllers/publicFormsController.js';
import { setLandingPagePolicy } from '../middleware/landingPagePolicy.js';
import { parsePublicFormBody } from '../middleware/publicFormBody.js';
import { limitPublicRequests } from '../middleware/rateLimit.js';

export const publicFormsRouter = Router().post(
  '/public/forms/:slug',
  setLandingPagePolicy,
  limitPublicRequests,
  parsePublicFormBody,
  controller.submitForm,
  controller.sendFormErrorPage,
);
