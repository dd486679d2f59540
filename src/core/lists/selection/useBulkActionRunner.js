import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useMemo } from 'react';
import { getContractSchema } from '../../../api/validation';
import { useDialogs, useFeedback } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useRecordType } from '../../featureRegistry';
import { useAssignableMemberOptions } from '../../members/hooks';
import * as ROUTES from '../../routes';
import { useTagLookup } from '../filters/fieldHooks';
import { startBulkJob } from './api';

const MAX_NAME_LENGTH = getContractSchema('Name').maxLength;

// Both functions resolve to true once the change is under way, and to false when the user cancels.

async function applyToRecords({ recordType, sync, feedback, bulkContext }, action, records) {
  const { entity, labelKey, getTitle } = recordType;
  const count = records.length;
  const countText = t(`${entity}:count`, { count });
  const [subject, noun] =
    count === 1 ? [getTitle(records[0]), t(labelKey)] : [countText, countText];
  const change = await action.chooseChange({ ...bulkContext, count, subject, noun, records });
  if (!change) {
    return false;
  }

  // A sync can change the records while the sheet is open.
  const applicableRecords = records
    .map((record) => sync.getRecordView(entity).getRecord(record.id))
    .filter((record) => record && (change.isApplicable?.(record) ?? true));
  const queueEdit = (edits, record) =>
    change.queueEdit?.(edits, entity, record) ??
    edits.updateRecord(entity, record, change.action.values);
  await sync.edits.groupEdits((edits) =>
    Promise.all(applicableRecords.map((record) => queueEdit(edits, record))),
  );

  const skippedCount = count - applicableRecords.length;
  if (skippedCount > 0) {
    feedback.showWarning(t('lists:selection.skipped', { count: skippedCount, subject: countText }));
  } else {
    const services = { edits: sync.edits, feedback };
    const undoAction = change.buildUndoAction?.(services, entity, applicableRecords);
    feedback.showSuccess(change.successMessage, undoAction);
  }
  return true;
}

async function applyAsJob({ recordType, sync, navigation, bulkContext }, action, selection) {
  const { count } = selection;
  const subject = t(`${recordType.entity}:count`, { count });
  const change = await action.chooseChange({ ...bulkContext, count, subject, noun: subject });
  const confirmJob = () =>
    bulkContext.dialogs.confirmAction({
      title: t('lists:jobs.confirmTitle', { name: change.name }),
      message: t('lists:jobs.confirmMessage'),
      confirmLabel: t('lists:jobs.start'),
      tone: 'primary',
    });
  if (!change || !(change.isConfirmed || (await confirmJob()))) {
    return false;
  }

  await sync.requestSync();
  await startBulkJob(sync.api, selection.draft.id, {
    name: [...change.name].slice(0, MAX_NAME_LENGTH).join(''),
    action: change.action,
    addedIds: selection.pickedRecords.map(({ id }) => id),
    excludedIds: selection.excludedIds,
    expectedCount: count,
  });
  navigation.navigate(ROUTES.BULK_JOBS);
  return true;
}

/**
 * Returns `applyToRecords(action, records)`, which works offline, and `applyToSelection(action,
 * selection)`. The result keeps its identity when a record changes.
 */
export function useBulkActionRunner(entity) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const feedback = useFeedback();
  const sync = useWorkspaceSync();
  const ownerOptions = useAssignableMemberOptions(entity);
  const listTags = useTagLookup(entity);
  const recordType = useRecordType(entity);

  return useMemo(() => {
    const listRecords = (name) => sync.getRecordView(name).records;
    const bulkContext = { dialogs, recordType, ownerOptions, listTags, listRecords };
    const context = { recordType, sync, feedback, navigation, bulkContext };

    return {
      applyToRecords: (action, records) => applyToRecords(context, action, records),
      applyToSelection: (action, selection) =>
        selection.draft
          ? applyAsJob(context, action, selection)
          : applyToRecords(context, action, selection.pickedRecords),
    };
  }, [dialogs, feedback, listTags, navigation, ownerOptions, recordType, sync]);
}
