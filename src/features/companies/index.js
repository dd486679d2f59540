import Building from 'lucide-react-native/icons/building-complex';
import * as ROUTES from '../../core/routes';
import { CompaniesScreen } from './screens/CompaniesScreen';
import strings from './strings.json';

export const companiesFeature = {
  name: 'companies',
  strings,
  screens: [{ name: ROUTES.COMPANIES, component: CompaniesScreen, permission: 'contacts.read' }],
  menuItems: [
    {
      section: 'sales',
      screen: ROUTES.COMPANIES,
      labelKey: 'companies:title',
      icon: Building,
      permission: 'contacts.read',
    },
  ],
  recordTypes: [
    {
      entity: 'companies',
      parentType: 'company',
      labelKey: 'companies:company',
      fieldsKey: 'companies:fields',
      icon: Building,
      getTitle: (company) => company.name,
    },
  ],
};
