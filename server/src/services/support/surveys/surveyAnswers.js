import { addHours } from 'date-fns/addHours';
import { ApiError, ConflictError, NotFoundError } from '../../../errors.js';
import { Survey } from '../../../models/Survey.js';
import { Ticket } from '../../../models/Ticket.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { notifyMembers } from '../../core/notifications/notifications.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findAssignableMember, listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { buildTicketNotification } from '../tickets/ticketNotifications.js';

export const SURVEY_TTL_DAYS = 14;
const MAX_LOW_RATING = 2;

export function assertSurveyAnswerable(survey) {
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

/** Returns `{ context, survey, ticket }` for a survey link's token. */
export async function getLinkedSurvey(token) {
  const survey = await Survey.findOne({ where: { token }, raw: true });
  const context = survey && (await findSystemContext(survey.workspaceId, 'survey'));
  if (!context) {
    throw new NotFoundError('No survey has this token');
  }
  return { context, survey, ticket: await getRecord(context, Ticket, survey.ticketId) };
}

async function notifyOfLowRating(context, ticket) {
  const assignee = await findAssignableMember(context, ticket.assigneeId, 'tickets.read');
  const managers = await listAssignableMembers(context, 'tickets.supervise');

  const memberIds = [assignee?.id, ...managers.map((member) => member.id)];
  await notifyMembers(context, memberIds, buildTicketNotification(ticket, 'ticket_rated_low'));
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

    const ticket = await getRecord(context, Ticket, survey.ticketId);
    if (answer.rating <= MAX_LOW_RATING) {
      await notifyOfLowRating(context, ticket);
    }
    await publishEvent(context, 'survey_answered', { ...ticket, rating: answer.rating });
  });
}
