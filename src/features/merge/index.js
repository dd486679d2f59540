import Merge from 'lucide-react-native/icons/merge';
import { t } from 'i18next';
import { MergeRecordsScreen } from './screens/MergeRecordsScreen';
import { MergeValuesScreen } from './screens/MergeValuesScreen';
import strings from './strings.json';

export const mergeFeature = {
  name: 'merge',
  strings,
  screens: [
    { name: 'MergeRecords', component: MergeRecordsScreen, permission: 'records.merge' },
    {
      name: 'MergeValues',
      component: MergeValuesScreen,
      permission: 'records.merge',
      isForm: true,
    },
  ],
  timelineEvents: [
    {
      type: 'record_merged',
      icon: Merge,
      tone: 'neutral',
      getTitle: ({ duplicateName }) => t('merge:event', { name: duplicateName }),
    },
  ],
};
