import { t } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Voicemail from 'lucide-react-native/icons/voicemail';

/** @typedef {import('../../api/schema').components['schemas']['Activity']} Activity */

const MAX_SUMMARY_LENGTH = 120;

export const MESSAGE_KINDS = ['text', 'whatsapp'];

export const APPEARANCE_BY_OUTCOME = {
  connected: { icon: PhoneCall, tone: 'success' },
  voicemail: { icon: Voicemail, tone: 'neutral' },
  no_answer: { icon: PhoneMissed, tone: 'neutral' },
  wrong_number: { icon: PhoneOff, tone: 'danger' },
};

export const APPEARANCE_BY_VARIANT = {
  ...APPEARANCE_BY_OUTCOME,
  meeting: { icon: CalendarClock, tone: 'primary' },
  text: { icon: MessageSquare, tone: 'info' },
  whatsapp: { icon: MessageCircle, tone: 'success' },
  note: { icon: StickyNote, tone: 'warning' },
  call: { icon: Phone, tone: 'success' },
  sentEmail: { icon: Mail, tone: 'info' },
  unsentEmail: { icon: Mail, tone: 'neutral' },
  receivedEmail: { icon: MailOpen, tone: 'info' },
  openTask: { icon: SquareCheckBig, tone: 'primary' },
  completedTask: { icon: SquareCheckBig, tone: 'success' },
  unknownEvent: { icon: Info, tone: 'neutral' },
};

function getVariant({ event, kind, outcome, done, direction, deliveryStatus }) {
  if (event) {
    return 'unknownEvent';
  }
  if (kind === 'task') {
    return done ? 'completedTask' : 'openTask';
  }
  if (direction === 'in') {
    return 'receivedEmail';
  }
  if (kind === 'email') {
    return deliveryStatus === 'sent' ? 'sentEmail' : 'unsentEmail';
  }
  return outcome ?? kind;
}

/**
 * Returns the icon, tone, title and text of a timeline entry.
 * @param {Activity} activity
 * @param {import('../featureRegistry').TimelineEventType[]} eventTypes
 * @param {object[]} customFields
 */
export function describeActivity(activity, eventTypes, customFields) {
  const { event, body } = activity;
  const eventType = eventTypes.find(({ type }) => type === event?.type);
  if (eventType) {
    const { icon, tone, getTitle, getDescription } = eventType;
    return {
      icon,
      tone,
      title: getTitle(event),
      text: body || getDescription?.(event, customFields),
    };
  }

  const variant = getVariant(activity);
  return {
    ...APPEARANCE_BY_VARIANT[variant],
    title: t(`activities:titles.${variant}`),
    text: body,
  };
}

/** @param {Activity} activity */
export function getActivitySummary({ kind, body = '' }) {
  const [firstLine] = body.trim().split('\n', 1);
  return firstLine.slice(0, MAX_SUMMARY_LENGTH) || t(`activities:kinds.${kind}`);
}

export function getFollowUpText(name) {
  return t(name ? 'activities:editor.followUpTaskWithName' : 'activities:editor.followUpTask', {
    name,
  });
}
