import Merge from 'lucide-react-native/icons/merge';
import { t } from 'i18next';
import { findParentDeclaration } from '../../api/parentDeclarations';
import * as ROUTES from '../../core/routes';
import { DuplicateSuggestion } from './components/DuplicateSuggestion';
import { DuplicatesScreen } from './screens/DuplicatesScreen';
import { MergeRecordsScreen } from './screens/MergeRecordsScreen';
import { MergeValuesScreen } from './screens/MergeValuesScreen';
import strings from './strings.json';

export const mergeFeature = {
  name: 'merge',
  strings,
  screens: [
    { name: ROUTES.DUPLICATES, component: DuplicatesScreen, permission: 'records.merge' },
    { name: ROUTES.MERGE_RECORDS, component: MergeRecordsScreen, permission: 'records.merge' },
    {
      name: ROUTES.MERGE_VALUES,
      component: MergeValuesScreen,
      permission: 'records.merge',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'customers',
      screen: ROUTES.DUPLICATES,
      labelKey: 'merge:suggestions.title',
      icon: Merge,
      permission: 'records.merge',
    },
  ],
  detailSections: [
    {
      key: 'duplicateSuggestion',
      component: DuplicateSuggestion,
      parentTypes: ['lead', 'contact'],
      permission: 'records.merge',
      // A record that has not synced is unknown to the server.
      isAvailable: (record) => record.version !== undefined,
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
  detailActions: [
    {
      isAvailable: (_record, recordType) => Boolean(recordType?.merge),
      icon: Merge,
      labelKey: 'merge:detailAction',
      screen: ROUTES.MERGE_RECORDS,
      buildParams: ({ id }, parentType) => ({
        entity: findParentDeclaration(parentType).entity,
        id,
      }),
    },
  ],
};
