import { t } from 'i18next';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import SquareUser from 'lucide-react-native/icons/square-user';
import UserPlus from 'lucide-react-native/icons/user-plus';

export const CREATION_EVENT_TYPES = [
  {
    type: 'contact_added',
    icon: SquareUser,
    tone: 'neutral',
    getTitle: () => t('contacts:events.contactAdded'),
  },
  {
    type: 'lead_added',
    icon: UserPlus,
    tone: 'primary',
    getTitle: () => t('contacts:events.leadAdded'),
  },
  {
    type: 'opportunity_added',
    icon: Handshake,
    tone: 'success',
    getTitle: () => t('contacts:events.opportunityAdded'),
  },
  {
    type: 'ticket_added',
    icon: LifeBuoy,
    tone: 'info',
    getTitle: () => t('contacts:events.ticketAdded'),
  },
];

/**
 * The server writes no activity when a record is created, so these entries are derived.
 * @param {Record<string, object[]>} recordsByParentType
 */
export function buildCreationActivities(recordsByParentType) {
  return Object.entries(recordsByParentType).flatMap(([parentType, records]) =>
    records.map(({ id, subject, createdAt }) => ({
      id,
      kind: 'note',
      event: { type: `${parentType}_added` },
      body: '',
      parentType,
      parentId: id,
      // A ticket from a summary is not among the cached records.
      parentName: subject,
      at: createdAt,
    })),
  );
}
