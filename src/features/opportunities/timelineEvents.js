import { t } from 'i18next';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { abbreviateName } from '../../utils/names';
import { APPEARANCE_BY_CLOSED_STATUS } from './opportunityPresentation';

function getAssignmentTitle({ ownerName }) {
  return ownerName
    ? t('opportunities:events.assigned', { name: abbreviateName(ownerName) })
    : t('opportunities:events.unassigned');
}

export const OPPORTUNITY_EVENT_TYPES = [
  {
    type: 'opportunity_won',
    ...APPEARANCE_BY_CLOSED_STATUS.won,
    getTitle: () => t('opportunities:events.won'),
  },
  {
    type: 'opportunity_lost',
    ...APPEARANCE_BY_CLOSED_STATUS.lost,
    getTitle: () => t('opportunities:events.lost'),
  },
  {
    type: 'opportunity_reopened',
    icon: RotateCcw,
    tone: 'info',
    getTitle: () => t('opportunities:events.reopened'),
  },
  {
    type: 'opportunity_assigned',
    icon: UserRoundCheck,
    tone: 'primary',
    getTitle: getAssignmentTitle,
  },
];
