import { Router } from 'express';
import * as controller from '../controllers/publicSurveysController.js';
import { parsePublicFormBody } from '../middleware/publicFormBody.js';
import { limitPublicRequests } from '../middleware/rateLimit.js';

const SURVEY_PATH = '/public/surveys/:token';

export const publicSurveysRouter = Router()
  .get(SURVEY_PATH, controller.showSurveyPage)
  .post(SURVEY_PATH, limitPublicRequests, parsePublicFormBody, controller.answerSurvey)
  .use(SURVEY_PATH, controller.sendSurveyErrorPage);
