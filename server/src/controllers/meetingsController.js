import * as calendarFeeds from '../services/core/calendar/calendarFeeds.js';
import * as meetingInvitations from '../services/mail/meetings/meetingInvitations.js';
import { sendData } from './responses.js';

export async function sendInvitation({ context, params, body }, response) {
  sendData(response, await meetingInvitations.sendInvitation(context, params.id, body));
}

export async function getCalendarFeedStatus({ context }, response) {
  sendData(response, await calendarFeeds.getCalendarFeedStatus(context));
}

export async function createCalendarFeed({ context }, response) {
  sendData(response, await calendarFeeds.createCalendarFeed(context));
}

export async function deleteCalendarFeed({ context }, response) {
  await calendarFeeds.deleteCalendarFeed(context);
  sendData(response, { isActive: false });
}

export async function downloadCalendarFeed({ params }, response) {
  const calendarFile = await calendarFeeds.renderCalendarFeed(params.token);
  response.type('text/calendar').set('Cache-Control', 'private, no-store').send(calendarFile);
}
