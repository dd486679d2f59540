import CreditCard from 'lucide-react-native/icons/credit-card';
import { PlanScreen } from './screens/PlanScreen';
import strings from './strings.json';

export const planFeature = {
  name: 'plan',
  strings,
  screens: [{ name: 'Plan', component: PlanScreen, permission: 'settings.manage' }],
  menuItems: [
    {
      section: 'settings',
      screen: 'Plan',
      labelKey: 'plan:title',
      descriptionKey: 'plan:description',
      icon: CreditCard,
      permission: 'settings.manage',
    },
  ],
};
