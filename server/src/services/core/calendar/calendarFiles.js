import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import ICAL from 'ical.js';
import { validate as isUuid } from 'uuid';

const PRODUCT_ID = '-//Tercet//Meetings//EN';
const LINE_BREAK = '\r\n';
const FEED_CHUNK_MEETING_COUNT = 50;

const RESPONSE_BY_PARTICIPATION_STATUS = {
  ACCEPTED: 'accepted',
  DECLINED: 'declined',
  TENTATIVE: 'tentative',
};

function toSingleLine(text) {
  return text.trim().replace(/\p{Cc}+/gu, ', ');
}

export function getMeetingTitle({ body, parentName }) {
  return toSingleLine(body) || (parentName ? `Meeting with ${parentName}` : 'Meeting');
}

function toUtcTime(instant) {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

function addPerson(event, propertyName, { name, email }, parameters = {}) {
  const property = event.addPropertyWithValue(propertyName, `mailto:${email}`);
  for (const [key, value] of Object.entries({ cn: toSingleLine(name || email), ...parameters })) {
    property.setParameter(key, value);
  }
}

function buildEvent(meeting) {
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', meeting.id);
  event.addPropertyWithValue('dtstamp', toUtcTime(Date.now()));
  event.addPropertyWithValue('dtstart', toUtcTime(meeting.dueAt));
  event.addPropertyWithValue('dtend', toUtcTime(meeting.endsAt));
  event.addPropertyWithValue('summary', getMeetingTitle(meeting));
  if (meeting.location) {
    event.addPropertyWithValue('location', toSingleLine(meeting.location));
  }
  if (meeting.parentName) {
    event.addPropertyWithValue('description', toSingleLine(meeting.parentName));
  }
  return event;
}

function serializeCalendar(properties, eventTexts) {
  const calendar = new ICAL.Component('vcalendar');
  const allProperties = { version: '2.0', prodid: PRODUCT_ID, ...properties };
  for (const [name, value] of Object.entries(allProperties)) {
    calendar.addPropertyWithValue(name, value);
  }

  const lines = calendar.toString().split(LINE_BREAK);
  const endLine = lines.pop();
  return [...lines, ...eventTexts, endLine, ''].join(LINE_BREAK);
}

/** A feed can have thousands of meetings, so other requests run between its chunks. */
export async function buildFeedFile(calendarName, meetings) {
  const eventTexts = [];
  for (const meetingChunk of chunk(meetings, FEED_CHUNK_MEETING_COUNT)) {
    eventTexts.push(...meetingChunk.map((meeting) => buildEvent(meeting).toString()));
    await yieldToEventLoop();
  }
  return serializeCalendar({ 'x-wr-calname': toSingleLine(calendarName) }, eventTexts);
}

/**
 * Builds an iTIP message (RFC 5546). A calendar replaces its event of the same UID when `sequence`
 * is higher.
 * @param {{ method: 'REQUEST' | 'CANCEL', sequence: number, organizer: object, attendees: object[] }} invitation
 */
export function buildInvitationFile(meeting, { method, sequence, organizer, attendees }) {
  const event = buildEvent(meeting);
  event.addPropertyWithValue('sequence', sequence);
  event.addPropertyWithValue('status', method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED');
  addPerson(event, 'organizer', organizer);
  for (const attendee of attendees) {
    const partstat = attendee.response?.toUpperCase() ?? 'NEEDS-ACTION';
    addPerson(event, 'attendee', attendee, { role: 'REQ-PARTICIPANT', partstat, rsvp: 'TRUE' });
  }
  return serializeCalendar({ method }, [event.toString()]);
}

/**
 * Reads a guest's answer. Returns null for any other calendar file, and for a malformed one.
 * @returns {{ meetingId: string, sequence: number, email: string, response: string } | null}
 */
export function parseReplyFile(text) {
  try {
    const calendar = new ICAL.Component(ICAL.parse(text));
    const event = calendar.getFirstSubcomponent('vevent');
    const attendee = event.getFirstProperty('attendee');
    const reply = {
      meetingId: event.getFirstPropertyValue('uid'),
      sequence: event.getFirstPropertyValue('sequence') ?? 0,
      email: attendee.getFirstValue().toLowerCase().replace('mailto:', ''),
      response: RESPONSE_BY_PARTICIPATION_STATUS[attendee.getParameter('partstat').toUpperCase()],
    };
    const isReply = calendar.getFirstPropertyValue('method').toUpperCase() === 'REPLY';
    return isReply && reply.response && isUuid(reply.meetingId) ? reply : null;
  } catch {
    return null;
  }
}
