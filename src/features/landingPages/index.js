import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import { LandingPageDetailScreen } from './screens/LandingPageDetailScreen';
import { LandingPageFormScreen } from './screens/LandingPageFormScreen';
import { LandingPagePreviewScreen } from './screens/LandingPagePreviewScreen';
import { LandingPagesScreen } from './screens/LandingPagesScreen';
import strings from './strings.json';

export const landingPagesFeature = {
  name: 'landingPages',
  strings,
  screens: [
    {
      name: 'LandingPages',
      component: LandingPagesScreen,
      permission: 'marketing.read',
      tab: { labelKey: 'landingPages:tab', icon: PanelsTopLeft },
    },
    { name: 'LandingPageDetail', component: LandingPageDetailScreen, permission: 'marketing.read' },
    {
      name: 'LandingPagePreview',
      component: LandingPagePreviewScreen,
      permission: 'marketing.read',
    },
    {
      name: 'LandingPageForm',
      component: LandingPageFormScreen,
      permission: 'marketing.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'marketing',
      screen: 'LandingPages',
      labelKey: 'landingPages:title',
      icon: PanelsTopLeft,
      permission: 'marketing.read',
    },
  ],
  recordTypes: [
    {
      entity: 'landing-pages',
      parentType: 'landing_page',
      labelKey: 'landingPages:landingPage',
      fieldsKey: 'landingPages:fields',
      icon: PanelsTopLeft,
      getTitle: (page) => page.title,
      detailScreen: 'LandingPageDetail',
      formScreen: 'LandingPageForm',
    },
  ],
};
