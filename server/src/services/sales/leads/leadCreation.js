import { ValidationError } from '../../../errors.js';
import { Lead } from '../../../models/Lead.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { removeRepeatedAddresses } from '../../core/people/personAddresses.js';
import { getLeadName } from '../../core/people/personNames.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import { insertRecords } from '../../core/records/recordStore.js';
import { linkPeopleToCompanies } from '../../customers/companies/companyLinks.js';
import { recordAssignments } from './leadAssignment.js';
import { assertDisqualifyReason } from './leadStatus.js';
import { routeLeads } from './routing.js';
import { calculateScore, loadScoringRules } from './scoring.js';

/**
 * A lead that is not stored yet.
 * @typedef {object} LeadDraft
 * @property {object} values The result of buildNewLeadValues.
 * @property {{ owner: object, rule?: object } | null} [assignment] Sets the owner, and goes on the
 *   timeline. Without one, `values.ownerId` is stored as it is.
 */

/** The rule for what a member types. A captured or imported lead can lack both fields. */
export function assertLeadHasName(lead) {
  if (!lead.lastName && !lead.company) {
    throw new ValidationError('LEAD_NAME_REQUIRED', 'lastName', 'lastName or company is required');
  }
}

export function assertLeadIdentifiable(lead) {
  if (!getLeadName(lead)) {
    throw new ValidationError(
      'LEAD_NAME_REQUIRED',
      'lastName',
      'One of firstName, lastName, company, email and phone is required',
    );
  }
}

/** Applies the defaults and the checks that need no query. */
export function buildNewLeadValues(input) {
  const values = removeRepeatedAddresses({
    source: 'manual',
    status: 'new',
    ownerId: null,
    tags: [],
    customFields: {},
    ...normalizeRecordValues(Lead, input),
  });
  assertLeadIdentifiable(values);
  assertDisqualifyReason(values);
  return values;
}

/**
 * Links the drafts to companies, scores them, and routes those without an owner.
 * @param {LeadDraft[]} drafts
 * @param {object} [routingContext] Its transaction holds the routing lock until it ends.
 * @returns {Promise<LeadDraft[]>}
 */
export async function scoreAndRouteLeads(context, drafts, routingContext = context) {
  const unlinkedLeads = drafts.map((draft) => draft.values);
  const leads = await linkPeopleToCompanies(context, Lead, unlinkedLeads);
  const scoringRules = await loadScoringRules(context);
  const scoredDrafts = leads.map((lead, index) => ({
    values: { ...lead, ...calculateScore(lead, scoringRules) },
    assignment: drafts[index].assignment,
  }));

  const unownedDrafts = scoredDrafts.filter((draft) => !draft.assignment && !draft.values.ownerId);
  if (unownedDrafts.length > 0) {
    const unownedLeads = unownedDrafts.map((draft) => draft.values);
    const assignments = await routeLeads(routingContext, unownedLeads);
    for (const [index, draft] of unownedDrafts.entries()) {
      draft.assignment = assignments[index];
    }
  }
  return scoredDrafts;
}

/** @param {LeadDraft[]} drafts The result of scoreAndRouteLeads. */
export async function insertLeads(context, drafts) {
  const inputs = drafts.map(({ values, assignment }) =>
    assignment ? { ...values, ownerId: assignment.owner.id } : values,
  );
  const leads = await insertRecords(context, Lead, inputs);

  const assignedLeads = drafts.flatMap(({ assignment }, index) =>
    assignment ? { lead: leads[index], assignment } : [],
  );
  await recordAssignments(context, assignedLeads);

  for (const lead of leads) {
    await publishEvent(context, 'lead_created', lead);
  }
  return leads;
}
