import { ValidationError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Stage } from '../../../models/Stage.js';
import { StageChange } from '../../../models/StageChange.js';
import { assertPermission } from '../../core/access/permissions.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  deleteRecords,
  getRecord,
  insertRecord,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { recordOwnerChange, recordStatusChange } from './opportunityEvents.js';
import { getFirstStage } from './stages.js';

function assertLostReason({ status, lostReason }) {
  if (status === 'lost' && !lostReason) {
    throw new ValidationError(
      'REASON_REQUIRED',
      'lostReason',
      'lostReason is required when status is "lost"',
    );
  }
}

function insertStageChange(context, opportunity, fromStage, toStage) {
  return insertRecord(context, StageChange, {
    opportunityId: opportunity.id,
    parentOwnerId: opportunity.ownerId,
    fromStageId: fromStage?.id,
    fromStageName: fromStage?.name,
    toStageId: toStage.id,
    toStageName: toStage.name,
    at: context.editedAt,
    byMemberId: context.actor.member?.id,
  });
}

export async function createOpportunity(context, input) {
  const memberId = context.actor.member?.id ?? null;
  const values = { amount: '0', ownerId: memberId, ...normalizeValues(input) };
  assertLostReason(values);
  if (values.ownerId !== memberId) {
    assertPermission(context, 'opportunities.assign');
  }
  const owner =
    values.ownerId && (await getAssignableMember(context, values.ownerId, 'opportunities.edit'));
  await getRecord(context, Contact, values.contactId);

  const stage = values.stageId
    ? await getRecord(context, Stage, values.stageId)
    : await getFirstStage(context);
  const opportunity = await insertRecord(context, Opportunity, { ...values, stageId: stage.id });
  await insertStageChange(context, opportunity, null, stage);

  const isAssignedToColleague = owner && memberId && owner.id !== memberId;
  if (isAssignedToColleague) {
    await recordOwnerChange(context, opportunity, owner);
  }
  return opportunity;
}

export async function updateOpportunity(context, opportunity, input) {
  const changes = pickChangedValues(opportunity, normalizeValues(input));
  if (changes.status && changes.status !== 'open') {
    changes.closeDate = getWorkspaceDate(context.workspace, context.editedAt);
  }
  // A reason can arrive without its status, when that status lost a conflict.
  const isLost = (changes.status ?? opportunity.status) === 'lost';
  if (!isLost && (changes.status || changes.lostReason)) {
    changes.lostReason = null;
  }

  assertLostReason({ ...opportunity, ...changes });
  const owner =
    changes.ownerId && (await getAssignableMember(context, changes.ownerId, 'opportunities.edit'));
  if (changes.contactId) {
    await getRecord(context, Contact, changes.contactId);
  }
  const nextStage = changes.stageId && (await getRecord(context, Stage, changes.stageId));

  const savedOpportunity = await saveRecordChanges(context, Opportunity, opportunity, changes);

  if ('ownerId' in changes) {
    await recordOwnerChange(context, savedOpportunity, owner);
  }
  if (changes.status) {
    await recordStatusChange(context, savedOpportunity);
  }
  if (nextStage) {
    const previousStage = await getRecord(context, Stage, opportunity.stageId);
    await insertStageChange(context, savedOpportunity, previousStage, nextStage);
    await publishEvent(context, 'stage_changed', savedOpportunity);
  }
  return savedOpportunity;
}

export async function deleteOpportunity(context, opportunity) {
  await deleteRecords(context, Opportunity, { id: opportunity.id });
}
