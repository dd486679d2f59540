import { millisecondsInHour } from 'date-fns/constants';
import { inboundMailQueue } from '../queues/inboundMailQueue.js';
import { mailQueue } from '../queues/mailQueue.js';
import { mailboxesRouter } from '../routes/mailboxesRouter.js';
import { messagesRouter } from '../routes/messagesRouter.js';
import { sendingDomainsRouter } from '../routes/sendingDomainsRouter.js';
import { templatesRouter } from '../routes/templatesRouter.js';
import { recheckSendingDomains } from '../services/mail/domains/domainVerification.js';
import { sendingDomainEntity } from '../services/mail/domains/entities.js';
import { forwardingRouteEntity } from '../services/mail/forwarding/entities.js';
import { heldMailEntity } from '../services/mail/inbound/entities.js';
import { deleteExpiredHeldMails } from '../services/mail/inbound/heldMails.js';
import { startSmtpListener } from '../services/mail/inbound/smtpListener.js';
import { suppressionEntity } from '../services/mail/suppressions/entities.js';
import { templateEntity } from '../services/mail/templates/entities.js';

export const mailFeature = {
  entities: [
    templateEntity,
    suppressionEntity,
    heldMailEntity,
    forwardingRouteEntity,
    sendingDomainEntity,
  ],
  workspaceRouters: [messagesRouter, mailboxesRouter, templatesRouter, sendingDomainsRouter],
  queues: [mailQueue, inboundMailQueue],
  schedules: [
    {
      name: 'delete-expired-held-mails',
      intervalMs: millisecondsInHour,
      runTask: deleteExpiredHeldMails,
    },
    {
      name: 'recheck-sending-domains',
      intervalMs: millisecondsInHour,
      runTask: recheckSendingDomains,
    },
  ],
  networkListeners: [startSmtpListener],
};
