import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import Magnet from 'lucide-react-native/icons/magnet';
import Route from 'lucide-react-native/icons/route';
import { abbreviateName } from '../../utils/names';
import { describeRoutingCondition } from './ruleConditions';

export const LEAD_EVENT_TYPES = [
  {
    type: 'lead_assigned',
    icon: Route,
    tone: 'primary',
    getTitle: ({ ownerName }) =>
      ownerName
        ? t('leads:events.assigned', { name: abbreviateName(ownerName) })
        : t('leads:events.unassigned'),
    getDescription: ({ rule }, customFields) =>
      rule &&
      `${t(`leads:routingModes.${rule.mode}`)} · ${describeRoutingCondition(rule, customFields)}`,
  },
  {
    type: 'lead_status_changed',
    icon: Flag,
    tone: 'info',
    getTitle: ({ status }) => t(`leads:events.statuses.${status}`),
  },
  {
    type: 'lead_captured',
    icon: Magnet,
    tone: 'success',
    getTitle: ({ sourceName, isRepeat }) =>
      t(isRepeat ? 'leads:events.recaptured' : 'leads:events.captured', { name: sourceName }),
  },
];
