import KeyRound from 'lucide-react-native/icons/key-round';
import Webhook from 'lucide-react-native/icons/webhook';
import * as ROUTES from '../../core/routes';
import { ApiKeyFormScreen } from './screens/ApiKeyFormScreen';
import { ApiKeysScreen } from './screens/ApiKeysScreen';
import { WebhookDetailScreen } from './screens/WebhookDetailScreen';
import { WebhookFormScreen } from './screens/WebhookFormScreen';
import { WebhooksScreen } from './screens/WebhooksScreen';
import strings from './strings.json';
import { getEndpointHost } from './webhookPresentation';

const permission = 'workspace.manage';

export const developersFeature = {
  name: 'developers',
  strings,
  screens: [
    { name: ROUTES.API_KEYS, component: ApiKeysScreen, permission },
    { name: ROUTES.API_KEY_FORM, component: ApiKeyFormScreen, permission, isForm: true },
    { name: ROUTES.WEBHOOKS, component: WebhooksScreen, permission },
    { name: ROUTES.WEBHOOK_DETAIL, component: WebhookDetailScreen, permission },
    { name: ROUTES.WEBHOOK_FORM, component: WebhookFormScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.API_KEYS,
      labelKey: 'developers:keys.title',
      descriptionKey: 'developers:keys.description',
      icon: KeyRound,
      permission,
    },
    {
      section: 'settings',
      screen: ROUTES.WEBHOOKS,
      labelKey: 'developers:webhooks.title',
      descriptionKey: 'developers:webhooks.description',
      icon: Webhook,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'api-keys',
      labelKey: 'developers:keys.singular',
      fieldsKey: 'developers:keys.fields',
      icon: KeyRound,
      getTitle: (apiKey) => apiKey.name,
      detailScreen: ROUTES.API_KEYS,
    },
    {
      entity: 'webhook-endpoints',
      parentType: 'webhook_endpoint',
      labelKey: 'developers:webhooks.singular',
      fieldsKey: 'developers:webhooks.fields',
      icon: Webhook,
      getTitle: getEndpointHost,
      detailScreen: ROUTES.WEBHOOK_DETAIL,
      formScreen: ROUTES.WEBHOOK_FORM,
    },
  ],
};
