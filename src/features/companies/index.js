import Building from 'lucide-react-native/icons/building-complex';
import * as ROUTES from '../../core/routes';
import { CompanyPeople } from './components/CompanyPeople';
import { CompanySection } from './components/CompanySection';
import { CompaniesScreen } from './screens/CompaniesScreen';
import { CompanyDetailScreen } from './screens/CompanyDetailScreen';
import { CompanyFormScreen } from './screens/CompanyFormScreen';
import strings from './strings.json';
import { useCompanyPeopleCount } from './useCompanyPeople';

export const companiesFeature = {
  name: 'companies',
  strings,
  screens: [
    { name: ROUTES.COMPANIES, component: CompaniesScreen, permission: 'companies.read' },
    { name: ROUTES.COMPANY_DETAIL, component: CompanyDetailScreen, permission: 'companies.read' },
    {
      name: ROUTES.COMPANY_FORM,
      component: CompanyFormScreen,
      permission: 'companies.tag',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'customers',
      screen: ROUTES.COMPANIES,
      labelKey: 'companies:title',
      icon: Building,
      permission: 'companies.read',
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
      detailScreen: ROUTES.COMPANY_DETAIL,
      formScreen: ROUTES.COMPANY_FORM,
      listScreen: ROUTES.COMPANIES,
      search: {
        permission: 'companies.read',
        order: 10,
        sort: 'name',
        tone: 'info',
        listDetails: (company) => [company.domain, company.phone],
      },
      merge: {
        command: 'company-merges',
        fields: ['name', 'domain', 'phone', 'address', 'ownerId'],
      },
    },
  ],
  detailSections: [
    { key: 'company', parentTypes: ['lead', 'contact', 'ticket'], component: CompanySection },
  ],
  detailTabs: [
    {
      key: 'people',
      parentTypes: ['company'],
      order: 10,
      labelKey: 'companies:people.title',
      component: CompanyPeople,
      useCount: useCompanyPeopleCount,
    },
  ],
};
