import Plug from 'lucide-react-native/icons/plug';
import { DeepLinkHandler } from './components/DeepLinkHandler';
import { getProviderName } from './integrationPresentation';
import { ConnectIntegrationScreen } from './screens/ConnectIntegrationScreen';
import { IntegrationDetailScreen } from './screens/IntegrationDetailScreen';
import { IntegrationsScreen } from './screens/IntegrationsScreen';
import { SkippedRecordsScreen } from './screens/SkippedRecordsScreen';
import { StageMappingScreen } from './screens/StageMappingScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const integrationsFeature = {
  name: 'integrations',
  strings,
  screens: [
    { name: 'Integrations', component: IntegrationsScreen, permission, linkHost: 'integrations' },
    { name: 'ConnectIntegration', component: ConnectIntegrationScreen, permission, isForm: true },
    { name: 'IntegrationDetail', component: IntegrationDetailScreen, permission },
    { name: 'StageMapping', component: StageMappingScreen, permission },
    { name: 'SkippedRecords', component: SkippedRecordsScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'Integrations',
      labelKey: 'integrations:title',
      descriptionKey: 'integrations:description',
      icon: Plug,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'integrations',
      parentType: 'integration',
      labelKey: 'integrations:integration',
      icon: Plug,
      getTitle: (integration) => getProviderName(integration.provider),
      detailScreen: 'IntegrationDetail',
    },
  ],
  workspaceComponents: [{ key: 'deepLinks', component: DeepLinkHandler }],
};
