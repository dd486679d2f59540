import Users from 'lucide-react-native/icons/users';
import { getLeadName } from './leadPresentation';
import { LeadFormScreen } from './screens/LeadFormScreen';
import { LeadsScreen } from './screens/LeadsScreen';
import strings from './strings.json';

export const leadsFeature = {
  name: 'leads',
  strings,
  screens: [
    {
      name: 'Leads',
      component: LeadsScreen,
      permission: 'leads.read',
      tab: { labelKey: 'leads:title', icon: Users },
    },
    { name: 'LeadForm', component: LeadFormScreen, permission: 'leads.create', isForm: true },
  ],
  recordTypes: [
    {
      entity: 'leads',
      parentType: 'lead',
      labelKey: 'leads:lead',
      fieldsKey: 'leads:fields',
      icon: Users,
      getTitle: getLeadName,
      formScreen: 'LeadForm',
    },
  ],
};
