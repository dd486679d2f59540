import { yupResolver } from '@hookform/resolvers/yup';
import { addHours } from 'date-fns/addHours';
import { isToday } from 'date-fns/isToday';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { t } from 'i18next';
import { mixed, object, string } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';
import { toDate } from '../../utils/dates';
import { formatReminder } from './meetingPresentation';

const DEFAULT_START_HOUR = 10;
const DEFAULT_REMINDER_MINUTES = 15;
const REMINDER_MINUTE_COUNTS = [null, 5, 15, 30, 60, 120, 1440];

export const meetingResolver = yupResolver(
  object({
    body: buildRequiredTextRule('Name').trim(),
    parent: mixed().required(() => t('meetings:editor.parentRequired')),
    location: buildOptionalTextRule('ActivityFields.location').trim(),
    endsAt: string().test({
      message: () => t('meetings:editor.endsTooEarly'),
      test: (endsAt, { parent: values }) => Date.parse(endsAt) > Date.parse(values.dueAt),
    }),
  }),
);

/** A meeting starts at the next full hour, or in the morning when `date` is another day. */
export function getNewMeetingValues({ parentType, parentId, date }) {
  const start =
    date && !isToday(toDate(date))
      ? setHours(toDate(date), DEFAULT_START_HOUR)
      : addHours(startOfHour(new Date()), 1);

  return {
    body: '',
    parent: parentId ? { parentType, parentId } : null,
    dueAt: start.toISOString(),
    endsAt: addHours(start, 1).toISOString(),
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
  };
}

/** The place and the guest that follow from the person behind the meeting's record. */
export function getPersonValues({ name = '', email, address }) {
  return { location: address?.replace(/\n+/g, ', ') ?? '', guests: email ? [{ name, email }] : [] };
}

export function getMeetingFormValues(meeting) {
  const { body, parentType, parentId, dueAt, endsAt, location, guests, reminderMinutes } = meeting;
  return {
    body,
    parent: { parentType, parentId },
    dueAt,
    endsAt,
    location: location ?? '',
    guests,
    reminderMinutes,
  };
}

export function listReminderOptions(currentMinuteCount) {
  const minuteCounts = new Set([...REMINDER_MINUTE_COUNTS, currentMinuteCount]);
  return [...minuteCounts].map((value) => ({ value, label: formatReminder(value) }));
}

/** A meeting that starts when another ends does not overlap it. */
export function listOverlappingMeetings(meetings, { id, dueAt, endsAt }) {
  return meetings.filter(
    (other) =>
      other.id !== id &&
      Date.parse(other.dueAt) < Date.parse(endsAt) &&
      Date.parse(other.endsAt) > Date.parse(dueAt),
  );
}
