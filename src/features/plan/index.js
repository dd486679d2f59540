import CreditCard from 'lucide-react-native/icons/credit-card';
import * as ROUTES from '../../core/routes';
import { ReceiptSync } from './components/ReceiptSync';
import { PlanScreen } from './screens/PlanScreen';
import strings from './strings.json';

const permission = 'workspace.manage';

export const planFeature = {
  name: 'plan',
  strings,
  screens: [{ name: ROUTES.PLAN, component: PlanScreen, permission }],
  workspaceComponents: [{ key: 'receiptSync', component: ReceiptSync, permission }],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.PLAN,
      labelKey: 'plan:title',
      descriptionKey: 'plan:description',
      icon: CreditCard,
      permission,
    },
  ],
};
