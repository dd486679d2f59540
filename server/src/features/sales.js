import { millisecondsInMinute } from 'date-fns/constants';
import { rescoreQueue } from '../queues/rescoreQueue.js';
import { confirmationsRouter } from '../routes/confirmationsRouter.js';
import { publicFormsRouter } from '../routes/publicFormsRouter.js';
import { publicQuotesRouter } from '../routes/publicQuotesRouter.js';
import { quotesRouter } from '../routes/quotesRouter.js';
import { salesRouter } from '../routes/salesRouter.js';
import { transferOpenTasks } from '../services/core/timeline/taskTransfer.js';
import { CONFIRMATION_PRECONDITION } from '../services/sales/capture/consentConfirmation.js';
import { createEmailSource } from '../services/sales/capture/captureSources.js';
import { captureSourceEntity } from '../services/sales/capture/entities.js';
import { receiveLoggedMail } from '../services/sales/capture/loggedMail.js';
import {
  isLeadsMailboxEnabled,
  receiveLeadMail,
  receiveReplyMail,
} from '../services/sales/capture/salesMail.js';
import { DISQUALIFY_BULK_ACTION } from '../services/sales/leads/bulkDisqualification.js';
import {
  leadEntity,
  leadMergeEntity,
  routingRuleEntity,
  scoringRuleEntity,
} from '../services/sales/leads/entities.js';
import { markLeadContacted } from '../services/sales/leads/leads.js';
import { rescoreIfFieldIsScored } from '../services/sales/leads/scoringRules.js';
import {
  leadConversionEntity,
  opportunityEntity,
  pipelineEntity,
  stageChangeEntity,
  stageEntity,
} from '../services/sales/opportunities/entities.js';
import {
  removeDeletedParticipants,
  removeRepeatedParticipants,
} from '../services/sales/opportunities/participants.js';
import { markComplaintChanges } from '../services/sales/opportunities/opportunityFlags.js';
import { insertPipelineMovements } from '../services/sales/opportunities/pipelineMovements.js';
import { STAGE_DELETION_TASK } from '../services/sales/opportunities/stageDeletion.js';
import { productEntity } from '../services/sales/products/entities.js';
import { quoteEntity } from '../services/sales/quotes/entities.js';
import { expireQuotes, QUOTE_EXPIRY_TASK } from '../services/sales/quotes/quoteExpiry.js';
import { targetEntity } from '../services/sales/targets/entities.js';

export const salesFeature = {
  entities: [
    leadEntity,
    leadMergeEntity,
    leadConversionEntity,
    scoringRuleEntity,
    routingRuleEntity,
    captureSourceEntity,
    stageEntity,
    opportunityEntity,
    stageChangeEntity,
    pipelineEntity,
    targetEntity,
    productEntity,
    quoteEntity,
  ],
  publicRouters: [confirmationsRouter, publicFormsRouter, publicQuotesRouter],
  workspaceRouters: [salesRouter, quotesRouter],
  bulkActions: [DISQUALIFY_BULK_ACTION],
  batchTasks: [STAGE_DELETION_TASK, QUOTE_EXPIRY_TASK],
  queues: [rescoreQueue],
  schedules: [
    { name: 'expire-quotes', intervalMs: 15 * millisecondsInMinute, runTask: expireQuotes },
  ],
  eventListeners: [
    { eventName: 'workspace_created', handleEvent: createEmailSource },
    { eventName: 'lead_contacted', handleEvent: markLeadContacted },
    { eventName: 'options_renamed', handleEvent: rescoreIfFieldIsScored },
  ],
  changeListeners: [
    { entityNames: ['opportunities'], handleChanges: insertPipelineMovements },
    { entityNames: ['tickets'], handleChanges: markComplaintChanges },
    { entityNames: ['leads', 'opportunities'], handleChanges: transferOpenTasks },
    { entityNames: ['opportunities'], handleChanges: removeRepeatedParticipants },
    { entityNames: ['contacts'], handleChanges: removeDeletedParticipants },
  ],
  mailPreconditions: [CONFIRMATION_PRECONDITION],
  mailboxHandlers: [
    { mailbox: 'leads', handleMail: receiveLeadMail, isEnabled: isLeadsMailboxEnabled },
    { mailbox: 'replies', handleMail: receiveReplyMail },
    { mailbox: 'log', handleMail: receiveLoggedMail },
  ],
};
