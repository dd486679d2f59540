import { inboundMailQueue } from '../queues/inboundMailQueue.js';
import { attachmentsRouter } from '../routes/attachmentsRouter.js';
import { messagesRouter } from '../routes/messagesRouter.js';
import { publicSurveysRouter } from '../routes/publicSurveysRouter.js';
import { templatesRouter } from '../routes/templatesRouter.js';
import { ticketsRouter } from '../routes/ticketsRouter.js';
import { createEmailSource } from '../services/sales/capture/captureSources.js';
import { startSmtpListener } from '../services/mail/inbound/smtpListener.js';
import { deleteUnusedUploads } from '../services/core/files/attachments.js';
import { templateEntity } from '../services/mail/templates/entities.js';
import { notifyTicketsDueSoon } from '../services/support/tickets/dueNotifications.js';
import {
  surveyEntity,
  ticketEntity,
  ticketMessageEntity,
} from '../services/support/tickets/entities.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const supportFeature = {
  entities: [ticketEntity, ticketMessageEntity, surveyEntity, templateEntity],
  publicRouters: [publicSurveysRouter],
  workspaceRouters: [ticketsRouter, messagesRouter, attachmentsRouter, templatesRouter],
  queues: [inboundMailQueue],
  schedules: [
    { name: 'notify-tickets-due-soon', intervalMs: MINUTE_MS, runTask: notifyTicketsDueSoon },
    { name: 'delete-unused-uploads', intervalMs: HOUR_MS, runTask: deleteUnusedUploads },
  ],
  eventListeners: [{ eventName: 'workspace_created', handleEvent: createEmailSource }],
  networkListeners: [startSmtpListener],
};
