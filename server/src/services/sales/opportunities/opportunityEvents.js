import { addTimelineEvent } from '../../core/timeline/activities.js';
import { notifyMember } from '../../core/notifications/notifications.js';

const EVENT_TYPE_BY_STATUS = {
  won: 'opportunity_won',
  lost: 'opportunity_lost',
  open: 'opportunity_reopened',
};

/** Puts the event on the opportunity's timeline and notifies the owner. */
async function recordEvent(context, opportunity, { event, body }) {
  await addTimelineEvent(context, { type: 'opportunity', record: opportunity }, { event, body });
  await notifyMember(context, opportunity.ownerId, {
    kind: event.type,
    title: opportunity.title,
    parentType: 'opportunity',
    parentId: opportunity.id,
  });
}

export function recordStatusChange(context, opportunity) {
  return recordEvent(context, opportunity, {
    event: { type: EVENT_TYPE_BY_STATUS[opportunity.status] },
    body: opportunity.lostReason ?? '',
  });
}

export function buildAssignmentEvent({ owner }) {
  return { type: 'opportunity_assigned', ownerName: owner?.displayName ?? null };
}

export function recordOwnerChange(context, opportunity, owner) {
  return recordEvent(context, opportunity, { event: buildAssignmentEvent({ owner }) });
}
