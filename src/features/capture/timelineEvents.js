import { t } from 'i18next';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';

export const CONSENT_EVENT_TYPES = [
  { type: 'consent_granted', icon: MailCheck, tone: 'success' },
  { type: 'consent_requested', icon: Send, tone: 'neutral' },
  { type: 'consent_confirmed', icon: MailCheck, tone: 'success' },
].map((eventType) => ({ ...eventType, getTitle: () => t(`capture:events.${eventType.type}`) }));
