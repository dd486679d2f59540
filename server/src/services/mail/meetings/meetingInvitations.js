import { differenceBy, groupBy, isEqual, uniqBy } from 'es-toolkit';
import { ConflictError, ValidationError } from '../../../errors.js';
import { Activity } from '../../../models/Activity.js';
import { getVisibleRecord, serializeRecord } from '../../core/access/visibleRecords.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { assertExpectedVersion } from '../../core/records/expectedVersion.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { lockActivityParent, lockEditableParent } from '../../core/timeline/activities.js';
import { queueInvitationMail, queueInvitationMessage } from './invitationMessages.js';

const TIME_FIELDS = ['dueAt', 'endsAt'];
const INVITATION_FIELDS = [...TIME_FIELDS, 'body', 'location', 'guests'];

function hasEnded(meeting) {
  return meeting.endsAt < new Date();
}

function hasPendingInvitation(meeting) {
  return meeting.invitation?.attendees.length > 0 && !hasEnded(meeting);
}

/** @param {object[]} answeredAttendees Those whose response stays valid. */
function listAttendees({ guests }, answeredAttendees = []) {
  const attendees = guests.map((guest) => {
    const email = guest.email.trim().toLowerCase();
    const response = answeredAttendees.find((attendee) => attendee.email === email)?.response;
    return { email, name: guest.name ?? '', response: response ?? null };
  });
  return uniqBy(attendees, ({ email }) => email);
}

export async function saveInvitation(context, { id }, invitation) {
  const [meeting] = await updateRecords(context, Activity, { id }, { invitation });
  return meeting;
}

async function inviteGuests(context, parent, meeting) {
  if (meeting.guests.length === 0) {
    throw new ValidationError('VALIDATION_FAILED', 'guests', 'guests must not be empty');
  }
  if (hasEnded(meeting)) {
    throw new ConflictError('MEETING_ENDED', `Meeting "${meeting.id}" has an endsAt in the past`);
  }

  const invitation = { sequence: 0, attendees: listAttendees(meeting) };
  await queueInvitationMessage(context, parent, meeting, { ...invitation, purpose: 'invite' });
  if (parent.type === 'lead') {
    await publishEvent(context, 'lead_contacted', parent.record);
  }
  return saveInvitation(context, meeting, invitation);
}

/** Emails the meeting's guests once. Later edits of the meeting update their calendars. */
export function sendInvitation(requestContext, meetingId, { expectedVersion } = {}) {
  const entity = findEntity('activities');

  return runInTransaction(requestContext, async (context) => {
    await lockActivityParent(context, meetingId);
    const meeting = await getVisibleRecord(context, entity, meetingId, { lock: true });
    const parent = await lockEditableParent(context, meeting);
    if (meeting.invitation) {
      return serializeRecord(context, entity, meeting);
    }

    assertExpectedVersion(meeting, expectedVersion);
    return serializeRecord(context, entity, await inviteGuests(context, parent, meeting));
  });
}

/** A guest's answer is about a time, so a new time clears the answers. */
export async function updateInvitation(context, { parent, before, after }) {
  const isChanged = (field) => !isEqual(before[field], after[field]);
  const isPast = hasEnded(before) && hasEnded(after);
  if (!before.invitation || isPast || !INVITATION_FIELDS.some(isChanged)) {
    return;
  }

  const previousAttendees = before.invitation.attendees;
  const sequence = before.invitation.sequence + 1;
  const attendees = listAttendees(after, TIME_FIELDS.some(isChanged) ? [] : previousAttendees);
  const removedAttendees = differenceBy(previousAttendees, attendees, ({ email }) => email);
  const recipientsByPurpose = groupBy(attendees, ({ email }) =>
    previousAttendees.some((attendee) => attendee.email === email) ? 'update' : 'invite',
  );

  for (const [purpose, recipients] of Object.entries(recipientsByPurpose)) {
    const invitation = { purpose, sequence, attendees, recipients };
    await queueInvitationMessage(context, parent, after, invitation);
  }
  await queueInvitationMessage(context, parent, before, {
    purpose: 'cancel',
    sequence,
    attendees: removedAttendees,
  });
  await saveInvitation(context, after, { sequence, attendees });
}

/** A change listener, so it also covers a meeting that is deleted with its parent record. */
export async function cancelDeletedMeetings(context, activityEvents) {
  for (const { before: meeting } of activityEvents.filter(({ op }) => op === 'delete')) {
    if (hasPendingInvitation(meeting)) {
      const { sequence, attendees } = meeting.invitation;
      const invitation = { purpose: 'cancel', sequence: sequence + 1, attendees };
      await queueInvitationMail(context, meeting, invitation);
    }
  }
}

/** Only a restored meeting is created with an invitation, which its deletion canceled. */
export async function reinviteRestoredMeetings(context, activityEvents) {
  for (const { after: meeting } of activityEvents.filter(({ op }) => op === 'create')) {
    if (hasPendingInvitation(meeting)) {
      // The cancellation took the next sequence number.
      const sequence = meeting.invitation.sequence + 2;
      const invitation = { sequence, attendees: listAttendees(meeting) };
      await queueInvitationMail(context, meeting, { ...invitation, purpose: 'invite' });
      await saveInvitation(context, meeting, invitation);
    }
  }
}
