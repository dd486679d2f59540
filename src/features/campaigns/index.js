import MailX from 'lucide-react-native/icons/mail-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { MarketingTab } from './components/MarketingTab';
import { CampaignDetailScreen } from './screens/CampaignDetailScreen';
import { CampaignFormScreen } from './screens/CampaignFormScreen';
import { CampaignPreviewScreen } from './screens/CampaignPreviewScreen';
import { CampaignRecipientsScreen } from './screens/CampaignRecipientsScreen';
import { CampaignsScreen } from './screens/CampaignsScreen';
import { SuppressionsScreen } from './screens/SuppressionsScreen';
import strings from './strings.json';
import { CAMPAIGN_EVENT_TYPES } from './timelineEvents';

export const campaignsFeature = {
  name: 'campaigns',
  strings,
  screens: [
    {
      name: 'Campaigns',
      component: CampaignsScreen,
      permission: 'marketing.read',
      tab: { labelKey: 'campaigns:title', icon: Megaphone },
    },
    { name: 'CampaignDetail', component: CampaignDetailScreen, permission: 'marketing.read' },
    { name: 'CampaignPreview', component: CampaignPreviewScreen, permission: 'marketing.read' },
    {
      name: 'CampaignRecipients',
      component: CampaignRecipientsScreen,
      permission: 'marketing.read',
    },
    {
      name: 'CampaignForm',
      component: CampaignFormScreen,
      permission: 'marketing.edit',
      isForm: true,
    },
    { name: 'Suppressions', component: SuppressionsScreen, permission: 'marketing.read' },
  ],
  menuItems: [
    {
      section: 'marketing',
      screen: 'Campaigns',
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
      detailScreen: 'CampaignDetail',
      formScreen: 'CampaignForm',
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
};
