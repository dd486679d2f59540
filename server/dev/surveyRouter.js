import { subDays } from 'date-fns/subDays';
import { Router } from 'express';
import { Survey } from '../src/models/Survey.js';
import { SURVEY_TTL_DAYS } from '../src/services/support/surveys/surveyAnswers.js';

/** Backdates a survey, so that its expired page can be opened at once. */
async function expireSurvey({ params }, response) {
  const sentAt = subDays(new Date(), SURVEY_TTL_DAYS + 1);
  const [updatedCount] = await Survey.update({ sentAt }, { where: { token: params.token } });
  response.sendStatus(updatedCount > 0 ? 204 : 404);
}

export const surveyRouter = Router().post('/surveys/:token/expire', expireSurvey);
