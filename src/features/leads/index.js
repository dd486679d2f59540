import { t } from 'i18next';
import Handshake from 'lucide-react-native/icons/handshake';
import Users from 'lucide-react-native/icons/users';
import { MERGEABLE_PERSON_FIELDS } from '../../core/people/personFields';
import * as ROUTES from '../../core/routes';
import { SalesTab } from './components/SalesTab';
import { getLeadName } from './leadPresentation';
import { ConvertLeadScreen } from './screens/ConvertLeadScreen';
import { LeadDetailScreen } from './screens/LeadDetailScreen';
import { LeadFormScreen } from './screens/LeadFormScreen';
import { LeadsScreen } from './screens/LeadsScreen';
import strings from './strings.json';
import { LEAD_EVENT_TYPES } from './timelineEvents';

export const leadsFeature = {
  name: 'leads',
  strings,
  screens: [
    {
      name: ROUTES.LEADS,
      component: LeadsScreen,
      permission: 'leads.read',
      tab: { labelKey: 'leads:title', icon: Users },
    },
    { name: ROUTES.LEAD_DETAIL, component: LeadDetailScreen, permission: 'leads.read' },
    { name: ROUTES.LEAD_FORM, component: LeadFormScreen, permission: 'leads.create', isForm: true },
    {
      name: ROUTES.CONVERT_LEAD,
      component: ConvertLeadScreen,
      permission: 'leads.edit',
      isForm: true,
    },
  ],
  dashboardTabs: [{ key: 'sales', labelKey: 'leads:dashboard.tab', component: SalesTab }],
  recordTypes: [
    {
      entity: 'leads',
      parentType: 'lead',
      labelKey: 'leads:lead',
      fieldsKey: 'leads:fields',
      icon: Users,
      getTitle: getLeadName,
      detailScreen: ROUTES.LEAD_DETAIL,
      formScreen: ROUTES.LEAD_FORM,
      listScreen: ROUTES.LEADS,
      buildImportParams: (importId) => ({ filters: { sourceRef: importId } }),
      search: {
        permission: 'leads.read',
        order: 30,
        isPerson: true,
        listDetails: (lead) => [
          t(`leads:statuses.${lead.status}`),
          lead.company || lead.email || lead.phone,
        ],
      },
      merge: {
        command: 'lead-merges',
        hasOtherAddresses: true,
        fields: ['firstName', 'lastName', ...MERGEABLE_PERSON_FIELDS, 'status', 'source'],
      },
    },
    {
      entity: 'lead-conversions',
      labelKey: 'leads:convert.conversion',
      fieldsKey: 'leads:convert.fields',
      icon: Handshake,
      getTitle: getLeadName,
      formScreen: ROUTES.CONVERT_LEAD,
    },
  ],
  timelineEvents: LEAD_EVENT_TYPES,
};
