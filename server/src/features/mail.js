import { inboundMailQueue } from '../queues/inboundMailQueue.js';
import { mailQueue } from '../queues/mailQueue.js';
import { messagesRouter } from '../routes/messagesRouter.js';
import { templatesRouter } from '../routes/templatesRouter.js';
import { startSmtpListener } from '../services/mail/inbound/smtpListener.js';
import { suppressionEntity } from '../services/mail/suppressions/entities.js';
import { templateEntity } from '../services/mail/templates/entities.js';

export const mailFeature = {
  entities: [templateEntity, suppressionEntity],
  workspaceRouters: [messagesRouter, templatesRouter],
  queues: [mailQueue, inboundMailQueue],
  networkListeners: [startSmtpListener],
};
