import { NotFoundError, ValidationError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Stage } from '../../../models/Stage.js';
import { findOwningMember } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  getRecord,
  insertRecords,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { moveToTrash } from '../../core/trash/trashing.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import {
  addContactCompanyChange,
  addContactCompanyIds,
} from '../../customers/companies/companyLinks.js';
import { recordOwnerChange, recordStatusChange } from './opportunityEvents.js';
import { buildSlipChanges } from './opportunityFlags.js';
import { assertParticipantsExist, normalizeParticipants } from './participants.js';
import { insertStageChanges } from './stageChanges.js';
import { isStageRetained, listStages } from './stages.js';

function assertLostReason({ status, lostReason }) {
  if (status === 'lost' && !lostReason) {
    throw new ValidationError(
      'REASON_REQUIRED',
      'lostReason',
      'lostReason is required when status is "lost"',
    );
  }
}

function normalizeOpportunityValues(input) {
  const values = normalizeRecordValues(Opportunity, input);
  const { participants } = values;
  return participants ? { ...values, participants: normalizeParticipants(participants) } : values;
}

/** Applies the defaults and the checks that need no query. */
export function buildNewOpportunityValues(input) {
  const values = { amount: '0', ...normalizeOpportunityValues(input) };
  assertLostReason(values);
  return values;
}

function getInitialStage(stages, { stageId }) {
  const stage = stageId ? stages.find(({ id }) => id === stageId) : stages.find(isStageRetained);
  if (!stage) {
    throw new NotFoundError(`Stage "${stageId}" does not exist`);
  }
  return stage;
}

/**
 * Inserts the opportunities, each with its first stage change. The caller checks their owners.
 * @param {object[]} valueSets Results of buildNewOpportunityValues that set the same fields.
 * @param {string | null} creatorId The member whom the stage changes name.
 */
export async function insertOpportunities(context, valueSets, creatorId) {
  const stages = await listStages(context);
  const inputs = (await addContactCompanyIds(context, valueSets)).map((values) => ({
    ...values,
    stageId: getInitialStage(stages, values).id,
  }));
  const opportunities = await insertRecords(context, Opportunity, inputs);

  const moves = opportunities.map((opportunity) => ({
    opportunity,
    toStage: getInitialStage(stages, opportunity),
  }));
  await insertStageChanges(context, moves, creatorId);
  return opportunities;
}

export async function createOpportunity(context, input) {
  const memberId = context.actor.member?.id ?? null;
  const defaultOwnerId = findOwningMember(context)?.id ?? null;
  const values = buildNewOpportunityValues({ ownerId: defaultOwnerId, ...input });
  if (values.ownerId !== defaultOwnerId) {
    assertPermission(context, 'opportunities.assign');
  }
  const owner =
    values.ownerId && (await getAssignableMember(context, values.ownerId, 'opportunities.edit'));
  await getRecord(context, Contact, values.contactId);
  await assertParticipantsExist(context, values.participants);

  const [opportunity] = await insertOpportunities(context, [values], memberId);

  const isAssignedToOtherMember = owner && context.actor.type !== 'system' && owner.id !== memberId;
  if (isAssignedToOtherMember) {
    await recordOwnerChange(context, opportunity, owner);
  }
  return opportunity;
}

/** Closing sets the close date to the day of the edit, and reopening restores the planned one. */
export function getImpliedOpportunityValues(context, opportunity, { status }) {
  if (!status) {
    return {};
  }

  const closeDate =
    status === 'open'
      ? (opportunity.plannedCloseDate ?? opportunity.closeDate)
      : getWorkspaceDate(context.workspace, context.editedAt);
  return status === 'lost' ? { closeDate } : { closeDate, lostReason: null };
}

export async function updateOpportunity(context, opportunity, input) {
  const changes = pickChangedValues(opportunity, normalizeOpportunityValues(input));
  if (changes.status) {
    const { closeDate } = getImpliedOpportunityValues(context, opportunity, changes);
    const plannedCloseDate = opportunity.plannedCloseDate ?? opportunity.closeDate;
    changes.plannedCloseDate = changes.status === 'open' ? null : plannedCloseDate;
    if (!input.closeDate) {
      changes.closeDate = closeDate;
    }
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
  await assertParticipantsExist(context, changes.participants);
  const nextStage = changes.stageId && (await getRecord(context, Stage, changes.stageId));

  const linkedChanges = await addContactCompanyChange(context, opportunity, changes);
  const savedOpportunity = await saveRecordChanges(context, Opportunity, opportunity, {
    ...linkedChanges,
    ...buildSlipChanges(context, opportunity, changes),
  });

  if ('ownerId' in changes) {
    await recordOwnerChange(context, savedOpportunity, owner);
  }
  if (changes.status) {
    await recordStatusChange(context, savedOpportunity);
  }
  if (nextStage) {
    const previousStage = await getRecord(context, Stage, opportunity.stageId);
    await insertStageChanges(context, [
      { opportunity: savedOpportunity, fromStage: previousStage, toStage: nextStage },
    ]);
    await publishEvent(context, 'stage_changed', {
      ...savedOpportunity,
      pipelineId: nextStage.pipelineId,
    });
  }
  if (changes.status === 'won' || changes.status === 'lost') {
    const { pipelineId } = await getRecord(context, Stage, savedOpportunity.stageId);
    const eventName = changes.status === 'won' ? 'deal_won' : 'deal_lost';
    await publishEvent(context, eventName, { ...savedOpportunity, pipelineId });
  }
  return savedOpportunity;
}

export async function deleteOpportunity(context, opportunity) {
  await moveToTrash(context, Opportunity, opportunity);
}
