import { t } from 'i18next';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Handshake from 'lucide-react-native/icons/handshake';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { formatDateTime } from '../../utils/dates';
import { formatRate } from '../../utils/numbers';
import { labelMergeFields } from '../templates/templatePresentation';
import { describeSegment } from './segments';

/** @typedef {import('../../api/schema').components['schemas']['Campaign']} Campaign */

export const APPEARANCE_BY_STATE = {
  draft: { icon: Pencil, tone: 'neutral' },
  scheduled: { icon: CalendarClock, tone: 'info' },
  sending: { icon: Send, tone: 'primary' },
  paused: { icon: CirclePause, tone: 'warning' },
  sent: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

export const APPEARANCE_BY_STAT = {
  sent: { icon: Send, tone: 'neutral' },
  delivered: { icon: MailCheck, tone: 'success' },
  opened: { icon: MailOpen, tone: 'primary' },
  clicked: { icon: MousePointerClick, tone: 'info' },
  converted: { icon: Handshake, tone: 'success' },
  bounced: { icon: MailX, tone: 'danger' },
  hardBounced: { icon: MailX, tone: 'danger' },
  softBounced: { icon: MailWarning, tone: 'warning' },
  complained: { icon: ShieldAlert, tone: 'danger' },
  unsubscribed: { icon: BellOff, tone: 'warning' },
  skipped: { icon: CircleSlash, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

const TIME_FIELD_BY_STAT = {
  delivered: 'sentAt',
  hardBounced: 'bouncedAt',
  softBounced: 'bouncedAt',
};

export function describeSubject(subject) {
  return labelMergeFields(subject) || t('campaigns:noSubject');
}

/** When the campaign went or goes out, and to whom. A draft's time is only a plan. */
export function describeDelivery({ state, startedAt, scheduledAt, segment }) {
  const sendTime = state === 'scheduled' ? scheduledAt : startedAt;
  return [sendTime && formatDateTime(sendTime), describeSegment(segment)]
    .filter(Boolean)
    .join(' · ');
}

/** Skipped recipients get no message, so they are no part of the progress. */
export function getSendProgress({ stats, recipientCount, skippedCount, failedCount }) {
  return { processedCount: stats.sent + failedCount, totalCount: recipientCount - skippedCount };
}

/** @param {import('../../api/schema').components['schemas']['CampaignResults']} results */
export function listRateMetrics(results) {
  return ['openRate', 'clickRate', 'conversionRate'].map((rateName) => ({
    label: t(`campaigns:rates.${rateName}`),
    value: formatRate(results[rateName]),
  }));
}

/** Returns when `stat` happened to the recipient. Skipped and failed recipients have no time. */
export function getRecipientEventTime(recipient, stat) {
  return recipient[TIME_FIELD_BY_STAT[stat] ?? `${stat}At`];
}
