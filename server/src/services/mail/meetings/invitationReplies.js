import { Activity } from '../../../models/Activity.js';
import { getMeetingTitle, parseReplyFile } from '../../core/calendar/calendarFiles.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecord } from '../../core/records/recordStore.js';
import { saveInvitation } from './meetingInvitations.js';

const CALENDAR_CONTENT_TYPES = ['text/calendar', 'application/ics'];
const MAX_REPLY_BYTE_COUNT = 100_000;

/** Only the guest's own mail answers for the guest. */
function findReply({ attachments, author }) {
  return attachments
    .filter(({ contentType }) => CALENDAR_CONTENT_TYPES.includes(contentType))
    .filter(({ content }) => content.length <= MAX_REPLY_BYTE_COUNT)
    .map(({ content }) => parseReplyFile(content.toString()))
    .find((reply) => reply && reply.email === author.address);
}

/**
 * Records a guest's answer on its meeting, unless it answers an earlier version of the invitation.
 * @param {import('../parsing/mailParsing.js').ParsedMail} mail
 * @returns {Promise<object | null>} The meeting, or null when `mail` is no guest's answer.
 */
export async function applyInvitationReply(context, mail) {
  const reply = findReply(mail);
  const meeting =
    reply && (await findRecord(context, Activity, { id: reply.meetingId }, { lock: true }));
  const attendee = meeting?.invitation?.attendees.find(({ email }) => email === reply.email);
  if (!attendee) {
    return null;
  }

  const { sequence, attendees } = meeting.invitation;
  const { response } = reply;
  if (reply.sequence < sequence || attendee.response === response) {
    return meeting;
  }

  await saveInvitation(context, meeting, {
    sequence,
    attendees: attendees.map((entry) => (entry === attendee ? { ...entry, response } : entry)),
  });
  await notifyResponsibleMembers(
    context,
    { memberIds: [meeting.assigneeId, meeting.parentOwnerId], permission: 'leads.assign' },
    {
      kind: `meeting_${response}`,
      title: truncateName(`${attendee.name || attendee.email}: ${getMeetingTitle(meeting)}`),
      parentType: meeting.parentType,
      parentId: meeting.parentId,
    },
  );
  return meeting;
}
