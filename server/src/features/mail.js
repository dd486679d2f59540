import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { inboundMailQueue } from '../queues/inboundMailQueue.js';
import { mailQueue, urgentMailQueue } from '../queues/mailQueue.js';
import { alertLinksRouter } from '../routes/alertLinksRouter.js';
import { mailboxesRouter } from '../routes/mailboxesRouter.js';
import { calendarFeedsRouter, meetingsRouter } from '../routes/meetingsRouter.js';
import { messagesRouter } from '../routes/messagesRouter.js';
import { sendingDomainsRouter } from '../routes/sendingDomainsRouter.js';
import { templatesRouter } from '../routes/templatesRouter.js';
import { sendAlertDigests } from '../services/mail/alerts/alertDigests.js';
import { recheckSendingDomains } from '../services/mail/domains/domainVerification.js';
import { sendingDomainEntity } from '../services/mail/domains/entities.js';
import { forwardingRouteEntity } from '../services/mail/forwarding/entities.js';
import { heldMailEntity } from '../services/mail/inbound/entities.js';
import { deleteExpiredHeldMails } from '../services/mail/inbound/heldMails.js';
import { startSmtpListener } from '../services/mail/inbound/smtpListener.js';
import {
  cancelDeletedMeetings,
  reinviteRestoredMeetings,
  updateInvitation,
} from '../services/mail/meetings/meetingInvitations.js';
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
  publicRouters: [alertLinksRouter, calendarFeedsRouter],
  eventListeners: [{ eventName: 'meeting_updated', handleEvent: updateInvitation }],
  changeListeners: [
    { entityNames: ['activities'], handleChanges: cancelDeletedMeetings },
    { entityNames: ['activities'], handleChanges: reinviteRestoredMeetings },
  ],
  workspaceRouters: [
    messagesRouter,
    meetingsRouter,
    mailboxesRouter,
    templatesRouter,
    sendingDomainsRouter,
  ],
  queues: [urgentMailQueue, mailQueue, inboundMailQueue],
  schedules: [
    {
      name: 'send-alert-digests',
      intervalMs: 15 * millisecondsInSecond,
      runTask: () => sendAlertDigests(),
    },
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
