import { t } from 'i18next';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleX from 'lucide-react-native/icons/circle-x';
import Trophy from 'lucide-react-native/icons/trophy';
import { formatDate, getTodayInTimeZone } from '../../utils/dates';

/** @typedef {import('../../api/schema').components['schemas']['Opportunity']} Opportunity */

export const APPEARANCE_BY_CLOSED_STATUS = {
  won: { icon: Trophy, tone: 'success' },
  lost: { icon: CircleX, tone: 'danger' },
};

/** @param {Opportunity} opportunity */
export function isPastCloseDate({ status, closeDate }, timeZone) {
  return status === 'open' && closeDate < getTodayInTimeZone(timeZone);
}

/** Returns the Pill props for an opportunity's close date. */
export function describeCloseDate(opportunity, timeZone) {
  const { status } = opportunity;
  const date = formatDate(opportunity.closeDate);

  if (isPastCloseDate(opportunity, timeZone)) {
    return {
      icon: Calendar,
      tone: 'danger',
      label: t('opportunities:closeDates.overdue', { date }),
    };
  }
  return {
    icon: Calendar,
    ...APPEARANCE_BY_CLOSED_STATUS[status],
    label: t(`opportunities:closeDates.${status}`, { date }),
  };
}
