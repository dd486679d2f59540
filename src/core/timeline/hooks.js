import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useCachedRecords } from '../../sync/useRecordList';
import { useCanOpenScreen, useParentRecordType } from '../featureRegistry';
import { useRolesByPermission } from '../members/hooks';
import { listRecordReaders } from '../members/recordReaders';

/** Describes the record of an activity. `detailScreen` is absent when the member cannot open it. */
export function useActivityParent({ parentType, parentId, parentName }) {
  const canOpenScreen = useCanOpenScreen();
  const recordType = useParentRecordType(parentType);
  const record = useCachedRecord(recordType?.entity, parentId);

  return {
    record,
    recordType,
    name: record ? recordType.getTitle(record) : parentName,
    detailScreen: canOpenScreen(recordType?.detailScreen) ? recordType.detailScreen : undefined,
  };
}

/** Lists the teammates who can read the record of an activity. */
export function useMentionableMembers(parent) {
  const { member } = useProfile();
  const members = useCachedRecords('members');
  const rolesByPermission = useRolesByPermission();
  const { record, recordType } = useActivityParent(parent);
  const access = { entity: recordType?.entity, ownerId: record?.ownerId };

  return listRecordReaders(members, rolesByPermission, access).filter(({ id }) => id !== member.id);
}

/** The values that the server gives a new activity. */
export function buildLocalActivityValues(member) {
  return { at: new Date().toISOString(), byMemberId: member.id, done: false };
}

export function useActivityEdits() {
  const { member } = useProfile();
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createActivity(values) {
      return createRecord('activities', values, { localValues: buildLocalActivityValues(member) });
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
