import { t } from 'i18next';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { getActivitySummary } from './activityPresentation';
import { ActivityFormScreen } from './screens/ActivityFormScreen';
import strings from './strings.json';

export const activitiesFeature = {
  name: 'activities',
  strings,
  screens: [{ name: 'ActivityForm', component: ActivityFormScreen, isForm: true }],
  recordTypes: [
    {
      entity: 'activities',
      labelKey: 'activities:activity',
      fieldsKey: 'activities:fields',
      icon: StickyNote,
      getTitle: getActivitySummary,
      formScreen: 'ActivityForm',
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
