import { ConflictError } from '../../../errors.js';
import { Lead } from '../../../models/Lead.js';
import { isOwnerVisible } from '../../core/access/visibility.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { removeRepeatedAddresses } from '../../core/people/personAddresses.js';
import { buildEnrichment } from '../../core/people/personEnrichment.js';
import { findEmailConflict } from '../../core/people/personLookup.js';
import { mergeNestedChanges } from '../../core/records/fieldEdits.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import { pickChangedValues, saveRecordChanges } from '../../core/records/recordStore.js';
import { moveToTrash } from '../../core/trash/trashing.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { addCompanyChanges } from '../../customers/companies/companyLinks.js';
import { findDirectAssignment, recordAssignment } from './leadAssignment.js';
import {
  assertLeadHasName,
  assertLeadIdentifiable,
  buildNewLeadValues,
  insertLeads,
  scoreAndRouteLeads,
} from './leadCreation.js';
import {
  assertDisqualifyReason,
  assertStatusTransition,
  getImpliedLeadValues,
} from './leadStatus.js';
import { calculateScore, loadScoringRules } from './scoring.js';

/** The error names the existing lead only to a member who may read it. */
async function assertEmailsUnused(context, values) {
  const conflict = await findEmailConflict(context, Lead, values);
  if (!conflict) {
    return;
  }

  const { field, email, record: existingLead } = conflict;
  const message = `A lead with email "${email}" already exists`;
  const isVisible = isOwnerVisible(context, 'leads.readAll', existingLead.ownerId);
  const detail = { field, message, recordId: isVisible ? existingLead.id : undefined };
  throw new ConflictError('DUPLICATE_LEAD', message, [detail]);
}

async function insertRoutedLead(context, values) {
  await assertEmailsUnused(context, values);
  const assignment = await findDirectAssignment(context, values);

  const drafts = await scoreAndRouteLeads(context, [{ values, assignment }]);
  const [lead] = await insertLeads(context, drafts);
  return lead;
}

export async function createLead(context, input) {
  const values = buildNewLeadValues(input);
  assertLeadHasName(values);
  return insertRoutedLead(context, values);
}

/** A capture needs no name, also when a member's forward caused it. */
export function createCapturedLead(context, input) {
  return insertRoutedLead(context, buildNewLeadValues(input));
}

export async function updateLead(context, lead, input) {
  const values = removeRepeatedAddresses(normalizeRecordValues(Lead, input), lead);
  const changes = pickChangedValues(lead, values);
  if (changes.status) {
    assertStatusTransition(lead.status, changes.status);
  }
  const isDisqualified = (changes.status ?? lead.status) === 'disqualified';
  if (!isDisqualified && (changes.disqualifyReason || lead.disqualifyReason)) {
    changes.disqualifyReason = null;
  }

  const nextLead = { ...lead, ...mergeNestedChanges(lead, changes) };
  if (context.actor.type !== 'system' && (lead.lastName || lead.company)) {
    assertLeadHasName(nextLead);
  }
  assertLeadIdentifiable(nextLead);
  assertDisqualifyReason(nextLead);
  await assertEmailsUnused(context, { ...changes, id: lead.id });
  const owner =
    changes.ownerId && (await getAssignableMember(context, changes.ownerId, 'leads.edit'));

  const savedLead = await saveLeadChanges(context, lead, changes);

  if ('ownerId' in changes) {
    await recordAssignment(context, savedLead, { owner });
  }
  return savedLead;
}

/** Adds outside data to a locked lead: it fills blanks, adds addresses and overwrites nothing. */
export async function enrichLead(context, lead, input) {
  const { changes } = await buildEnrichment(context, Lead, lead, input);
  return Object.keys(changes).length > 0 ? updateLead(context, lead, changes) : lead;
}

/** Rescores and saves validated changes. */
export async function saveScoredChanges(context, lead, input) {
  const changes = await addCompanyChanges(context, Lead, lead, input);
  const nextLead = { ...lead, ...mergeNestedChanges(lead, changes) };
  const scoreChanges = pickChangedValues(
    lead,
    calculateScore(nextLead, await loadScoringRules(context)),
  );
  return saveRecordChanges(context, Lead, lead, {
    ...getImpliedLeadValues(changes),
    ...changes,
    ...scoreChanges,
  });
}

/** Like saveScoredChanges, and puts a status change on the timeline. */
export async function saveLeadChanges(context, lead, changes) {
  const savedLead = await saveScoredChanges(context, lead, changes);

  if (changes.status) {
    await addTimelineEvent(
      context,
      { type: 'lead', record: savedLead },
      {
        event: { type: 'lead_status_changed', status: savedLead.status },
        body: savedLead.status === 'disqualified' ? savedLead.disqualifyReason : '',
      },
    );
    await publishEvent(context, 'lead_status_changed', savedLead);
  }
  return savedLead;
}

export async function markLeadContacted(context, lead) {
  if (lead.status === 'new') {
    await saveLeadChanges(context, lead, { status: 'contacted' });
  }
}

export async function deleteLead(context, lead) {
  await moveToTrash(context, Lead, lead);
}
