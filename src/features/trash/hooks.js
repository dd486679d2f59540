import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../api/validation';
import { useRecordType } from '../../core/featureRegistry';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { useServerList } from '../../sync/useServerList';
import { fetchTrashPage, restoreEntries, restoreEntry } from './api';
import { DuplicateSheet } from './components/DuplicateSheet';

export function useTrashList(query) {
  return useServerList({
    queryKey: ['trash', query],
    fetchPage: (api, cursor) => fetchTrashPage(api, { ...query, cursor }),
    entities: getEnumValues('TrashEntity'),
  });
}

/** Returns `[restore, isRestoring]`. A newer duplicate opens the offer of a merge. */
export function useEntryRestore(entry, refreshList) {
  const { t } = useTranslation('trash');
  const navigation = useNavigation();
  const { api, cache, requestSync } = useWorkspaceSync();
  const { showSheet } = useDialogs();
  const { showSuccess } = useFeedback();
  const { entity } = entry;
  const { labelKey, detailScreen } = useRecordType(entity);

  async function sendRestore(duplicateChoice) {
    const record = await restoreEntry(api, entry, duplicateChoice);
    cache.storeRecords(entity, [record]);
    requestSync();

    const openAction = {
      label: t('open'),
      onPress: () => navigation.navigate(detailScreen, { id: record.id }),
    };
    const isMerged = record.id !== entry.id;
    showSuccess(t(isMerged ? 'duplicate.merged' : 'restored', { noun: t(labelKey) }), openAction);
    await refreshList();
  }

  return useAction(async () => {
    try {
      await sendRestore();
    } catch (error) {
      if (error.code !== 'DUPLICATE_RECORD') {
        throw error;
      }
      const [{ field, recordId: duplicateId }] = error.details;
      const duplicateChoice = await showSheet(DuplicateSheet, {
        title: t('duplicate.title'),
        subtitle: entry.title,
        entity,
        field,
        duplicateId,
      });
      if (duplicateChoice) {
        await sendRestore(duplicateChoice);
      }
    }
  });
}

/** Returns `[restoreAll, isStarting]` for the entries that `query` selects. */
export function useBulkRestore(query, { total: count, refresh }) {
  const { t } = useTranslation('trash');
  const api = useApi();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();

  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('restoreAll.title', { count }),
      message: t('restoreAll.message'),
      confirmLabel: t('restore'),
      tone: 'primary',
    });
    if (isConfirmed) {
      await restoreEntries(api, query, count).finally(refresh);
      showSuccess(t('restoreAll.started', { count }));
    }
  });
}
