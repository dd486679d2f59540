import { randomBytes } from 'node:crypto';
import { settings } from '../../../config/settings.js';
import { ConflictError } from '../../../errors.js';
import { Survey } from '../../../models/Survey.js';
import { isMessageCancelled } from '../../mail/messages/messageDeliveries.js';
import { lockMessageParent } from '../../mail/messages/messageStore.js';
import { queueMessage } from '../../mail/messages/outgoingMessages.js';
import { getRecipient } from '../../mail/messages/recipients.js';
import { deleteRecords, findRecord, insertRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { loadMergeValues } from '../../mail/templates/mergeValues.js';
import { previewTemplate } from '../../mail/templates/templatePreview.js';
import { renderTemplate } from '../../mail/templates/templateRendering.js';
import { findActiveTemplate } from '../../mail/templates/templates.js';
import { surveyEntity } from '../tickets/entities.js';
import { buildRatingLinks } from './surveyRatings.js';

const TOKEN_BYTE_COUNT = 20;

const DEFAULT_TEMPLATE = {
  subject: 'How did we do? {{ticketSubject}}',
  body: 'Hi {{firstName|there}},\n\nWe have resolved your request “{{ticketSubject}}”. How would you rate the help you got?',
};

/** @type {import('../../mail/delivery/preconditions.js').MailPrecondition} */
export const SURVEY_PRECONDITION = {
  name: 'automatic-survey',
  isSatisfied: ({ workspace }, { parent }) =>
    workspace.sendsSurveys && parent.record.status === 'resolved',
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

async function createSurvey(context, ticketId, precondition) {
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
  const content = renderTemplate(context.workspace, template, mergeValues, {
    ratingLinks: buildRatingLinks(buildSurveyUrl(survey)),
  });
  await queueMessage(context, parent, {
    ...content,
    recipient,
    templateKind: 'survey',
    precondition,
  });
  return survey;
}

/** Sends the survey of a resolved ticket, if the workspace does so automatically. */
export async function sendAutomaticSurvey(callerContext, ticket) {
  if (!callerContext.workspace.sendsSurveys || ticket.isAutomated) {
    return;
  }

  const context = buildSystemContext(callerContext, 'survey');
  const recipient = await getRecipient(context, { type: 'ticket', record: ticket });
  if (recipient.email && !(await findRecord(context, Survey, { ticketId: ticket.id }))) {
    await createSurvey(context, ticket.id, { name: SURVEY_PRECONDITION.name });
  }
}

/** A survey that never left does not count as sent, so the next resolution sends one. */
export async function deleteCancelledSurvey(context, message) {
  if (message.mail.templateKind === 'survey' && message.ticketId && isMessageCancelled(message)) {
    // After a merge, the ticket's survey can be that of another message.
    await deleteRecords(context, Survey, { ticketId: message.ticketId, sentAt: message.updatedAt });
  }
}

export function sendSurvey(requestContext, ticketId) {
  return runInTransaction(requestContext, async (context) =>
    serializeRecord(context, surveyEntity, await createSurvey(context, ticketId)),
  );
}

export function previewSurveyTemplate(context, input) {
  return previewTemplate(context, input, { ratingLinks: buildRatingLinks('#') });
}
