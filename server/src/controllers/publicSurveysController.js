import { RATE_LIMITED_PAGE } from '../middleware/errorPages.js';
import { getFormValues } from '../middleware/publicFormBody.js';
import * as surveyAnswers from '../services/support/surveys/surveyAnswers.js';
import { SURVEY_RATINGS } from '../services/support/surveys/surveyRatings.js';
import { buildSurveyUrl } from '../services/support/surveys/surveys.js';
import { renderPage } from '../views/render.js';
import { prefersHtml, sendData, sendMessagePage } from './responses.js';

const ERROR_PAGE_BY_CODE = {
  NOT_FOUND: {
    title: 'Survey not found',
    message: 'Check that you opened the whole link from our email.',
  },
  SURVEY_ALREADY_ANSWERED: {
    title: 'Already answered',
    message: 'We have your feedback for this request. Thank you.',
    isSuccess: true,
  },
  SURVEY_EXPIRED: {
    title: 'This survey has expired',
    message: `The link worked for ${surveyAnswers.SURVEY_TTL_DAYS} days. You can still reply to our email.`,
  },
  VALIDATION_FAILED: {
    title: 'Choose a rating',
    message: 'Go back and pick a number from 1 to 5.',
  },
  RATE_LIMITED: RATE_LIMITED_PAGE,
};

async function getAnswerableSurvey(token, response) {
  const linkedSurvey = await surveyAnswers.getLinkedSurvey(token);
  response.locals.workspace = linkedSurvey.context.workspace;
  surveyAnswers.assertSurveyAnswerable(linkedSurvey.survey);
  return linkedSurvey;
}

/** Mail scanners follow links, so `rating` in the query only preselects an option. */
export async function showSurveyPage({ params, query }, response) {
  const { context, survey, ticket } = await getAnswerableSurvey(params.token, response);

  const page = renderPage('surveyPage', {
    title: 'How did we do?',
    workspace: context.workspace,
    ticketSubject: ticket.subject,
    surveyUrl: buildSurveyUrl(survey),
    ratingOptions: SURVEY_RATINGS.map((option) => ({
      ...option,
      isSelected: String(option.rating) === query.rating,
    })),
  });
  response.set('Cache-Control', 'no-store').send(page);
}

export async function answerSurvey(request, response) {
  const { context, survey } = await getAnswerableSurvey(request.params.token, response);
  const { rating, comment } = getFormValues(request);
  await surveyAnswers.answerSurvey(context, survey.id, { rating: Number(rating), comment });

  if (!prefersHtml(request)) {
    sendData(response, { received: true });
    return;
  }
  sendMessagePage(response, {
    title: 'Thank you',
    message: 'Your feedback goes straight to the people who helped you.',
    isSuccess: true,
  });
}

/** Shows a customer's browser a page; API clients that post get the usual error body. */
export function sendSurveyErrorPage(error, request, response, next) {
  const errorPage = ERROR_PAGE_BY_CODE[error.code];
  const isPageView = request.method !== 'POST';
  if (!errorPage || !(isPageView || prefersHtml(request))) {
    next(error);
    return;
  }
  sendMessagePage(
    response.status(isPageView && errorPage.isSuccess ? 200 : error.status),
    errorPage,
  );
}
