import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import { getEnumValues } from '../../api/validation';
import { formatDuration, formatTimeAgo } from '../../utils/dates';
import { getDueHours, TICKET_PRIORITIES, TICKET_STATUSES } from './ticketRules';

const DUE_WARNING_MS = 60 * 60_000;

export const STATUS_TONES = {
  new: 'info',
  open: 'primary',
  pending: 'warning',
  resolved: 'success',
};

export const PRIORITY_TONES = { urgent: 'danger', high: 'warning', normal: 'info', low: 'neutral' };

/** The server assigns the number, so an unsent ticket has none. */
export function formatTicketNumber({ number }) {
  return number ? t('tickets:number', { number }) : undefined;
}

/** Returns the `label`, `color` and `icon` for the time to a ticket's due time. */
export function describeDueTime(ticket, currentTime) {
  const { status, dueAt, resolvedAt, pausedAt, isDueTimeUnknown } = ticket;
  if (status === 'resolved') {
    const label = t('tickets:due.resolved', { age: formatTimeAgo(resolvedAt) });
    return { label, color: 'textTertiary', icon: CircleCheck };
  }
  if (pausedAt && status === 'pending') {
    return { label: t('tickets:due.paused'), color: 'textTertiary', icon: CirclePause };
  }
  if (pausedAt || isDueTimeUnknown) {
    return { label: t('tickets:due.unknown'), color: 'textTertiary', icon: Clock };
  }

  const remainingMs = Date.parse(dueAt) - currentTime;
  const duration = formatDuration(Math.abs(remainingMs));
  if (remainingMs < 0) {
    return { label: t('tickets:due.overdue', { duration }), color: 'danger', icon: Clock };
  }
  const color = remainingMs < DUE_WARNING_MS ? 'warning' : 'textTertiary';
  return { label: t('tickets:due.remaining', { duration }), color, icon: Clock };
}

/** A ticket cannot return to "new". */
export function listStatusOptions(currentStatus) {
  return TICKET_STATUSES.filter((status) => status !== 'new' || currentStatus === 'new').map(
    (value) => ({
      value,
      label: t(`tickets:statuses.${value}`),
      description: t(`tickets:statusDescriptions.${value}`),
    }),
  );
}

/** With `workspace`, each option shows its hours. */
export function listPriorityOptions(workspace) {
  return TICKET_PRIORITIES.map((value) => ({
    value,
    label: t(`tickets:priorities.${value}`),
    detail: workspace && t('tickets:due.target', { count: getDueHours(workspace)[value] }),
  }));
}

export function listTypeOptions() {
  return getEnumValues('TicketType').map((value) => ({
    value,
    label: t(`tickets:types.${value}`),
  }));
}
