import { millisecondsInHour } from 'date-fns/constants';
import { inboundMailQueue } from '../queues/inboundMailQueue.js';
import { mailQueue } from '../queues/mailQueue.js';
import { mailboxesRouter } from '../routes/mailboxesRouter.js';
import { messagesRouter } from '../routes/messagesRouter.js';
import { templatesRouter } from '../routes/templatesRouter.js';
import { forwardingRouteEntity } from '../services/mail/forwarding/entities.js';
import { heldMailEntity } from '../services/mail/inbound/entities.js';
import { deleteExpiredHeldMails } from '../services/mail/inbound/heldMails.js';
import { startSmtpListener } from '../services/mail/inbound/smtpListener.js';
import { suppressionEntity } from '../services/mail/suppressions/entities.js';
import { templateEntity } from '../services/mail/templates/entities.js';

export const mailFeature = {
  entities: [templateEntity, suppressionEntity, heldMailEntity, forwardingRouteEntity],
  workspaceRouters: [messagesRouter, mailboxesRouter, templatesRouter],
  queues: [mailQueue, inboundMailQueue],
  schedules: [
    {
      name: 'delete-expired-held-mails',
      intervalMs: millisecondsInHour,
      runTask: deleteExpiredHeldMails,
    },
  ],
  networkListeners: [startSmtpListener],
};
