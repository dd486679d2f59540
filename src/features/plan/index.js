import CreditCard from 'lucide-react-native/icons/credit-card';
import * as ROUTES from '../../core/routes';
import { PlanScreen } from './screens/PlanScreen';
import strings from './strings.json';

export const planFeature = {
  name: 'plan',
  strings,
  screens: [{ name: ROUTES.PLAN, component: PlanScreen, permission: 'settings.manage' }],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.PLAN,
      labelKey: 'plan:title',
      descriptionKey: 'plan:description',
      icon: CreditCard,
      permission: 'settings.manage',
    },
  ],
};
