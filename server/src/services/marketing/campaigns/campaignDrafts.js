import { ConflictError, ValidationError } from '../../../errors.js';
import { Campaign } from '../../../models/Campaign.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import { normalizeValues } from '../../core/records/normalization.js';
import { deleteRecords, insertRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { assertMergeFieldsKnown, CAMPAIGN_MERGE_FIELDS } from '../../mail/templates/mergeFields.js';
import { RECIPIENT_DELETION_TASK } from './recipientBatches.js';
import { normalizeSegment } from './segments.js';

/** Throws ConflictError with `errorCode` unless `campaign.state` is one of `expectedStates`. */
export function assertCampaignState(campaign, expectedStates, errorCode) {
  if (!expectedStates.includes(campaign.state)) {
    throw new ConflictError(
      errorCode,
      `campaign.state must be ${expectedStates.join(' or ')}, received "${campaign.state}"`,
    );
  }
}

function assertContentFieldsKnown({ subject, body }) {
  assertMergeFieldsKnown({ subject, body }, CAMPAIGN_MERGE_FIELDS);
}

export function assertContentSendable({ subject, body }) {
  if (subject.trim() === '') {
    throw new ValidationError('SUBJECT_REQUIRED', 'subject', 'subject must not be blank');
  }
  if (body.trim() === '') {
    throw new ValidationError('BODY_REQUIRED', 'body', 'body must not be blank');
  }
  assertContentFieldsKnown({ subject, body });
}

function normalizeCampaignValues({ segment, ...values }) {
  return { ...normalizeValues(values), ...(segment && { segment: normalizeSegment(segment) }) };
}

export function createCampaign(context, values) {
  assertContentFieldsKnown(values);
  return insertRecord(context, Campaign, normalizeCampaignValues(values));
}

export function updateCampaign(context, campaign, changes) {
  const isRename = Object.keys(changes).every((field) => field === 'name');
  if (!isRename) {
    assertCampaignState(campaign, ['draft'], 'CAMPAIGN_NOT_EDITABLE');
    assertContentFieldsKnown(changes);
  }
  return saveRecordChanges(context, Campaign, campaign, normalizeCampaignValues(changes));
}

export async function deleteCampaign(context, campaign) {
  assertCampaignState(
    campaign,
    ['draft', 'scheduled', 'paused', 'sent', 'failed'],
    'CAMPAIGN_SENDING',
  );

  await deleteRecords(context, Campaign, { id: campaign.id });
  await startBatchTask(context, RECIPIENT_DELETION_TASK, { campaignId: campaign.id });
}
