import { Router } from 'express';
import * as controller from '../controllers/meetingsController.js';
import { requirePermission } from '../middleware/authentication.js';

export const meetingsRouter = Router()
  .post('/activities/:id/invitation', requirePermission('contacts.edit'), controller.sendInvitation)
  .get('/me/calendar-feed', controller.getCalendarFeedStatus)
  .post('/me/calendar-feed', controller.createCalendarFeed)
  .delete('/me/calendar-feed', controller.deleteCalendarFeed);

export const calendarFeedsRouter = Router().get(
  '/public/calendars/:token/meetings.ics',
  controller.downloadCalendarFeed,
);
