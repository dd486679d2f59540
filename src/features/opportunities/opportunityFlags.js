import { millisecondsInDay } from 'date-fns/constants';
import { t } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Moon from 'lucide-react-native/icons/moon';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { getContractSchema } from '../../api/validation';
import { formatDate } from '../../utils/dates';

const QUIET_PERIOD_MS = getContractSchema('OpportunityQuietDays').const * millisecondsInDay;
const SLIP_FLAG_PERIOD_MS = 14 * millisecondsInDay;

/** Returns the time of each parent's latest work. An open task and a system event are not work. */
export function indexLastActivityTimes(activities) {
  const timesByParentId = new Map();
  for (const { parentId, kind, done, event, at, updatedAt } of activities) {
    if (!event && (kind !== 'task' || done)) {
      const time = Date.parse(kind === 'task' ? updatedAt : (at ?? updatedAt));
      timesByParentId.set(parentId, Math.max(time, timesByParentId.get(parentId) ?? 0));
    }
  }
  return timesByParentId;
}

export function getStageEntryTime({ stageEnteredAt, createdAt }) {
  return Date.parse(stageEnteredAt ?? createdAt);
}

export function calculateFlags(opportunity, lastActivityTime, currentTime) {
  const { closeDate, slippedFromDate, slippedAt, hasOpenComplaint } = opportunity;
  const lastWorkTime = Math.max(lastActivityTime ?? 0, getStageEntryTime(opportunity));

  return {
    closeDate,
    hasOpenComplaint,
    isSlipped:
      closeDate > slippedFromDate && currentTime - Date.parse(slippedAt) < SLIP_FLAG_PERIOD_MS,
    isQuiet: currentTime - lastWorkTime > QUIET_PERIOD_MS,
  };
}

/** Returns Pill props for the result of calculateFlags, or for a flagged deal of the review. */
export function listFlagPills(flags, formatAmount) {
  const date = formatDate(flags.closeDate);
  return [
    flags.hasOpenComplaint && {
      icon: LifeBuoy,
      tone: 'danger',
      label: t('opportunities:flags.complaint'),
    },
    flags.isOverdue && {
      icon: CalendarClock,
      tone: 'danger',
      label: t('opportunities:closeDates.overdue', { date }),
    },
    flags.isSlipped && {
      icon: CalendarClock,
      tone: 'warning',
      label: t('opportunities:flags.slipped', { date }),
    },
    flags.reducedAmount && {
      icon: TrendingDown,
      tone: 'warning',
      label: t('opportunities:flags.reduced', { amount: formatAmount(flags.reducedAmount) }),
    },
    flags.isQuiet && { icon: Moon, tone: 'warning', label: t('opportunities:flags.quiet') },
  ].filter(Boolean);
}
