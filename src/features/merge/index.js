import Merge from 'lucide-react-native/icons/merge';
import { t } from 'i18next';
import * as ROUTES from '../../core/routes';
import { MergeRecordsScreen } from './screens/MergeRecordsScreen';
import { MergeValuesScreen } from './screens/MergeValuesScreen';
import strings from './strings.json';

function defineMergeAction(parentType, entity) {
  return {
    parentTypes: [parentType],
    icon: Merge,
    labelKey: 'merge:detailAction',
    screen: ROUTES.MERGE_RECORDS,
    buildParams: ({ id }) => ({ entity, id }),
  };
}

export const mergeFeature = {
  name: 'merge',
  strings,
  screens: [
    { name: ROUTES.MERGE_RECORDS, component: MergeRecordsScreen, permission: 'records.merge' },
    {
      name: ROUTES.MERGE_VALUES,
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
  detailActions: [defineMergeAction('lead', 'leads'), defineMergeAction('contact', 'contacts')],
};
