import { minutesInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import { formatDate, formatDateTime, formatTime } from '../../utils/dates';

const TONE_BY_RESPONSE = { accepted: 'success', declined: 'danger', tentative: 'warning' };

/** "10:30 AM – 11:30 AM", with the end's date when it is another day. */
export function formatMeetingHours({ dueAt, endsAt }) {
  const endText = isSameDay(dueAt, endsAt) ? formatTime(endsAt) : formatDateTime(endsAt);
  return `${formatTime(dueAt)} – ${endText}`;
}

export function formatMeetingTime(meeting) {
  return `${formatDate(meeting.dueAt)}, ${formatMeetingHours(meeting)}`;
}

/** Joins `timeText` and the meeting's place on one line. */
export function appendLocation(timeText, { location }) {
  return location ? `${timeText} · ${location.replace(/\n+/g, ', ')}` : timeText;
}

export function formatReminder(minuteCount) {
  if (!minuteCount) {
    return t(minuteCount === 0 ? 'meetings:reminders.atStart' : 'meetings:reminders.none');
  }
  return minuteCount % minutesInHour === 0
    ? t('meetings:reminders.hours', { count: minuteCount / minutesInHour })
    : t('meetings:reminders.minutes', { count: minuteCount });
}

/** Returns Pill props for a guest's answer. */
export function describeResponse({ invitation }, guest) {
  const attendee = invitation?.attendees.find(({ email }) => email === guest.email.toLowerCase());
  const response = attendee ? (attendee.response ?? 'waiting') : 'notInvited';
  return { label: t(`meetings:responses.${response}`), tone: TONE_BY_RESPONSE[response] };
}
