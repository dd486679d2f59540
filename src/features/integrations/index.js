import { t } from 'i18next';
import Plug from 'lucide-react-native/icons/plug';
import * as ROUTES from '../../core/routes';
import { DeepLinkHandler } from './components/DeepLinkHandler';
import { getProviderName } from './integrationPresentation';
import { ConnectIntegrationScreen } from './screens/ConnectIntegrationScreen';
import { IntegrationDetailScreen } from './screens/IntegrationDetailScreen';
import { IntegrationsScreen } from './screens/IntegrationsScreen';
import { SkippedRecordsScreen } from './screens/SkippedRecordsScreen';
import { StageMappingScreen } from './screens/StageMappingScreen';
import { WriteBackPreviewScreen } from './screens/WriteBackPreviewScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const integrationsFeature = {
  name: 'integrations',
  strings,
  screens: [
    {
      name: ROUTES.INTEGRATIONS,
      component: IntegrationsScreen,
      permission,
      linkHost: 'integrations',
    },
    {
      name: ROUTES.CONNECT_INTEGRATION,
      component: ConnectIntegrationScreen,
      permission,
      isForm: true,
    },
    { name: ROUTES.INTEGRATION_DETAIL, component: IntegrationDetailScreen, permission },
    { name: ROUTES.STAGE_MAPPING, component: StageMappingScreen, permission },
    { name: ROUTES.SKIPPED_RECORDS, component: SkippedRecordsScreen, permission },
    { name: ROUTES.WRITE_BACK_PREVIEW, component: WriteBackPreviewScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.INTEGRATIONS,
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
      detailScreen: ROUTES.INTEGRATION_DETAIL,
    },
  ],
  timelineEvents: [
    {
      type: 'vendor_values_differ',
      icon: Plug,
      tone: 'neutral',
      getTitle: ({ vendorName }) => t('integrations:valuesDiffer', { vendor: vendorName }),
    },
  ],
  workspaceComponents: [{ key: 'deepLinks', component: DeepLinkHandler }],
};
