import { millisecondsInMinute } from 'date-fns/constants';
import { publicSurveysRouter } from '../routes/publicSurveysRouter.js';
import { ticketsRouter } from '../routes/ticketsRouter.js';
import { notifyTicketsDueSoon } from '../services/support/tickets/dueNotifications.js';
import {
  surveyEntity,
  ticketEntity,
  ticketMessageEntity,
} from '../services/support/tickets/entities.js';
import { applyDeliveryStatusToTicket } from '../services/support/tickets/replyDelivery.js';
import { receiveSupportMail } from '../services/support/tickets/supportMail.js';
import { recordTicketReply } from '../services/support/tickets/tickets.js';

export const supportFeature = {
  entities: [ticketEntity, ticketMessageEntity, surveyEntity],
  publicRouters: [publicSurveysRouter],
  workspaceRouters: [ticketsRouter],
  schedules: [
    {
      name: 'notify-tickets-due-soon',
      intervalMs: millisecondsInMinute,
      runTask: notifyTicketsDueSoon,
    },
  ],
  eventListeners: [
    { eventName: 'ticket_answered', handleEvent: recordTicketReply },
    { eventName: 'delivery_status_changed', handleEvent: applyDeliveryStatusToTicket },
  ],
  mailboxHandlers: [{ mailbox: 'support', handleMail: receiveSupportMail }],
};
