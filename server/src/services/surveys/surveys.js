import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { settings } from '../../config/settings.js';
import { ApiError, ConflictError, NotFoundError } from '../../errors.js';
import { Survey } from '../../models/Survey.js';
import { Ticket } from '../../models/Ticket.js';
import { lockMessageParent } from '../messages/messageStore.js';
import { queueMessage } from '../messages/outgoingMessages.js';
import { getRecipient } from '../messages/recipients.js';
import { assertMatchesSchema } from '../records/contractSchemas.js';
import { findRecord, getRecord, insertRecord, saveRecordChanges } from '../records/recordStore.js';
import { runInTransaction } from '../records/transactions.js';
import { serializeRecord } from '../records/visibleRecords.js';
import { loadMergeValues } from '../templates/mergeValues.js';
import { renderTemplate } from '../templates/templateRendering.js';
import { findActiveTemplate } from '../templates/templates.js';
import { surveyEntity } from '../tickets/entities.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';

export const SURVEY_TTL_DAYS = 14;

const TOKEN_BYTE_COUNT = 20;

const DEFAULT_TEMPLATE = {
  subject: 'How did we do? {{ticketSubject}}',
  body: 'Hi {{firstName|there}},\n\nWe have resolved your request “{{ticketSubject}}”. How would you rate the help you got?',
};

export function buildSurveyUrl({ token }) {
  return `${settings.publicUrl}/public/surveys/${token}`;
}

async function assertSurveySendable(context, ticket) {
  if (await findRecord(context, Survey, { ticketId: ticket.id })) {
    throw new ConflictError('SURVEY_ALREADY_SENT', `Ticket "${ticket.id}" already has a survey`);
  }
  if (ticket.status !== 'resolved') {
    throw new ConflictError(
      'TICKET_NOT_RESOLVED',
      `ticket.status must be "resolved", received "${ticket.status}"`,
    );
  }
}

export async function createSurvey(context, ticketId) {
  const parent = await lockMessageParent(context, { ticketId });
  await assertSurveySendable(context, parent.record);

  const survey = await insertRecord(context, Survey, {
    ticketId,
    token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
    sentAt: context.editedAt,
  });

  const template = (await findActiveTemplate(context, 'survey')) ?? DEFAULT_TEMPLATE;
  const recipient = await getRecipient(context, parent);
  const mergeValues = await loadMergeValues(context, parent, recipient);
  const content = renderTemplate(template, mergeValues, { surveyUrl: buildSurveyUrl(survey) });
  await queueMessage(context, parent, { ...content, recipient, templateKind: 'survey' });
  return survey;
}

export function sendSurvey(requestContext, ticketId) {
  return runInTransaction(requestContext, async (context) =>
    serializeRecord(context, surveyEntity, await createSurvey(context, ticketId)),
  );
}

function assertSurveyAnswerable(survey) {
  if (survey.answeredAt) {
    throw new ConflictError('SURVEY_ALREADY_ANSWERED', 'survey.answeredAt is already set');
  }
  if (addHours(survey.sentAt, SURVEY_TTL_DAYS * 24) < new Date()) {
    throw new ApiError(
      410,
      'SURVEY_EXPIRED',
      `survey.sentAt is more than ${SURVEY_TTL_DAYS} days ago`,
    );
  }
}

/** Returns `{ context, survey, ticket }`; throws unless the survey exists and takes an answer. */
export async function getAnswerableSurvey(token) {
  const survey = await Survey.findOne({ where: { token }, raw: true });
  const context = survey && (await findSystemContext(survey.workspaceId));
  if (!context) {
    throw new NotFoundError('No survey has this token');
  }
  assertSurveyAnswerable(survey);

  return { context, survey, ticket: await getRecord(context, Ticket, survey.ticketId) };
}

export async function answerSurvey(surveyContext, surveyId, answer) {
  assertMatchesSchema('SurveyAnswer', answer);

  await runInTransaction(surveyContext, async (context) => {
    const survey = await getRecord(context, Survey, surveyId, { lock: true });
    assertSurveyAnswerable(survey);

    await saveRecordChanges(context, Survey, survey, {
      rating: answer.rating,
      comment: answer.comment || null,
      answeredAt: context.editedAt,
    });
  });
}
