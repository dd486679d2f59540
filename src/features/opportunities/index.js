import { t } from 'i18next';
import Handshake from 'lucide-react-native/icons/handshake';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import * as ROUTES from '../../core/routes';
import { useOpenColleagueItems, useCompanyOpportunityCount } from './companyHooks';
import { CompanyOpportunities } from './components/CompanyOpportunities';
import { ContactOpportunities } from './components/ContactOpportunities';
import { OpportunitiesScreen } from './screens/OpportunitiesScreen';
import { OpportunityDetailScreen } from './screens/OpportunityDetailScreen';
import { OpportunityFormScreen } from './screens/OpportunityFormScreen';
import { PipelineScreen } from './screens/PipelineScreen';
import strings from './strings.json';
import { OPPORTUNITY_EVENT_TYPES } from './timelineEvents';

export const opportunitiesFeature = {
  name: 'opportunities',
  strings,
  screens: [
    {
      name: ROUTES.PIPELINE,
      component: PipelineScreen,
      permission: 'opportunities.read',
      tab: { labelKey: 'opportunities:pipeline.title', icon: SquareKanban },
    },
    {
      name: ROUTES.OPPORTUNITIES,
      component: OpportunitiesScreen,
      permission: 'opportunities.read',
    },
    {
      name: ROUTES.OPPORTUNITY_DETAIL,
      component: OpportunityDetailScreen,
      permission: 'opportunities.read',
    },
    {
      name: ROUTES.OPPORTUNITY_FORM,
      component: OpportunityFormScreen,
      permission: 'opportunities.edit',
      isForm: true,
    },
  ],
  recordTypes: [
    {
      entity: 'opportunities',
      parentType: 'opportunity',
      labelKey: 'opportunities:opportunity',
      fieldsKey: 'opportunities:fields',
      icon: Handshake,
      getTitle: (opportunity) => opportunity.title,
      detailScreen: ROUTES.OPPORTUNITY_DETAIL,
      formScreen: ROUTES.OPPORTUNITY_FORM,
      listScreen: ROUTES.OPPORTUNITIES,
      search: {
        permission: 'opportunities.read',
        order: 40,
        tone: 'primary',
        listDetails: (opportunity, { formatAmount, contactName }) => [
          t(`opportunities:statuses.${opportunity.status}`),
          formatAmount(opportunity.amount),
          contactName,
        ],
      },
    },
  ],
  timelineEvents: OPPORTUNITY_EVENT_TYPES,
  detailSections: [
    { key: 'opportunities', parentTypes: ['contact'], component: ContactOpportunities },
  ],
  detailTabs: [
    {
      key: 'opportunities',
      parentTypes: ['company'],
      permission: 'contacts.readSummary',
      order: 20,
      labelKey: 'opportunities:title',
      component: CompanyOpportunities,
      useCount: useCompanyOpportunityCount,
    },
  ],
  briefingSources: [
    { key: 'colleagues', parentTypes: ['company'], order: 30, useItems: useOpenColleagueItems },
  ],
  detailActions: [
    {
      parentTypes: ['contact'],
      icon: Handshake,
      labelKey: 'opportunities:contactSection.add',
      screen: ROUTES.OPPORTUNITY_FORM,
      buildParams: ({ id }) => ({ contactId: id }),
      isPrimary: true,
    },
  ],
};
