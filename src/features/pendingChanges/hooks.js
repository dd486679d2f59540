import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useFeatureEntries } from '../../core/featureRegistry';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { findWaitingItemIds, listDependentItems } from '../../sync/outboxItems';
import { countStoredChanges } from '../../sync/storedWorkspaces';
import { usePendingChanges, useWorkspaceSync } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords } from '../../sync/useRecordList';
import { describeChange, getChangeSubject } from './changeDescriptions';

/** Lists `{ id, item, status }`: rejected changes first, then the others in sending order. */
export function useChangeRows() {
  const items = usePendingChanges();

  return useMemo(() => {
    const waitingItemIds = findWaitingItemIds(items);
    const buildRow = (item, status) => ({ id: item.id, item, status });
    return [
      ...items.filter((item) => item.error).map((item) => buildRow(item, 'rejected')),
      ...items
        .filter((item) => !item.error)
        .map((item) => buildRow(item, waitingItemIds.has(item.id) ? 'waiting' : 'pending')),
    ];
  }, [items]);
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
    const dependentCount = listDependentItems(outbox.listItems(), item).length;
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message', { count: dependentCount }),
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
  const [outboxes, setOutboxes] = useState([]);

  useEffect(() => {
    listOtherOutboxes(storage, profile).then(setOutboxes, showError);
  }, [storage, profile, showError]);

  return outboxes;
}
