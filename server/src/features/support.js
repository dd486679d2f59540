import { millisecondsInMinute } from 'date-fns/constants';
import { publicSurveysRouter } from '../routes/publicSurveysRouter.js';
import { ticketsRouter } from '../routes/ticketsRouter.js';
import { blockedSenderEntity, spamReportEntity } from '../services/support/spam/entities.js';
import { filterSupportMail } from '../services/support/spam/spamFilter.js';
import { releaseSpam, SPAM_BULK_ACTION } from '../services/support/spam/spamReports.js';
import {
  deleteCancelledSurvey,
  sendAutomaticSurvey,
  SURVEY_PRECONDITION,
} from '../services/support/surveys/surveys.js';
import { RESOLVE_BULK_ACTION } from '../services/support/tickets/bulkResolution.js';
import {
  notifyTicketsDueSoon,
  REMINDER_TASKS,
} from '../services/support/tickets/dueNotifications.js';
import {
  surveyEntity,
  ticketEntity,
  ticketMergeEntity,
  ticketMessageEntity,
  ticketSplitEntity,
} from '../services/support/tickets/entities.js';
import { applyDeliveryStatusToTicket } from '../services/support/tickets/replyDelivery.js';
import { AUTO_RESPONSE_PRECONDITION } from '../services/support/tickets/supportMail.js';
import { recordTicketReply } from '../services/support/tickets/ticketReplies.js';

export const supportFeature = {
  entities: [
    ticketEntity,
    ticketMessageEntity,
    surveyEntity,
    ticketMergeEntity,
    ticketSplitEntity,
    blockedSenderEntity,
    spamReportEntity,
  ],
  bulkActions: [RESOLVE_BULK_ACTION, SPAM_BULK_ACTION],
  publicRouters: [publicSurveysRouter],
  workspaceRouters: [ticketsRouter],
  batchTasks: REMINDER_TASKS,
  schedules: [
    {
      name: 'notify-tickets-due-soon',
      intervalMs: millisecondsInMinute,
      runTask: notifyTicketsDueSoon,
    },
  ],
  eventListeners: [
    { eventName: 'ticket_answered', handleEvent: recordTicketReply },
    { eventName: 'ticket_resolved', handleEvent: sendAutomaticSurvey },
    { eventName: 'held_mail_released', handleEvent: releaseSpam },
    { eventName: 'delivery_status_changed', handleEvent: applyDeliveryStatusToTicket },
    { eventName: 'delivery_status_changed', handleEvent: deleteCancelledSurvey },
  ],
  mailPreconditions: [AUTO_RESPONSE_PRECONDITION, SURVEY_PRECONDITION],
  mailboxHandlers: [{ mailbox: 'support', handleMail: filterSupportMail }],
};
