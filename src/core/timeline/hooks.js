import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useCanOpenScreen, useFeatureEntries } from '../featureRegistry';

/** Describes the record of an activity. `detailScreen` is absent when the member cannot open it. */
export function useActivityParent({ parentType, parentId, parentName }) {
  const canOpenScreen = useCanOpenScreen();
  const recordType = useFeatureEntries('recordTypes').find(
    (type) => parentType && type.parentType === parentType,
  );
  const record = useCachedRecord(recordType?.entity, parentId);

  return {
    record,
    recordType,
    name: record ? recordType.getTitle(record) : parentName,
    detailScreen: canOpenScreen(recordType?.detailScreen) ? recordType.detailScreen : undefined,
  };
}

export function useActivityEdits() {
  const { member } = useProfile();
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createActivity(values) {
      const localValues = { at: new Date().toISOString(), byMemberId: member.id, done: false };
      return createRecord('activities', values, { localValues });
    },
    updateActivity: (activity, values) => updateRecord('activities', activity, values),
  };
}

/**
 * Returns `deleteActivity(activity)`, which asks for confirmation first.
 * @param {object} [form] The form of the activity's editor, which closes without another question.
 */
export function useActivityDeletion(form) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const confirmAndDelete = useRecordDeletion('activities');

  return (activity) =>
    confirmAndDelete(activity, {
      title: t(`editor.${activity.kind}.deleteTitle`),
      message: t('editor.deleteMessage'),
      successMessage: t(`editor.${activity.kind}.deleted`),
      form,
      onDeleted: form && (() => navigation.goBack()),
    });
}
