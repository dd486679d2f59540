import { t } from 'i18next';
import MailX from 'lucide-react-native/icons/mail-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import * as ROUTES from '../../core/routes';
import { MarketingTab } from './components/MarketingTab';
import { CampaignDetailScreen } from './screens/CampaignDetailScreen';
import { CampaignFormScreen } from './screens/CampaignFormScreen';
import { CampaignPreviewScreen } from './screens/CampaignPreviewScreen';
import { CampaignRecipientsScreen } from './screens/CampaignRecipientsScreen';
import { CampaignsScreen } from './screens/CampaignsScreen';
import { SuppressionsScreen } from './screens/SuppressionsScreen';
import strings from './strings.json';
import { CAMPAIGN_EVENT_TYPES } from './timelineEvents';
import { useClickItems } from './useClickItems';

export const campaignsFeature = {
  name: 'campaigns',
  strings,
  screens: [
    {
      name: ROUTES.CAMPAIGNS,
      component: CampaignsScreen,
      permission: 'marketing.read',
      tab: { labelKey: 'campaigns:title', icon: Megaphone },
    },
    { name: ROUTES.CAMPAIGN_DETAIL, component: CampaignDetailScreen, permission: 'marketing.read' },
    {
      name: ROUTES.CAMPAIGN_PREVIEW,
      component: CampaignPreviewScreen,
      permission: 'marketing.read',
    },
    {
      name: ROUTES.CAMPAIGN_RECIPIENTS,
      component: CampaignRecipientsScreen,
      permission: 'marketing.read',
    },
    {
      name: ROUTES.CAMPAIGN_FORM,
      component: CampaignFormScreen,
      permission: 'marketing.edit',
      isForm: true,
    },
    { name: ROUTES.SUPPRESSIONS, component: SuppressionsScreen, permission: 'marketing.read' },
  ],
  menuItems: [
    {
      section: 'marketing',
      screen: ROUTES.CAMPAIGNS,
      labelKey: 'campaigns:title',
      icon: Megaphone,
      permission: 'marketing.read',
    },
  ],
  recordTypes: [
    {
      entity: 'campaigns',
      parentType: 'campaign',
      labelKey: 'campaigns:campaign',
      fieldsKey: 'campaigns:fields',
      icon: Megaphone,
      getTitle: (campaign) => campaign.name,
      detailScreen: ROUTES.CAMPAIGN_DETAIL,
      formScreen: ROUTES.CAMPAIGN_FORM,
    },
    {
      entity: 'campaign-pauses',
      parentType: 'campaign_pause',
      labelKey: 'campaigns:title',
      icon: Megaphone,
      getTitle: () => t('campaigns:pause.title'),
      detailScreen: ROUTES.CAMPAIGNS,
    },
    {
      entity: 'suppressions',
      labelKey: 'campaigns:suppressions.suppression',
      fieldsKey: 'campaigns:suppressions.fields',
      icon: MailX,
      getTitle: (suppression) => suppression.email,
    },
  ],
  dashboardTabs: [
    { key: 'marketing', labelKey: 'campaigns:dashboard.tab', component: MarketingTab },
  ],
  timelineEvents: CAMPAIGN_EVENT_TYPES,
  briefingSources: [
    { key: 'clicks', parentTypes: ['company'], order: 40, useItems: useClickItems },
  ],
};
