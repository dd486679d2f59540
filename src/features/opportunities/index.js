import Handshake from 'lucide-react-native/icons/handshake';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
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
      name: 'Pipeline',
      component: PipelineScreen,
      permission: 'opportunities.read',
      tab: { labelKey: 'opportunities:pipeline.title', icon: SquareKanban },
    },
    { name: 'Opportunities', component: OpportunitiesScreen, permission: 'opportunities.read' },
    {
      name: 'OpportunityDetail',
      component: OpportunityDetailScreen,
      permission: 'opportunities.read',
    },
    {
      name: 'OpportunityForm',
      component: OpportunityFormScreen,
      permission: 'opportunities.edit',
      isForm: true,
    },
  ],
  recordTypes: [
    {
      entity: 'opportunities',
      parentType: 'opportunity',
      labelKey: 'opportunities:deal',
      fieldsKey: 'opportunities:fields',
      icon: Handshake,
      getTitle: (opportunity) => opportunity.title,
      detailScreen: 'OpportunityDetail',
      formScreen: 'OpportunityForm',
    },
  ],
  timelineEvents: OPPORTUNITY_EVENT_TYPES,
};
