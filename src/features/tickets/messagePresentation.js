import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Zap from 'lucide-react-native/icons/zap';
import { getDeliveryState } from '../messages/deliveryPresentation';

/** @typedef {import('../../api/schema').components['schemas']['TicketMessage']} TicketMessage */

/** The timeline events that a thread shows between its messages. */
export const THREAD_EVENT_ICONS = {
  record_merged: Merge,
  ticket_split_from: Split,
  ticket_split_to: Split,
};

const BUBBLE_COLORS = {
  received: {
    background: 'surface',
    border: 'border',
    text: 'textPrimary',
    detail: 'textTertiary',
    accent: 'primary',
  },
  sent: { background: 'primary', text: 'onPrimary', accent: 'onPrimary' },
  failed: { background: 'dangerContainer', text: 'textPrimary', accent: 'danger' },
  note: { background: 'warningContainer', text: 'textPrimary', accent: 'warning' },
  automated: { background: 'neutralContainer', text: 'textSecondary', accent: 'neutral' },
};

/** Returns theme colour names. @param {TicketMessage} message */
export function getBubbleColors(message) {
  const { direction, deliveryStatus, mail } = message;
  if (direction === 'internal') {
    return BUBBLE_COLORS.note;
  }
  if (deliveryStatus === 'failed' && getDeliveryState(message) !== 'cancelled') {
    return BUBBLE_COLORS.failed;
  }
  if (mail?.isAutomated) {
    return BUBBLE_COLORS.automated;
  }
  return direction === 'in' ? BUBBLE_COLORS.received : BUBBLE_COLORS.sent;
}

/** Returns `{ icon, label }` for a note or an automated email. @param {TicketMessage} message */
export function getBubbleHeading({ direction, mail }) {
  if (direction === 'internal') {
    return { icon: Lock, label: t('tickets:thread.internalNote') };
  }
  if (mail?.isAutomated) {
    const keys = [mail.templateKind, 'other'].map((kind) => `tickets:thread.automated.${kind}`);
    return { icon: Zap, label: t(keys) };
  }
  return undefined;
}
