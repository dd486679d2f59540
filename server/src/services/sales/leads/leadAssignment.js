import { pick } from 'es-toolkit';
import { findOwningMember, getActorRole } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { addTimelineEvents } from '../../core/timeline/activities.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { getLeadName } from '../../core/people/personNames.js';

/**
 * Returns the assignment of a new lead to the owner that it names, else to the rep who creates it.
 * @returns {Promise<{ owner: object } | null>} Null leaves the lead to the routing rules.
 */
export async function findDirectAssignment(context, lead) {
  const member = findOwningMember(context);

  if (lead.ownerId) {
    if (lead.ownerId !== member?.id) {
      assertPermission(context, 'leads.assign');
    }
    return { owner: await getAssignableMember(context, lead.ownerId, 'leads.edit') };
  }
  if (member && getActorRole(context) === 'rep') {
    return { owner: member };
  }
  return null;
}

export function buildAssignmentEvent({ owner, rule }) {
  return {
    type: 'lead_assigned',
    ownerName: owner?.displayName ?? null,
    rule: rule ? pick(rule, ['id', 'mode', 'conditionField', 'conditionValue']) : null,
  };
}

/**
 * Puts each assignment on its lead's timeline and notifies the owner.
 * @param {{ lead: object, assignment: object }[]} assignedLeads
 */
export async function recordAssignments(context, assignedLeads) {
  const events = assignedLeads.map(({ lead, assignment }) => ({
    record: lead,
    event: buildAssignmentEvent(assignment),
  }));
  await addTimelineEvents(context, 'lead', events);

  for (const { lead } of assignedLeads) {
    await notifyMember(context, lead.ownerId, {
      kind: 'lead_assigned',
      title: getLeadName(lead),
      parentType: 'lead',
      parentId: lead.id,
    });
  }
}

export function recordAssignment(context, lead, assignment) {
  return recordAssignments(context, [{ lead, assignment }]);
}
