import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import * as ROUTES from '../../core/routes';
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
      name: ROUTES.LANDING_PAGES,
      component: LandingPagesScreen,
      permission: 'marketing.read',
      tab: { labelKey: 'landingPages:tab', icon: PanelsTopLeft },
    },
    {
      name: ROUTES.LANDING_PAGE_DETAIL,
      component: LandingPageDetailScreen,
      permission: 'marketing.read',
    },
    {
      name: ROUTES.LANDING_PAGE_PREVIEW,
      component: LandingPagePreviewScreen,
      permission: 'marketing.read',
    },
    {
      name: ROUTES.LANDING_PAGE_FORM,
      component: LandingPageFormScreen,
      permission: 'marketing.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'marketing',
      screen: ROUTES.LANDING_PAGES,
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
      detailScreen: ROUTES.LANDING_PAGE_DETAIL,
      formScreen: ROUTES.LANDING_PAGE_FORM,
    },
  ],
};
