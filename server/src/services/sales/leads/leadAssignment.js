import { pick } from 'es-toolkit';
import { assertPermission } from '../../core/access/permissions.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { getLeadName } from '../../core/people/personNames.js';
import { routeLead, saveAssignmentTimes } from './routing.js';

/**
 * Chooses the owner of a new, scored lead. The caller must pass the result to recordAssignment.
 * @returns {Promise<{ owner: object, rule?: object } | null>} Null leaves the lead unassigned.
 */
export async function chooseAssignment(context, lead) {
  const { member } = context.actor;

  if (lead.ownerId) {
    if (lead.ownerId !== member?.id) {
      assertPermission(context, 'leads.assign');
    }
    return { owner: await getAssignableMember(context, lead.ownerId, 'leads.edit') };
  }
  if (member?.role === 'rep') {
    return { owner: member };
  }
  return routeLead(context, lead);
}

export function buildAssignmentEvent({ owner, rule }) {
  return {
    type: 'lead_assigned',
    ownerName: owner?.displayName ?? null,
    rule: rule ? pick(rule, ['id', 'mode', 'conditionField', 'conditionValue']) : null,
  };
}

/** Puts the assignment on the lead's timeline, notifies the owner and advances the round robin. */
export async function recordAssignment(context, lead, assignment) {
  const event = buildAssignmentEvent(assignment);
  const notification = {
    kind: 'lead_assigned',
    title: getLeadName(lead),
    parentType: 'lead',
    parentId: lead.id,
  };

  await addTimelineEvent(context, { type: 'lead', record: lead }, { event });
  await notifyMember(context, lead.ownerId, notification);
  if (assignment.rule) {
    await saveAssignmentTimes(context, [assignment]);
  }
}
