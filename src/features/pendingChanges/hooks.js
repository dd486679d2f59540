import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useFeatureEntries } from '../../core/featureRegistry';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import {
  findWaitingItemIds,
  listDiscardedItems,
  listPendingActions,
  listRetainedActivities,
} from '../../sync/outboxItems';
import { countStoredChanges } from '../../sync/storedWorkspaces';
import { useOutboxItems, useWorkspaceSync } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords } from '../../sync/useRecordList';
import { combineItems, describeChange, getChangeSubject } from './changeDescriptions';

function getChangeStatus(items, waitingItemIds) {
  if (items.some((item) => item.error)) {
    return 'rejected';
  }
  return items.every((item) => waitingItemIds.has(item.id)) ? 'waiting' : 'pending';
}

/** Lists a row for each action: rejected ones first, then the others in sending order. */
export function useChangeRows() {
  const outboxItems = useOutboxItems();

  return useMemo(() => {
    const waitingItemIds = findWaitingItemIds(outboxItems);
    const rows = listPendingActions(outboxItems).map((items) => ({
      ...combineItems(items),
      id: items[0].id,
      status: getChangeStatus(items, waitingItemIds),
    }));
    return [
      ...rows.filter(({ status }) => status === 'rejected'),
      ...rows.filter(({ status }) => status !== 'rejected'),
    ];
  }, [outboxItems]);
}

/** A change whose record has left the phone has no `editRoute`. */
export function useChangeDescription(item) {
  const { workspace } = useProfile();
  const { getRecordView } = useWorkspaceSync();
  const recordTypes = useFeatureEntries('recordTypes');
  const findRecord = (entity, id) => getRecordView(entity).getRecord(id);
  const customFields = useCachedRecords('custom-fields');
  const subject = getChangeSubject(item);
  const record = useCachedRecord(subject.entity, subject.id);

  const description = describeChange(
    { recordTypes, customFields, findRecord, currency: workspace.currency },
    item,
  );
  return { ...description, editRoute: record && description.editRoute };
}

/** Returns `discardChange(item)`, which asks for confirmation first. */
export function useChangeDiscard() {
  const { t } = useTranslation('pendingChanges');
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const { outbox, edits } = useWorkspaceSync();

  const [discardChange] = useAction(async (item) => {
    const [, ...dependentActions] = listPendingActions(
      listDiscardedItems(outbox.listItems(), item),
    );
    const dependentCount = dependentActions.length;
    const retainedCount = listRetainedActivities(outbox.listItems(), item).length;
    const sentences = [
      t('discard.message', { count: dependentCount }),
      retainedCount > 0 && t('discard.retained', { count: retainedCount }),
    ];
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('discard.confirm', { count: dependentCount + 1 }),
    });
    if (isConfirmed) {
      await edits.discardItem(item);
      showSuccess(t('discard.done', { count: dependentCount + 1 }));
    }
  });
  return discardChange;
}

async function listOtherOutboxes(storage, { user, workspace, workspaces, deactivatedWorkspaces }) {
  const otherWorkspaces = [
    ...workspaces.map((entry) => ({ ...entry, membership: 'active' })),
    ...deactivatedWorkspaces.map((entry) => ({ ...entry, membership: 'deactivated' })),
  ].filter(({ id }) => id !== workspace?.id);

  const outboxes = await Promise.all(
    otherWorkspaces.map(async (entry) => ({
      ...entry,
      changeCount: await countStoredChanges(storage, { userId: user.id, workspaceId: entry.id }),
    })),
  );
  return outboxes.filter(({ changeCount }) => changeCount > 0);
}

/** Lists the workspaces, other than the open one, that have unsent changes on this phone. */
export function useOtherOutboxes() {
  const { storage } = usePlatform();
  const { showError } = useFeedback();
  const profile = useProfile();
  const syncStatus = useWorkspaceSync()?.status;
  const [outboxes, setOutboxes] = useState([]);

  useEffect(() => {
    const loadOutboxes = () => listOtherOutboxes(storage, profile).then(setOutboxes, showError);
    loadOutboxes();
    return syncStatus?.subscribe(loadOutboxes);
  }, [storage, profile, syncStatus, showError]);

  return outboxes;
}
