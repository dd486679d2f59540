import { t } from 'i18next';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import * as ROUTES from '../../core/routes';
import { getActivitySummary } from '../../core/timeline/activityPresentation';
import { ActivityFormScreen } from './screens/ActivityFormScreen';
import strings from './strings.json';

export const activitiesFeature = {
  name: 'activities',
  strings,
  screens: [{ name: ROUTES.ACTIVITY_FORM, component: ActivityFormScreen, isForm: true }],
  recordTypes: [
    {
      entity: 'activities',
      labelKey: 'activities:activity',
      fieldsKey: 'activities:fields',
      icon: StickyNote,
      openRecordIcon: SquareCheckBig,
      getTitle: getActivitySummary,
      formScreen: ROUTES.ACTIVITY_FORM,
    },
  ],
  timelineEvents: [
    {
      type: 'conflict',
      icon: GitCompareArrows,
      tone: 'warning',
      getTitle: () => t('activities:conflict.title'),
    },
  ],
};
