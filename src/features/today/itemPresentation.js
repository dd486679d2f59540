import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';
import { getActivitySummary } from '../../core/timeline/activityPresentation';
import { formatDuration, formatTime } from '../../utils/dates';

const COLOR_BY_REASON = {
  overdue: 'danger',
  notes: 'primary',
  reply: 'info',
  newLead: 'success',
  due: 'neutral',
  quiet: 'warning',
};

/** The first pattern that a task's text matches lists its actions, best first. */
const TASK_ACTION_RULES = [
  { pattern: /\b(call|phone|ring)\b/i, actionNames: ['call', 'email'] },
  { pattern: /\b(text|sms|whatsapp|message)\b/i, actionNames: ['message', 'email'] },
  { pattern: /\b(e-?mail|send|reply|write to)\b/i, actionNames: ['email'] },
  { pattern: /\b(confirm|remind)\b/i, actionNames: ['message', 'email'] },
  { pattern: /\b(follow[ -]up|check in)\b/i, actionNames: ['call', 'email'] },
];

const ACTION_NAMES_BY_REASON = {
  notes: ['notes'],
  reply: ['reply'],
  newLead: ['call', 'email'],
  quiet: ['plan'],
};

/** Lists the names of the actions that suit an item, best first. */
export function listPreferredActionNames({ reason, activity }) {
  if (activity?.kind !== 'task') {
    return [...ACTION_NAMES_BY_REASON[reason], 'open'];
  }
  const rule = TASK_ACTION_RULES.find(({ pattern }) => pattern.test(activity.body));
  return [...(rule?.actionNames ?? []), 'complete'];
}

export function joinDetails(details) {
  return [...new Set(details.filter(Boolean))].join(' · ');
}

function describeParent({ parentType, parent: { name, record }, companyName }, formatAmount) {
  const isOpportunity = parentType === 'opportunity' && record;
  return joinDetails([name, isOpportunity ? formatAmount(record.amount) : companyName]);
}

function describeContent({ reason, activity, score, time }, person, { currentTime, formatAmount }) {
  const duration = formatDuration(currentTime - time);
  const title = person.parent.name;

  switch (reason) {
    case 'newLead':
      return { title, detail: t('today:details.newLead', { score, duration }) };
    case 'reply':
      return {
        title: activity.mail.name || person.name || title,
        detail: joinDetails([t('today:details.reply', { duration }), activity.mail.subject]),
      };
    case 'quiet':
      return {
        title,
        detail: t('today:details.quiet', {
          count: Math.max(0, differenceInCalendarDays(currentTime, time)),
        }),
      };
    default:
      return { title: getActivitySummary(activity), detail: describeParent(person, formatAmount) };
  }
}

/**
 * Returns the `title`, `detail`, `reasonLabel` and `tone` of an item.
 * @param {import('./dayPlan').DayItem} item
 * @param {object} person The result of useActivityPerson.
 * @param {{ currentTime: number, formatAmount: Function }} options
 */
export function describeItem(item, person, options) {
  const { reason, time } = item;
  return {
    ...describeContent(item, person, options),
    reasonLabel: reason === 'due' ? formatTime(time) : t(`today:reasons.${reason}`),
    tone: COLOR_BY_REASON[reason],
  };
}
