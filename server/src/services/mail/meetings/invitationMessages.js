import { buildInvitationFile, getMeetingTitle } from '../../core/calendar/calendarFiles.js';
import { truncateName } from '../../core/records/normalization.js';
import { listInboxAddresses } from '../mailboxes/ownAddresses.js';
import { assertNoOwnInbox } from '../messages/memberMessages.js';
import { buildAddressing, queueMessage } from '../messages/outgoingMessages.js';
import { queueMail } from '../outgoing/outgoingMail.js';
import { buildSalesSender } from '../outgoing/senders.js';

const WORDING_BY_PURPOSE = {
  invite: { method: 'REQUEST', prefix: 'Invitation', verb: 'invites you to a meeting' },
  update: { method: 'REQUEST', prefix: 'Updated invitation', verb: 'changed this meeting' },
  cancel: { method: 'CANCEL', prefix: 'Canceled', verb: 'canceled this meeting' },
};

function formatMeetingTime({ timeZone }, { dueAt, endsAt }) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  }).formatRange(dueAt, endsAt);
}

function buildInvitationContent({ workspace, actor }, meeting, { purpose, sequence, attendees }) {
  const { method, prefix, verb } = WORDING_BY_PURPOSE[purpose];
  const sender = buildSalesSender(workspace, actor.member);
  const organizer = { name: sender.name, email: sender.address };
  const title = getMeetingTitle(meeting);
  const body = [formatMeetingTime(workspace, meeting), meeting.location].filter(Boolean).join('\n');

  return {
    subject: truncateName(`${prefix}: ${title}`),
    body,
    text: `${sender.name} ${verb}.\n\n${title}\n${body}`,
    icalEvent: {
      method,
      content: buildInvitationFile(meeting, { method, sequence, organizer, attendees }),
    },
  };
}

/**
 * Emails a calendar file to `attendees`, as a message on the meeting's record. The organizer is the
 * workspace's reply address, to which calendar apps send the guests' answers.
 * @param {{ purpose: keyof WORDING_BY_PURPOSE, sequence: number, attendees: object[] }} invitation
 * @param {object[]} [invitation.recipients] Limits the email to some of `attendees`.
 */
export async function queueInvitationMessage(context, parent, meeting, invitation) {
  const { attendees, recipients = attendees } = invitation;
  if (recipients.length === 0) {
    return;
  }
  const addresses = recipients.map(({ email }) => email);
  assertNoOwnInbox('guests', addresses, await listInboxAddresses(context));

  await queueMessage(context, parent, {
    ...buildInvitationContent(context, meeting, invitation),
    recipient: recipients[0],
    mailDetails: { otherTo: addresses.slice(1), isCustomRecipient: true },
  });
}

/** The email belongs to no record, because the meeting's record can be deleted with the meeting. */
export async function queueInvitationMail(context, meeting, invitation) {
  const { workspace, actor } = context;
  const [{ name, email: address }, ...otherAttendees] = invitation.attendees;
  const otherTo = otherAttendees.map(({ email }) => email);
  const { subject, text, icalEvent } = buildInvitationContent(context, meeting, invitation);

  await queueMail(context, {
    from: buildSalesSender(workspace, actor.member),
    ...buildAddressing(workspace, { name, address, otherTo, cc: [] }),
    subject,
    text,
    icalEvent,
  });
}
