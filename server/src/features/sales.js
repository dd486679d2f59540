import { rescoreQueue } from '../queues/rescoreQueue.js';
import { publicFormsRouter } from '../routes/publicFormsRouter.js';
import { salesRouter } from '../routes/salesRouter.js';
import { transferOpenTasks } from '../services/core/timeline/taskTransfer.js';
import { createEmailSource } from '../services/sales/capture/captureSources.js';
import { captureSourceEntity } from '../services/sales/capture/entities.js';
import { receiveLoggedMail } from '../services/sales/capture/loggedMail.js';
import {
  isLeadsMailboxEnabled,
  receiveLeadMail,
  receiveReplyMail,
} from '../services/sales/capture/salesMail.js';
import { DISQUALIFY_BULK_ACTION } from '../services/sales/leads/bulkDisqualification.js';
import { deleteRulesOfCustomField } from '../services/sales/leads/customFieldRules.js';
import {
  leadEntity,
  leadMergeEntity,
  routingRuleEntity,
  scoringRuleEntity,
} from '../services/sales/leads/entities.js';
import { markLeadContacted } from '../services/sales/leads/leads.js';
import {
  leadConversionEntity,
  opportunityEntity,
  stageChangeEntity,
  stageEntity,
} from '../services/sales/opportunities/entities.js';
import {
  removeDeletedParticipants,
  removeRepeatedParticipants,
} from '../services/sales/opportunities/participants.js';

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
  ],
  publicRouters: [publicFormsRouter],
  workspaceRouters: [salesRouter],
  bulkActions: [DISQUALIFY_BULK_ACTION],
  queues: [rescoreQueue],
  eventListeners: [
    { eventName: 'workspace_created', handleEvent: createEmailSource },
    { eventName: 'lead_contacted', handleEvent: markLeadContacted },
    { eventName: 'custom_field_deleted', handleEvent: deleteRulesOfCustomField },
  ],
  changeListeners: [
    { entityNames: ['leads', 'opportunities'], handleChanges: transferOpenTasks },
    { entityNames: ['opportunities'], handleChanges: removeRepeatedParticipants },
    { entityNames: ['contacts'], handleChanges: removeDeletedParticipants },
  ],
  mailboxHandlers: [
    { mailbox: 'leads', handleMail: receiveLeadMail, isEnabled: isLeadsMailboxEnabled },
    { mailbox: 'replies', handleMail: receiveReplyMail },
    { mailbox: 'log', handleMail: receiveLoggedMail },
  ],
};
